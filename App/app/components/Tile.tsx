import { Pressable, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { type IconLook, METRICS } from '@app/theme';

import AppText from './AppText';
import Badge, { type BadgeProps } from './Badge';
import IconSquare from './IconSquare';

interface Props extends IconLook {
  label: string;
  count?: number | string;
  badge?: BadgeProps;
  onPress: () => void;
}

export default function Tile({
  icon,
  iconColor,
  label,
  count,
  badge,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={[label, count, badge?.label]
        .filter(part => part !== undefined)
        .join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: pressed ? colors.pressed : colors.surface },
      ]}
    >
      <View style={styles.line}>
        <IconSquare icon={icon} iconColor={iconColor} />
        <AppText variant="title" tone={count === 0 ? 'neutral' : undefined}>
          {count}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText
          variant="subhead"
          weight="600"
          tone="neutral"
          style={styles.label}
        >
          {label}
        </AppText>
        {badge && <Badge {...badge} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 8, padding: 12, borderRadius: METRICS.radius },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  label: { flexShrink: 1 },
});
