import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { IconColor, IconName } from '@app/theme';

import ActionButton from './ActionButton';
import AppText from './AppText';
import Button from './Button';
import IconSquare from './IconSquare';
import Spinner from './Spinner';
import type { Action } from './types';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: IconColor;
  /** Shows a spinner in place of the icon. */
  loading?: boolean;
  action?: Action;
  secondaryAction?: Action;
  /** 1 where no page title stands above it. */
  headingLevel?: 1 | 2;
}

/** Fills a page that is empty, locked, loading or failed, and says what to do. */
export default function EmptyState({
  title,
  message,
  icon,
  iconColor,
  loading,
  action,
  secondaryAction,
  headingLevel = 2,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        {loading ? (
          <Spinner large />
        ) : (
          icon && <IconSquare icon={icon} iconColor={iconColor} size={64} />
        )}
      </View>
      <AppText
        role="heading"
        aria-level={headingLevel}
        variant="title"
        centered
      >
        {title}
      </AppText>
      {!!message && (
        <AppText variant="subhead" tone="neutral" centered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && (
        <ActionButton {...secondaryAction} icon={undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    gap: 8,
    paddingHorizontal: 32,
    paddingTop: 24,
    paddingBottom: 48,
  },
  picture: { alignItems: 'center', marginBottom: 10 },
  action: { marginTop: 14 },
});
