import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { BLOCK, METRICS } from '@app/theme';

/** Places buttons, text or a photo on a page, in line with its groups. */
export default function Block({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({
  block: { ...BLOCK, gap: METRICS.gap },
});
