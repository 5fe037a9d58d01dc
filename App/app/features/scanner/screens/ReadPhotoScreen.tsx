import { type ReactElement, useEffect, useRef, useState } from 'react';

import FormModal from '@app/components/FormModal';
import Gone from '@app/components/Gone';
import { useDevice, useProperties, useRecord } from '@app/data';
import { usePhotoUri } from '@app/features/documents';
import type { ScreenProps } from '@app/routes';

import ObstacleBanner from '../components/ObstacleBanner';
import ReadingProgress from '../components/ReadingProgress';
import ReviewForm from '../components/ReviewForm';
import Viewfinder from '../components/Viewfinder';
import useReadPlate from '../hooks/useReadPlate';
import type { Outcome } from '../types';

const TITLE = 'Read this photo';

/** Reads the new photo of a saved asset, and proposes what is missing. */
export default function ReadPhotoScreen({
  route,
}: ScreenProps<'ReadPhoto'>): ReactElement {
  const device = useDevice();
  const { data: asset, isPending } = useRecord('asset', route.params.assetId);
  const property = useProperties().find(one => one.id === asset?.propertyId);
  const photoId = asset?.nameplatePhotoId;
  const uri = usePhotoUri(photoId, 'display');
  const { step, read } = useReadPlate();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const hasStarted = useRef(false);

  async function start(): Promise<void> {
    if (!property || !photoId) return;
    hasStarted.current = true;
    setOutcome(null);
    setOutcome(
      await read(
        property,
        photoId,
        async () => {
          const photo = await device.get('document', photoId);
          if (!photo?.fileKey) await device.uploads.sendNow(photoId);
        },
        asset.aiAsset ? asset.id : undefined,
      ),
    );
  }
  useEffect(() => {
    if (!hasStarted.current) start();
  });

  if (asset && photoId && outcome?.scan) {
    return (
      <ReviewForm
        propertyId={asset.propertyId}
        asset={asset}
        scan={outcome.scan}
        photoId={photoId}
      />
    );
  }
  if (!photoId) {
    return (
      <FormModal title={TITLE} loading={isPending}>
        <Gone what={asset ? 'photo' : 'asset'} />
      </FormModal>
    );
  }
  return (
    <FormModal title={TITLE}>
      <Viewfinder uri={uri} isReading={!!step} />
      {step && <ReadingProgress step={step} photoId={photoId} />}
      {property && outcome?.obstacle && (
        <ObstacleBanner
          obstacle={outcome.obstacle}
          propertyId={property.id}
          actions={
            ['stopped', 'offline'].includes(outcome.obstacle.kind)
              ? [{ label: 'Try again', onPress: start }]
              : []
          }
        />
      )}
    </FormModal>
  );
}
