import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import type { IconName, Tone } from '@app/theme';

import AppText from './AppText';
import Icon from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { washes } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: washes[tone] }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="caption" weight="600" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 3,
    borderRadius: 6,
    paddingHorizontal: 7,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
