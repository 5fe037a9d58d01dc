import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { METRICS } from '@app/theme';

import Button from './Button';
import type { Action } from './types';

/** Secondary buttons side by side, which stack when they no longer fit. */
export default function ButtonBar({
  actions,
}: {
  actions: readonly Action[];
}): ReactElement {
  return (
    <View style={styles.bar}>
      {actions.map(action => (
        <Button
          key={action.label}
          variant="secondary"
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: METRICS.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
});
