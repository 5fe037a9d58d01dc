import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';

import { useRecord } from '@app/data';
import { METRICS } from '@app/theme';

import AddPhotoTile from './AddPhotoTile';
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
    <AddPhotoTile label="Add nameplate" onPress={onAdd} style={styles.tile} />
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
});
