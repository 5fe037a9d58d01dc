import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

/** A line along the top of its parent. Every row has one; GroupSurface clips the first. */
export default function Hairline({
  inset = 0,
}: {
  inset?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.line, { left: inset, backgroundColor: colors.separator }]}
    />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, right: 0, height: METRICS.hairline },
});
