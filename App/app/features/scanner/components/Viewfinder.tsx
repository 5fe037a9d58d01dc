import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import AppText from '@app/components/AppText';
import Block from '@app/components/Block';
import Photo from '@app/components/Photo';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import SweepLine from './SweepLine';

const HEIGHT = 220;
const BARCODE = [
  2, 1, 3, 1, 1, 2, 4, 1, 2, 1, 3, 2, 1, 1, 4, 2, 1, 3, 1, 2, 2, 1, 3, 1,
];
const PLATE_LINES = { MODEL: 96, SERIAL: 76 };
const CORNERS = [
  { top: 16, left: 16, transform: [{ rotate: '0deg' }] },
  { top: 16, right: 16, transform: [{ rotate: '90deg' }] },
  { bottom: 16, right: 16, transform: [{ rotate: '180deg' }] },
  { bottom: 16, left: 16, transform: [{ rotate: '270deg' }] },
];

function SketchedPlate(): ReactElement {
  const { colors, washes } = useTheme();
  return (
    <View
      style={[
        styles.plate,
        { backgroundColor: colors.fill, borderColor: colors.separator },
      ]}
    >
      <View style={[styles.brand, { backgroundColor: colors.neutral }]} />
      {Object.entries(PLATE_LINES).map(([label, width]) => (
        <View key={label} style={styles.line}>
          <AppText
            variant="caption"
            tone="neutral"
            mono
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </AppText>
          <View
            style={[
              styles.value,
              {
                width,
                backgroundColor: washes.accent,
                borderColor: colors.accent,
              },
            ]}
          />
        </View>
      ))}
      <View style={styles.barcode}>
        {BARCODE.map((width, i) => (
          <View key={i} style={{ width, backgroundColor: colors.neutral }} />
        ))}
      </View>
    </View>
  );
}

interface Props {
  /** Without a photo, a sketch shows what to look for. */
  uri?: string | null;
  isReading?: boolean;
}

export default function Viewfinder({ uri, isReading }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Block>
      <View
        aria-hidden
        style={[styles.frame, { backgroundColor: colors.surface }]}
      >
        {uri ? <Photo uri={uri} style={styles.photo} /> : <SketchedPlate />}
        {CORNERS.map((corner, i) => (
          <View
            key={i}
            style={[styles.corner, corner, { borderColor: colors.accent }]}
          />
        ))}
        {isReading && <SweepLine height={HEIGHT} />}
      </View>
    </Block>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: METRICS.radius,
  },
  photo: { width: '100%', minHeight: HEIGHT },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: 10,
  },
  plate: {
    width: 220,
    padding: 18,
    gap: 10,
    borderWidth: 1,
    borderRadius: METRICS.radius,
  },
  brand: { width: 84, height: 14, borderRadius: 3 },
  line: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 60 },
  value: { height: 14, borderWidth: 1, borderRadius: 3 },
  barcode: { flexDirection: 'row', height: 22, gap: 3 },
});
