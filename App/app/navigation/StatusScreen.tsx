import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';

/** Stands in for the navigator while there is nothing to navigate. */
export default function StatusScreen(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  return (
    <View role="main" testID="screen-Status" style={styles.screen}>
      <EmptyState {...props} headingLevel={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
