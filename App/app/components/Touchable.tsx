import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { ReactElement } from 'react';

import { METRICS } from '@app/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every small control: a 44 pt button that dims when pressed. */
export default function Touchable({
  style,
  disabled,
  onPress,
  ...rest
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: METRICS.target,
    minWidth: METRICS.target,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
