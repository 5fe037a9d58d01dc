import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { BLOCK, type IconName, METRICS } from '@app/theme';

import ActionButton from './ActionButton';
import AppText from './AppText';
import Icon from './Icon';
import type { Action } from './types';

const LOOKS = {
  info: { color: 'accent', glyph: 'information' },
  success: { color: 'success', glyph: 'check-circle' },
  warning: { color: 'warning', glyph: 'alert' },
  danger: { color: 'danger', glyph: 'alert-circle' },
} as const;

interface Props {
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: readonly Action[];
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function Banner({
  tone = 'info',
  icon,
  title,
  message,
  actions = [],
  onDismiss,
  style,
}: Props): ReactElement {
  const { washes } = useTheme();
  const { color, glyph } = LOOKS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: washes[color] }, style]}>
      <View style={styles.icon}>
        <Icon name={icon ?? glyph} tone={color} />
      </View>
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.words}
        >
          {!!title && (
            <AppText variant="subhead" weight="600">
              {title}
            </AppText>
          )}
          {message?.split('\n').map((line, index) => (
            <AppText
              key={index}
              variant="subhead"
              style={index > 0 && styles.paragraph}
            >
              {line}
            </AppText>
          ))}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <ActionButton
                key={action.label}
                {...action}
                icon={undefined}
                tone={color}
                bold
              />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <ActionButton
          label="Dismiss"
          icon="close"
          tone="neutral"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...BLOCK,
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: METRICS.radius,
  },
  icon: { paddingTop: 11, paddingLeft: 14, paddingRight: 10 },
  body: { flex: 1 },
  words: { gap: 2, paddingVertical: 12, paddingRight: 12 },
  paragraph: { marginTop: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginLeft: -8,
    marginTop: -12,
  },
});
