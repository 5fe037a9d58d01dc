import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';

import Touchable from './Touchable';
import type { ToggleProps } from './types';

/** Drawn, because the web's own Switch is far smaller than a thumb. */
export default function Toggle({
  label,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.switchOn : colors.separator },
        ]}
      >
        <View
          style={[
            styles.thumb,
            value && styles.on,
            { backgroundColor: colors.onSolid },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: 16 },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    boxShadow: '0 2px 4px rgba(0, 0, 0, 0.2)',
  },
  on: { alignSelf: 'flex-end' },
});
