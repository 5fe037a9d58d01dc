import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@app/components/ActionButton';
import AppText from '@app/components/AppText';
import Input from '@app/components/Input';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

interface Props {
  page: number;
  pageCount: number;
  onJump: (page: number) => void;
}

export default function PageBar({
  page,
  pageCount,
  onJump,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [typed, setTyped] = useState<string>();

  // The number pad of iOS has no return key, so the page follows the typing.
  function type(text: string): void {
    const digits = text.replace(/\D/g, '');
    setTyped(digits);
    if (Number(digits)) onJump(Math.min(Number(digits), pageCount));
  }

  function step(by: number): void {
    setTyped(undefined);
    onJump(page + by);
  }

  return (
    <View style={styles.bar}>
      <ActionButton
        label="Previous page"
        icon="chevron-up"
        disabled={page <= 1}
        onPress={() => step(-1)}
      />
      <AppText tone="neutral">Page</AppText>
      <View style={[styles.box, { backgroundColor: colors.fill }]}>
        <Input
          label="Page number"
          value={typed ?? String(page)}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={4}
          selectTextOnFocus
          onChangeText={type}
          onBlur={() => setTyped(undefined)}
          style={styles.number}
        />
      </View>
      <AppText tone="neutral">of {pageCount}</AppText>
      <ActionButton
        label="Next page"
        icon="chevron-down"
        disabled={page >= pageCount}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: METRICS.gap,
  },
  box: { width: 72, borderRadius: METRICS.radius },
  number: { minHeight: METRICS.target, textAlign: 'center' },
});
