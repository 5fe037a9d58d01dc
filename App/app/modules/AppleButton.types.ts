import type { StyleProp, ViewStyle } from 'react-native';

export interface AppleButtonProps {
  onPress: () => void;
  onDarkGround: boolean;
  cornerRadius: number;
  /** Needs a height: the system's button has none of its own. */
  style: StyleProp<ViewStyle>;
}
