import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';
import { scanRefusal } from '@home-equipment/data/rules/plans';

import Row from '@app/components/Row';
import {
  useNow,
  useProperties,
  usePropertyAccess,
  useSyncStatus,
} from '@app/data';

/** For a nameplate that was photographed but never read, once it can be. */
export default function ReadPhotoOffer({
  asset,
}: {
  asset: Asset;
}): ReactElement | null {
  const navigation = useNavigation();
  const property = useProperties().find(one => one.id === asset.propertyId);
  const access = usePropertyAccess(asset.propertyId);
  const now = useNow();
  const { isOffline } = useSyncStatus();
  if (
    !asset.nameplatePhotoId ||
    asset.scanId ||
    isOffline ||
    !property ||
    !access
  )
    return null;
  if (scanRefusal(access.owner, property, 'nameplate', now, asset)) return null;
  return (
    <Row
      title="Read this photo"
      detail="1 scan"
      icon="line-scan"
      button
      onPress={() => navigation.navigate('ReadPhoto', { assetId: asset.id })}
    />
  );
}
