import { type ReactElement, useEffect, useRef, useState } from 'react';

import Banner from '@app/components/Banner';
import FormModal from '@app/components/FormModal';
import Gone from '@app/components/Gone';
import { useDevice, useProperties, useRecord } from '@app/data';
import { AssetForm } from '@app/features/assets';
import { usePhotoUri } from '@app/features/documents';
import type { ScreenProps } from '@app/routes';

import ObstacleBanner from '../components/ObstacleBanner';
import ReadingProgress from '../components/ReadingProgress';
import Viewfinder from '../components/Viewfinder';
import useReadPlate from '../hooks/useReadPlate';
import { proposalFrom } from '../proposal';
import type { Outcome } from '../types';

const TITLE = 'Read this photo';

/** Reads the photo of an asset that was typed in, and proposes what is missing. */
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
      await read(property, photoId, async () => {
        const photo = await device.get('document', photoId);
        if (!photo?.fileKey) await device.uploads.sendNow(photoId);
      }),
    );
  }
  useEffect(() => {
    if (!hasStarted.current) start();
  });

  if (asset && outcome?.scan) {
    return (
      <AssetForm
        title="Review"
        propertyId={asset.propertyId}
        asset={asset}
        scan={outcome.scan}
        proposed={proposalFrom(outcome.scan.fields, asset)}
        banner={
          <Banner message="Empty fields are filled in from the photo. What you typed stays, with the photo’s reading under it." />
        }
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
