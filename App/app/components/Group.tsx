import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS } from '@app/theme';

import ActionButton from './ActionButton';
import AppText from './AppText';
import GroupFooter from './GroupFooter';
import GroupHeader, { type GroupHeaderProps } from './GroupHeader';
import GroupSurface from './GroupSurface';
import Spinner from './Spinner';
import type { Action } from './types';

interface Props extends GroupHeaderProps {
  footer?: string;
  /** With no rows, shows a spinner. Rows that are already there stay. */
  loading?: boolean;
  /** With no rows, says what to do next. */
  empty?: string;
  emptyAction?: Action;
  children?: ReactNode;
}

export default function Group({
  footer,
  loading,
  empty,
  emptyAction,
  children,
  ...header
}: Props): ReactElement | null {
  const hasRows = Children.toArray(children).length > 0;
  if (!hasRows && !loading && !empty) return null;
  return (
    <View>
      <GroupHeader {...header} />
      <GroupSurface>
        {hasRows ? (
          children
        ) : (
          <View style={styles.placeholder}>
            {loading ? (
              <Spinner />
            ) : (
              <AppText variant="subhead" tone="neutral" centered>
                {empty}
              </AppText>
            )}
            {!loading && emptyAction && (
              <View style={styles.action}>
                <ActionButton {...emptyAction} icon={undefined} />
              </View>
            )}
          </View>
        )}
      </GroupSurface>
      <GroupFooter text={footer} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: 88,
    justifyContent: 'center',
    paddingHorizontal: METRICS.groupGap,
    paddingVertical: 20,
  },
  action: { marginBottom: -12 },
});
