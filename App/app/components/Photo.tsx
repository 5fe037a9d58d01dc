import { type ReactElement, useState } from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import useTheme from '@app/hooks/useTheme';
import { type IconName, METRICS } from '@app/theme';

import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  uri: string | null | undefined;
  /** Describes the picture; leave out where the text beside it does. */
  label?: string;
  /** Shown while there is no picture, or when it fails to load. */
  placeholderIcon?: IconName;
  iconSize?: number;
  aspectRatio?: number;
  fit?: 'cover' | 'contain';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function Photo({
  uri,
  label,
  placeholderIcon = 'image-outline',
  iconSize = 40,
  aspectRatio = 16 / 10,
  fit = 'cover',
  onPress,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  const frame = [
    styles.frame,
    { aspectRatio, backgroundColor: colors.fill },
    style,
  ];
  const picture =
    uri && uri !== failedUri ? (
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode={fit}
        onError={() => setFailedUri(uri)}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <Icon name={placeholderIcon} size={iconSize} />
    );
  if (onPress) {
    return (
      <Touchable
        aria-label={label ?? 'Open photo'}
        onPress={onPress}
        style={frame}
      >
        {picture}
      </Touchable>
    );
  }
  return (
    <View
      accessible={!!label}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={frame}
    >
      {picture}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: METRICS.radius,
  },
});
