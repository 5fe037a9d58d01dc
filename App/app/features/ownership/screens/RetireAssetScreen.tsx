import type { ReactElement } from 'react';

import FormLoader from '@app/components/FormLoader';
import { useDevice } from '@app/data';
import type { ScreenProps } from '@app/routes';

import RetireForm from '../components/RetireForm';

export default function RetireAssetScreen({
  route,
}: ScreenProps<'RetireAsset'>): ReactElement {
  const device = useDevice();
  async function load() {
    const asset = await device.get('asset', route.params.assetId);
    if (!asset) return null;
    const where = { propertyId: asset.propertyId, replacesId: asset.id };
    return { asset, successors: await device.list('asset', { where }) };
  }
  return (
    <FormLoader title="Replace or retire" load={load}>
      {found => <RetireForm {...found} />}
    </FormLoader>
  );
}
