import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';
import FormModal from '@app/components/FormModal';
import Gone from '@app/components/Gone';
import { useCurrentProperty, useRecords } from '@app/data';
import type { ScreenProps } from '@app/routes';

import ManualAssetForm from '../components/ManualAssetForm';

export default function EditAssetScreen({
  route,
}: ScreenProps<'EditAsset'>): ReactElement {
  const { assetId, ...origin } = route.params ?? {};
  const property = useCurrentProperty();
  const { data, isLoading } = useRecords(
    'asset',
    { where: { id: assetId } },
    { enabled: !!assetId },
  );
  const asset = assetId ? data?.[0] : undefined;
  const propertyId = assetId ? asset?.propertyId : property?.id;
  const title = assetId ? 'Edit asset' : 'New asset';
  if (!propertyId) {
    return (
      <FormModal title={title} loading={isLoading}>
        {assetId ? (
          <Gone what="asset" />
        ) : (
          <EmptyState icon="home" title="Add a property first" />
        )}
      </FormModal>
    );
  }
  return (
    <ManualAssetForm
      title={title}
      propertyId={propertyId}
      asset={asset}
      {...origin}
    />
  );
}
