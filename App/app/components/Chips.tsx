import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';

import AppText from './AppText';
import Touchable from './Touchable';
import type { Option } from './types';

interface Props<Value> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** Given (even as null), the chips are a choice; left out, they are buttons. */
  value?: Value | null;
  onChange: (value: Value) => void;
  mono?: boolean;
  /** Leads the chips, where they do not explain themselves. */
  caption?: string;
}

export default function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  mono,
  caption,
}: Props<Value>): ReactElement {
  const { colors, washes } = useTheme();
  const isChoice = value !== undefined;
  return (
    <View
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.chips}
    >
      {!!caption && (
        <AppText variant="footnote" tone="neutral" style={styles.caption}>
          {caption}
        </AppText>
      )}
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? selected : undefined}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                { backgroundColor: selected ? colors.solid : washes.accent },
              ]}
            >
              <AppText
                variant="subhead"
                weight="500"
                mono={mono}
                centered
                style={{ color: selected ? colors.onSolid : colors.accent }}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  caption: { alignSelf: 'center' },
  target: { maxWidth: '100%', paddingVertical: 4 },
  chip: { borderRadius: 17, paddingHorizontal: 13, paddingVertical: 7 },
});
