import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { pick } from 'es-toolkit';

import { MAX_CLOSER_PHOTOS } from '@home-equipment/data/api/scans';
import type { Asset } from '@home-equipment/data/entities/asset';
import { needsReview } from '@home-equipment/data/readings';

import Banner from '@app/components/Banner';
import {
  AddPhotoTile,
  AssetForm,
  type Origin,
  type PlateField,
  PlatePicture,
  unitOf,
  useAssetForm,
  withOrigin,
  withReading,
} from '@app/features/assets';
import { BLOCK } from '@app/theme';

import useReview from '../hooks/useReview';
import type { Scan } from '../types';

import PointAtPlate from './PointAtPlate';
import ReadingSummary from './ReadingSummary';

interface Props extends Origin {
  propertyId: string;
  scan: Scan;
  photoId: string;
  /** Left out for a new asset. */
  asset?: Asset;
  replacesId?: string;
}

export default function ReviewForm({
  scan,
  photoId,
  module,
  typeKey,
  ...subject
}: Props): ReactElement {
  const { asset } = subject;
  const form = useAssetForm(today => {
    // The module that the user came from gives way only to a sure reading.
    const known =
      asset ??
      (needsReview(scan.fields.module) ? { module, workedOut: {} } : {});
    const read = withReading(unitOf(known, today), scan.fields, today);
    return { ...asset, ...withOrigin(read, { module, typeKey }, today) };
  });
  const review = useReview({ ...subject, form, scan, photoId });
  const { reading, photos, latest, closer } = review;
  const [pointed, setPointed] = useState<PlateField>();
  const canMend = !!scan.photo;

  return (
    <AssetForm
      {...subject}
      title="Review"
      form={form}
      cardRoute="ScannedAsset"
      review={{
        reading,
        confirm: review.confirm,
        point: canMend ? setPointed : undefined,
      }}
      evidence={{
        scanId: scan.scanId,
        photos: photos.map(({ id, photo }) => ({
          id,
          frame: photo && pick(photo, ['plate', 'turn', 'aspect']),
        })),
      }}
    >
      <ReadingSummary
        form={form}
        reading={reading}
        problem={latest.photo?.problem}
        isReread={!!asset}
      />
      <View style={styles.photos}>
        {photos.map(({ id, photo }, at) => (
          <PlatePicture
            key={id}
            documentId={id}
            frame={photo}
            label={at ? `Photo ${at + 1}` : undefined}
            style={styles.photo}
          />
        ))}
        {canMend && photos.length <= MAX_CLOSER_PHOTOS && (
          <AddPhotoTile
            label="Add a closer photo"
            busy={closer.pending}
            onPress={closer.run}
            style={styles.add}
          />
        )}
      </View>
      {!!closer.error && (
        <Banner
          tone="danger"
          title="The closer photo was not read"
          message={closer.error}
        />
      )}
      {pointed && (
        <PointAtPlate
          field={pointed}
          photos={photos}
          startOn={latest.id}
          read={(documentId, box) => review.readSpot(pointed, documentId, box)}
          onTake={read => {
            review.takeSpot(pointed, read);
            setPointed(undefined);
          }}
          onClose={() => setPointed(undefined)}
        />
      )}
    </AssetForm>
  );
}

const styles = StyleSheet.create({
  photos: { ...BLOCK, flexDirection: 'row', gap: 8, minHeight: 132 },
  photo: { flex: 1 },
  add: { width: '28%' },
});
