import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Owner } from '@home-equipment/data/entities/account';
import type { Property } from '@home-equipment/data/entities/property';
import { scanRefusal } from '@home-equipment/data/rules/plans';

import Block from '@app/components/Block';
import Button from '@app/components/Button';
import ButtonBar from '@app/components/ButtonBar';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import { OfflineError, useCount, useNow, useSyncStatus } from '@app/data';
import type { Origin } from '@app/features/assets';
import { pickPhotos, takePhoto } from '@app/modules/camera';

import useCapture from '../hooks/useCapture';
import useChecklist from '../hooks/useChecklist';
import { obstacleOf } from '../obstacles';

import ObstacleBanner from './ObstacleBanner';
import PlateFinder from './PlateFinder';
import ReadingProgress from './ReadingProgress';
import ScanUsage from './ScanUsage';
import Viewfinder from './Viewfinder';

interface Props extends Origin {
  property: Property;
  owner: Owner;
  replacesId?: string;
}

export default function Scanner({
  property,
  owner,
  module,
  typeKey,
  replacesId,
}: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { isOffline } = useSyncStatus();

  // After a save, "Scan another" goes on to the checklist's next row, and replaces nothing more.
  const { open } = useChecklist(property.id);
  const wanted = typeKey
    ? (open.find(item => item.typeKey === typeKey) ?? open[0])
    : undefined;
  const successors = useCount(
    'asset',
    { propertyId: property.id, replacesId },
    { enabled: !!replacesId },
  ).data;
  const origin = {
    module,
    typeKey: wanted?.typeKey,
    replacesId: successors ? undefined : replacesId,
  };
  const title = wanted ? `Scan: ${wanted.title.toLowerCase()}` : 'Scan';

  const hindrance =
    scanRefusal(owner, property, 'nameplate', now) ??
    (isOffline && new OfflineError());
  const standing = hindrance ? obstacleOf(hindrance) : null;
  const { photo, step, failure, capture, retry, skipReading, stop } =
    useCapture(property, standing, captured =>
      navigation.navigate('ReviewScan', { ...origin, ...captured }),
    );

  if (step) {
    return (
      <Page title={title}>
        <Viewfinder uri={photo?.file.uri} isReading />
        <ReadingProgress step={step} photoId={photo?.id} />
        <Block>
          <Button variant="secondary" label="Stop" onPress={stop} />
        </Block>
      </Page>
    );
  }

  const enterManually = photo
    ? skipReading
    : (): void => navigation.navigate('EditAsset', origin);
  return (
    <Page title={title}>
      <Viewfinder uri={photo?.file.uri} />
      {failure && (
        <ObstacleBanner
          obstacle={failure}
          propertyId={property.id}
          actions={
            photo && failure.kind === 'stopped'
              ? [{ label: 'Try again', onPress: retry }]
              : []
          }
        />
      )}
      {standing && !failure && (
        <ObstacleBanner
          obstacle={standing}
          propertyId={property.id}
          next="You can still take a photo and type in the details."
        />
      )}
      <Block>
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
      <PlateFinder key={origin.typeKey} typeKey={origin.typeKey} />
      <Group header={`Adding to ${property.name}`}>
        <ScanUsage owner={owner} />
      </Group>
    </Page>
  );
}
