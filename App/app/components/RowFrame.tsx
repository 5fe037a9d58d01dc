import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import Hairline from './Hairline';

interface Props extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onLongPress'
> {
  leading?: ReactNode;
  /** Sits outside the pressable part, so that it can be a control itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** The layout and press highlight that Row and DetailRow share. */
export default function RowFrame({
  leading,
  trailing,
  onPress,
  onLongPress,
  children,
  ...pressable
}: Props): ReactElement {
  const { colors } = useTheme();
  const [pressed, setPressed] = useState(false);
  const style = [styles.main, pressable.disabled && styles.disabled];
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.body}>
        <Hairline />
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.row, pressed && { backgroundColor: colors.pressed }]}>
      {onPress || onLongPress ? (
        <Pressable
          role="button"
          {...pressable}
          onPress={() => onPress?.()}
          onLongPress={onLongPress && (() => onLongPress())}
          onPressIn={() => setPressed(true)}
          onPressOut={() => setPressed(false)}
          style={style}
        >
          {content}
        </Pressable>
      ) : (
        <View aria-disabled={pressable.disabled ?? undefined} style={style}>
          {content}
        </View>
      )}
      {trailing && (
        <View style={styles.trailing}>
          <Hairline />
          {trailing}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    paddingLeft: METRICS.margin,
    outlineOffset: -2,
  },
  disabled: { opacity: 0.45 },
  leading: {
    justifyContent: 'center',
    paddingRight: METRICS.gap,
    paddingVertical: 8,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: METRICS.rowHeight,
    paddingVertical: 10,
    paddingRight: METRICS.margin,
  },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: METRICS.gap,
  },
});
