import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import AppText from '@app/components/AppText';
import Icon from '@app/components/Icon';
import Spinner from '@app/components/Spinner';
import Touchable from '@app/components/Touchable';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

interface Props {
  label: string;
  onPress: () => void;
  busy?: boolean;
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

/** Stands where the photo will. */
export default function AddPhotoTile({
  label,
  onPress,
  busy,
  style,
}: Props): ReactElement {
  const { washes } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      aria-busy={busy}
      style={[styles.tile, { backgroundColor: washes.accent }, style]}
    >
      {busy ? (
        <Spinner label="Working" />
      ) : (
        <Icon name="camera-plus-outline" size={26} tone="accent" />
      )}
      <AppText variant="footnote" tone="accent" weight="600" centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 4,
    padding: 6,
    borderRadius: METRICS.radius,
  },
});
