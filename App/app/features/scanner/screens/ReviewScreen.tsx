import type { ReactElement } from 'react';

import { needsReview } from '@home-equipment/data/readings';

import { AssetForm } from '@app/features/assets';
import type { ScreenProps } from '@app/routes';

import ObstacleBanner from '../components/ObstacleBanner';
import ReadingSummary from '../components/ReadingSummary';
import { proposalFrom } from '../proposal';

/** The form after a photo: filled in where it was read, manual where it was not. */
export default function ReviewScreen({
  route,
}: ScreenProps<'ReviewScan'>): ReactElement {
  const { propertyId, photoId, module, scan, obstacle } = route.params;
  // The module that the user came from gives way only to a sure reading.
  const known =
    module && (!scan || needsReview(scan.fields.module)) ? { module } : {};
  return (
    <AssetForm
      title={scan ? 'Review' : 'New asset'}
      propertyId={propertyId}
      photoId={photoId}
      scan={scan}
      proposed={{ ...known, ...(scan && proposalFrom(scan.fields, known)) }}
      cardRoute="ScannedAsset"
      banner={
        scan ? (
          <ReadingSummary reading={scan.fields} />
        ) : (
          obstacle && (
            <ObstacleBanner
              obstacle={obstacle}
              propertyId={propertyId}
              next="Your photo is kept: type in the details to save it."
            />
          )
        )
      }
    />
  );
}
