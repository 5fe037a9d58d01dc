import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';

import Icon from './Icon';

export default function Chevron(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" color={colors.chevron} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The glyph carries its own padding.
  chevron: { marginLeft: -4, marginRight: -7 },
});
