import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';
import type { Action } from './types';

interface Props extends Action {
  variant?: 'primary' | 'secondary';
  /** A pill for the end of a row, such as "Buy". */
  small?: boolean;
  /** A fuller name, where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  icon,
  onPress,
  disabled,
  busy,
  destructive,
  variant = 'primary',
  small,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { colors, washes } = useTheme();
  const tone = destructive ? 'danger' : 'accent';
  const solid = destructive ? colors.solidDanger : colors.solid;
  const [backgroundColor, color] =
    variant === 'primary'
      ? [solid, colors.onSolid]
      : [washes[tone], colors[tone]];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={style}
    >
      <View
        style={[
          styles.face,
          small ? styles.small : styles.large,
          { backgroundColor },
        ]}
      >
        {busy ? (
          <Spinner label="Working" color={color} />
        ) : (
          icon && <Icon name={icon} size={small ? 16 : 20} color={color} />
        )}
        <AppText
          variant={small ? 'subhead' : 'body'}
          weight="600"
          centered
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
  },
  large: {
    flexGrow: 1,
    minHeight: METRICS.rowHeight,
    borderRadius: METRICS.controlRadius,
  },
  small: { minHeight: 30, borderRadius: 15 },
  label: { flexShrink: 1 },
});
