import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import ActionButton from './ActionButton';
import Icon from './Icon';
import Input from './Input';
import type { Search } from './types';

export default function SearchField({
  value,
  onChange,
  placeholder = 'Search',
  autoFocus,
}: Search): ReactElement {
  const { dark, colors } = useTheme();
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.well,
          { backgroundColor: dark ? colors.surface : colors.pressed },
        ]}
      />
      <Icon name="magnify" size={20} />
      <Input
        role="searchbox"
        label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <ActionButton
          label="Clear search"
          icon="close-circle"
          tone="neutral"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginHorizontal: METRICS.margin,
    marginBottom: 4,
    paddingLeft: 8,
  },
  well: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    zIndex: -1,
    borderRadius: 10,
  },
  input: { flex: 1 },
});
