import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { GLYPH_GROUNDS, type IconColor, type IconName } from '@app/theme';

import Icon from './Icon';

interface Props {
  icon: IconName;
  iconColor?: IconColor;
  size?: number;
}

export default function IconSquare({
  icon,
  iconColor = 'blue',
  size = 30,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.square,
        {
          width: size,
          height: size,
          borderRadius: size * 0.23,
          backgroundColor: GLYPH_GROUNDS[iconColor],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.66)} color={colors.onSolid} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
