import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { BLOCK, METRICS } from '@app/theme';

import AppText from './AppText';
import Touchable from './Touchable';
import type { Option } from './types';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Segments share the width by their labels, and wrap under large text. */
export default function SegmentedTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      <View style={[styles.track, { backgroundColor: colors.fill }]} />
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View
              style={[
                styles.face,
                selected && styles.selected,
                selected && { backgroundColor: colors.selectedFill },
              ]}
            >
              <AppText variant="footnote" weight="500" centered>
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
  tabs: {
    ...BLOCK,
    marginBottom: METRICS.margin,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 2,
  },
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: 9,
  },
  tab: { flexGrow: 1, paddingVertical: 6 },
  face: { borderRadius: 7, paddingHorizontal: 3, paddingVertical: 7 },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
});
