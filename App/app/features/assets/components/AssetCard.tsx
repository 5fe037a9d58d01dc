import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { assetTitle } from '@home-equipment/data/entities/asset';

import Banner from '@app/components/Banner';
import Gone from '@app/components/Gone';
import Page from '@app/components/Page';
import SegmentedTabs from '@app/components/SegmentedTabs';
import type { Action, Option } from '@app/components/types';
import { useDevice, usePropertyAccess, useRecord } from '@app/data';
import { BlueprintTab } from '@app/features/blueprint';
import { DocumentsTab } from '@app/features/documents';
import { LifecycleTab } from '@app/features/lifecycle';
import {
  OwnershipRows,
  PurchaseAndWarranty,
  RetiredBanner,
} from '@app/features/ownership';
import { RecallBanners } from '@app/features/recalls';
import { AssetReceipts } from '@app/features/receipts';
import { ShareAssetRecord } from '@app/features/reports';
import { PartnerPanel } from '@app/features/requests';
import { ServiceLogTab } from '@app/features/service-log';
import type { AssetTab } from '@app/routes';

import AssetDetails from './AssetDetails';
import AssetFacts from './AssetFacts';
import DeleteAsset from './DeleteAsset';

const TABS: Option<AssetTab>[] = [
  { value: 'blueprint', label: 'Blueprint' },
  { value: 'service', label: 'Service' },
  { value: 'documents', label: 'Documents' },
  { value: 'lifecycle', label: 'Lifecycle' },
];

interface Props {
  assetId: string;
  /** The route's `tab`, so that a reload stays on it. */
  openTab?: AssetTab;
  /** Shown first on the card. */
  banner?: ReactNode;
}

export default function AssetCard({
  assetId,
  openTab: tab = 'blueprint',
  banner,
}: Props): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();

  const { data: asset, isPending } = useRecord('asset', assetId);
  const access = usePropertyAccess(asset?.propertyId);

  if (!asset) {
    return (
      <Page title="Asset" loading={isPending}>
        <Gone what="asset" />
      </Page>
    );
  }

  const actions: Action[] = [
    {
      label: 'Search',
      icon: 'magnify',
      onPress: () => navigation.navigate('Search', { assetId }),
    },
  ];
  const canEdit = access?.can('update', 'asset', asset);
  const edit = (): void => navigation.navigate('EditAsset', { assetId });
  if (canEdit) actions.push({ label: 'Edit', onPress: edit });

  return (
    <Page
      title={assetTitle(asset)}
      actions={actions}
      onRefresh={() => device.syncNow()}
    >
      {banner}
      {access?.readOnly && <Banner message={access.readOnly.message} />}
      <RetiredBanner asset={asset} />
      <RecallBanners propertyId={asset.propertyId} assetId={assetId} />
      <AssetFacts asset={asset} onEdit={canEdit ? edit : undefined} />
      <PartnerPanel asset={asset} />
      <SegmentedTabs
        label="Asset sections"
        options={TABS}
        value={tab}
        onChange={next =>
          navigation.dispatch(CommonActions.setParams({ tab: next }))
        }
      />
      {tab === 'blueprint' && <BlueprintTab asset={asset} />}
      {tab === 'service' && (
        <>
          <ServiceLogTab asset={asset} />
          <AssetReceipts asset={asset} />
        </>
      )}
      {tab === 'documents' && (
        <>
          <DocumentsTab asset={asset} />
          <PurchaseAndWarranty asset={asset} />
        </>
      )}
      {tab === 'lifecycle' && <LifecycleTab asset={asset} />}
      <AssetDetails asset={asset} canEdit={!!canEdit} />
      <OwnershipRows asset={asset} />
      <ShareAssetRecord asset={asset} />
      <DeleteAsset asset={asset} onDeleted={() => navigation.goBack()} />
    </Page>
  );
}
