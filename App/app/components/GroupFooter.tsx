import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { METRICS } from '@app/theme';

import AppText from './AppText';

/** Ends a group: its note, if any, and the gap before the next one. */
export default function GroupFooter({ text }: { text?: string }): ReactElement {
  return (
    <View style={styles.footer}>
      {!!text && (
        <AppText variant="footnote" tone="neutral" style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: METRICS.groupGap },
  text: { marginTop: 7, marginHorizontal: METRICS.margin * 2 },
});
