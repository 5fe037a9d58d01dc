import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import useCopy from '@app/hooks/useCopy';
import type { Tone } from '@app/theme';

import AppText from './AppText';
import Chevron from './Chevron';
import RowFrame from './RowFrame';

interface Props {
  label: string;
  value: string | null | undefined;
  /** Shown in grey when there is no value; without it the row is left out. */
  placeholder?: string;
  hint?: string;
  tone?: Tone;
  mono?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

const COPY_ACTION = [{ name: 'longpress', label: 'Copy' }];

/** A label over its value, which a long press copies. */
export default function DetailRow({
  label,
  value,
  placeholder,
  hint,
  tone,
  mono,
  trailing,
  onPress,
}: Props): ReactElement | null {
  const copy = useCopy();
  if (!value && !placeholder) return null;
  const copyValue = value ? () => copy(label, value) : undefined;
  return (
    <RowFrame
      aria-label={[label, value || placeholder, hint]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={copyValue && COPY_ACTION}
      onAccessibilityAction={copyValue}
      // A code also copies on a tap, as a keyboard has no long press.
      onPress={onPress ?? (mono ? copyValue : undefined)}
      onLongPress={copyValue}
      trailing={trailing}
    >
      <View style={styles.words}>
        <AppText variant="footnote" tone="neutral">
          {label}
        </AppText>
        <AppText mono={mono && !!value} tone={value ? tone : 'neutral'}>
          {value || placeholder}
        </AppText>
        {!!hint && (
          <AppText variant="footnote" tone="neutral">
            {hint}
          </AppText>
        )}
      </View>
      {onPress && <Chevron />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
