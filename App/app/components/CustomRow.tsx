import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { METRICS } from '@app/theme';

import Hairline from './Hairline';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A row's padding and hairline around any content. */
export default function CustomRow({ children, style }: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Hairline inset={METRICS.margin} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: METRICS.rowHeight,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: METRICS.margin,
    paddingVertical: METRICS.gap,
  },
});
