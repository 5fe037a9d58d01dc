import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';

import AppText from '@app/components/AppText';
import Icon from '@app/components/Icon';
import Touchable from '@app/components/Touchable';
import { useRecord } from '@app/data';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import PlatePicture from './PlatePicture';

interface Props {
  asset: Asset;
  /** Left out where the user may not edit. */
  onAdd?: () => void;
}

/** The card's photo, or the way to add one. */
export default function NameplateTile({
  asset: { nameplatePhotoId },
  onAdd,
}: Props): ReactElement | null {
  const { washes } = useTheme();
  const { data: photo } = useRecord('document', nameplatePhotoId);
  if (nameplatePhotoId) {
    return (
      <PlatePicture
        documentId={nameplatePhotoId}
        frame={photo?.frame}
        style={styles.tile}
      />
    );
  }
  if (!onAdd) return null;
  return (
    <Touchable
      onPress={onAdd}
      aria-label="Add nameplate"
      style={[styles.tile, styles.empty, { backgroundColor: washes.accent }]}
    >
      <Icon name="camera-plus-outline" size={26} tone="accent" />
      <AppText variant="footnote" tone="accent" weight="600" centered>
        Add nameplate
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33%',
    maxWidth: 200,
    minHeight: 100,
    margin: METRICS.gap,
    marginLeft: 0,
  },
  empty: { alignItems: 'center', gap: 4, borderRadius: METRICS.radius },
});
