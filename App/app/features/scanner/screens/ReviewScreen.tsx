import type { ReactElement } from 'react';

import { ManualAssetForm } from '@app/features/assets';
import type { ScreenProps } from '@app/routes';

import ObstacleBanner from '../components/ObstacleBanner';
import ReviewForm from '../components/ReviewForm';

/** The form after a photo: filled in where it was read, manual where it was not. */
export default function ReviewScreen({
  route,
}: ScreenProps<'ReviewScan'>): ReactElement {
  const { photoId, scan, obstacle, ...place } = route.params;
  if (scan && photoId)
    return <ReviewForm {...place} scan={scan} photoId={photoId} />;
  return (
    <ManualAssetForm
      {...place}
      title="New asset"
      evidence={{ photos: photoId ? [{ id: photoId }] : [] }}
      cardRoute="ScannedAsset"
    >
      {obstacle && (
        <ObstacleBanner
          obstacle={obstacle}
          propertyId={place.propertyId}
          next="Your photo is kept: type in the details to save it."
        />
      )}
    </ManualAssetForm>
  );
}
