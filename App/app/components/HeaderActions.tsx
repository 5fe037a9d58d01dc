import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import ActionButton from './ActionButton';
import type { Action } from './types';

interface Props {
  actions: readonly Action[];
  boldLast?: boolean;
}

export default function HeaderActions({
  actions,
  boldLast,
}: Props): ReactElement {
  return (
    <View style={styles.actions}>
      {actions.map((action, index) => (
        <ActionButton
          key={action.label}
          {...action}
          compact
          bold={boldLast && index === actions.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
