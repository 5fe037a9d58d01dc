import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

interface Props {
  /** A long list draws a group in slices, of which only the ends are round. */
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}

export default function GroupSurface({
  first = true,
  last = true,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.surface,
        first && styles.first,
        last && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      <View style={first && styles.clipHairline}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { marginHorizontal: METRICS.margin, overflow: 'hidden' },
  first: {
    borderTopLeftRadius: METRICS.radius,
    borderTopRightRadius: METRICS.radius,
  },
  last: {
    borderBottomLeftRadius: METRICS.radius,
    borderBottomRightRadius: METRICS.radius,
  },
  clipHairline: { marginTop: -1 },
});
