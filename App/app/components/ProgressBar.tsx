import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import type { Tone } from '@app/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
  /** What a screen reader says in place of the percentage. */
  valueText?: string;
}

export default function ProgressBar({
  label,
  progress,
  tone = 'accent',
  valueText,
}: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      style={[styles.bar, { backgroundColor: colors.pressed }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
