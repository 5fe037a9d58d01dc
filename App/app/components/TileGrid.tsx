import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { METRICS } from '@app/theme';

const ONE_COLUMN_FONT_SCALE = 1.6;
const HALF_GAP = METRICS.gap / 2;

/** Two columns of tiles, or one under very large text. */
export default function TileGrid({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > ONE_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        tile => tile && <View style={[styles.cell, { width }]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: METRICS.margin - HALF_GAP,
    marginTop: -HALF_GAP,
    marginBottom: METRICS.groupGap - HALF_GAP,
  },
  cell: { padding: HALF_GAP },
});
