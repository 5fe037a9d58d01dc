import { type ReactElement, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Property } from '@home-equipment/data/entities/property';
import { scanRefusal } from '@home-equipment/data/rules/plans';

import AppText from '@app/components/AppText';
import Block from '@app/components/Block';
import Button from '@app/components/Button';
import ButtonBar from '@app/components/ButtonBar';
import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import {
  OfflineError,
  useCurrentProperty,
  useDevice,
  useNow,
  usePropertyAccess,
  useSyncStatus,
} from '@app/data';
import { pickPhotos, takePhoto } from '@app/modules/camera';
import type { PickedFile } from '@app/modules/pickedFile.types';
import type { ScreenProps } from '@app/routes';

import ObstacleBanner from '../components/ObstacleBanner';
import ReadingProgress from '../components/ReadingProgress';
import ScanUsage from '../components/ScanUsage';
import Viewfinder from '../components/Viewfinder';
import useReadPlate from '../hooks/useReadPlate';
import { obstacleOf, opensManualForm } from '../obstacles';
import type { Obstacle, Outcome } from '../types';

const TITLE = 'Scan';

interface KeptPhoto {
  id: string;
  uri: string;
  property: Property;
}

export default function ScannerScreen({
  route,
}: ScreenProps<'Scan' | 'Scanner'>): ReactElement {
  const module = route.params?.module;
  const navigation = useNavigation();
  const device = useDevice();
  const property = useCurrentProperty();
  const access = usePropertyAccess(property?.id);
  const now = useNow();
  const { isOffline } = useSyncStatus();
  const { step, read, cancel } = useReadPlate();
  const [photo, setPhoto] = useState<KeptPhoto>();
  const [failure, setFailure] = useState<Obstacle>();
  const isPicking = useRef(false);

  const forbidden = access?.whyNot('create', 'asset');
  if (!property || !access || forbidden) {
    return (
      <Page title={TITLE}>
        <EmptyState
          icon="lock-outline"
          title="Equipment cannot be added here"
          message={forbidden?.message}
        />
      </Page>
    );
  }

  const refusal = scanRefusal(access.owner, property, 'nameplate', now);
  const standing = refusal ?? (isOffline ? new OfflineError() : null);

  function openForm(
    { id, property: { id: propertyId } }: KeptPhoto,
    outcome?: Outcome,
  ): void {
    setPhoto(undefined);
    setFailure(undefined);
    navigation.navigate('ReviewScan', {
      propertyId,
      photoId: id,
      module,
      ...outcome,
    });
  }

  async function readPhoto(kept: KeptPhoto): Promise<void> {
    setFailure(undefined);
    const outcome = standing
      ? { obstacle: obstacleOf(standing) }
      : await read(kept.property, kept.id, () =>
          device.uploads.sendNow(kept.id),
        );
    if (!outcome) return;
    if (!outcome.obstacle || opensManualForm(outcome.obstacle))
      return openForm(kept, outcome);
    if (outcome.obstacle.kind === 'badFile') setPhoto(undefined);
    setFailure(outcome.obstacle);
  }

  const capture = async (pick: () => Promise<PickedFile[]>): Promise<void> => {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const [file] = await pick().finally(() => {
        isPicking.current = false;
      });
      if (!file) return;
      const kept = {
        id: await device.uploads.keep(property.id, [file]),
        uri: file.uri,
        property,
      };
      setPhoto(kept);
      await readPhoto(kept);
    } catch (error) {
      setPhoto(undefined);
      setFailure(obstacleOf(error));
    }
  };

  if (step) {
    const stop = (): void => {
      cancel();
      setFailure({ kind: 'stopped', message: 'You stopped the reading.' });
    };
    return (
      <Page title={TITLE}>
        <Viewfinder uri={photo?.uri} isReading />
        <ReadingProgress step={step} photoId={photo?.id} />
        <Block>
          <Button variant="secondary" label="Stop" onPress={stop} />
        </Block>
      </Page>
    );
  }

  const retry =
    photo && failure?.kind === 'stopped'
      ? [{ label: 'Try again', onPress: () => readPhoto(photo) }]
      : [];
  const enterManually = (): void =>
    photo ? openForm(photo) : navigation.navigate('EditAsset', { module });
  return (
    <Page title={TITLE}>
      <Viewfinder uri={photo?.uri} />
      {failure && (
        <ObstacleBanner
          obstacle={failure}
          propertyId={property.id}
          actions={retry}
        />
      )}
      {standing && !failure && (
        <ObstacleBanner
          obstacle={obstacleOf(standing)}
          propertyId={property.id}
          next="You can still take a photo and type in the details."
        />
      )}
      <Block>
        {!failure && !standing && (
          <AppText tone="neutral" variant="subhead" centered>
            Find the label with the model and serial numbers, and fill the
            picture with it.
          </AppText>
        )}
        <Button
          label={photo ? 'Retake photo' : 'Take photo'}
          icon="camera"
          onPress={() => capture(takePhoto)}
        />
        <ButtonBar
          actions={[
            { label: 'Choose photo', onPress: () => capture(pickPhotos) },
            { label: 'Enter manually', onPress: enterManually },
          ]}
        />
      </Block>

      <Group header={`Adding to ${property.name}`}>
        <ScanUsage owner={access.owner} />
      </Group>
    </Page>
  );
}
