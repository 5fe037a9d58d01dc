import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { METRICS, type Tone } from '@app/theme';

import ActionButton from './ActionButton';
import AppText from './AppText';
import type { Action } from './types';

export interface GroupHeaderProps {
  /** Small capitals that explain a group. */
  header?: string;
  /** The bold heading of a main section. */
  title?: string;
  headerTone?: Tone;
  action?: Action;
}

export default function GroupHeader({
  header,
  title,
  headerTone,
  action,
}: GroupHeaderProps): ReactElement | null {
  if (!header && !title && !action) return null;
  return (
    <View style={styles.header}>
      {!!(title || header) && (
        <AppText
          role="heading"
          aria-level={2}
          variant={title ? 'section' : 'footnote'}
          tone={headerTone ?? (title ? undefined : 'neutral')}
          style={title ? styles.title : styles.caps}
        >
          {title || header}
        </AppText>
      )}
      {action && <ActionButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginLeft: METRICS.margin,
    marginRight: METRICS.gap,
  },
  title: { flex: 1, marginLeft: 4, marginBottom: 9 },
  caps: {
    flex: 1,
    marginLeft: METRICS.margin,
    marginBottom: 7,
    textTransform: 'uppercase',
    letterSpacing: 0,
  },
});
