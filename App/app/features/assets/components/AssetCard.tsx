import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { assetTitle } from '@home-equipment/data/entities/asset';

import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import SegmentedTabs from '@app/components/SegmentedTabs';
import type { Action, Option } from '@app/components/types';
import { useDevice, usePropertyAccess, useRecord } from '@app/data';
import { BlueprintTab } from '@app/features/blueprint';
import { DocumentsTab } from '@app/features/documents';
import { LifecycleTab } from '@app/features/lifecycle';
import { RecallBanners } from '@app/features/recalls';
import { AssetReceipts } from '@app/features/receipts';
import { ShareAssetRecord } from '@app/features/reports';
import { PartnerPanel } from '@app/features/requests';
import { ServiceLogTab } from '@app/features/service-log';
import type { AssetTab } from '@app/navigation/routes';

import useDeleteAsset from '../hooks/useDeleteAsset';

import AssetFacts from './AssetFacts';
import NameplatePhoto from './NameplatePhoto';
import ReadPhotoOffer from './ReadPhotoOffer';

const TABS: Option<AssetTab>[] = [
  { value: 'blueprint', label: 'Blueprint' },
  { value: 'service', label: 'Service' },
  { value: 'documents', label: 'Documents' },
  { value: 'lifecycle', label: 'Lifecycle' },
];

interface Props {
  assetId: string;
  openTab?: AssetTab;
  /** Shown first on the card. */
  banner?: ReactNode;
}

export default function AssetCard({
  assetId,
  openTab = 'blueprint',
  banner,
}: Props): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const deleteAsset = useDeleteAsset();
  const { data: asset, isPending } = useRecord('asset', assetId);
  const access = usePropertyAccess(asset?.propertyId);
  const [tab, setTab] = useState(openTab);
  useEffect(() => setTab(openTab), [openTab]);

  if (!asset) {
    return (
      <Page title="Asset" loading={isPending}>
        <EmptyState
          icon="archive-off-outline"
          title="This asset is gone"
          message="It was deleted, or is no longer shared with you."
        />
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
  if (canEdit)
    actions.push({
      label: 'Edit',
      onPress: () => navigation.navigate('EditAsset', { assetId }),
    });

  return (
    <Page
      title={assetTitle(asset)}
      actions={actions}
      onRefresh={() => device.syncNow()}
    >
      {banner}
      <RecallBanners propertyId={asset.propertyId} assetId={assetId} />
      {asset.nameplatePhotoId && (
        <NameplatePhoto documentId={asset.nameplatePhotoId} />
      )}
      {canEdit && <ReadPhotoOffer asset={asset} />}
      <AssetFacts asset={asset} />
      <PartnerPanel asset={asset} />
      <SegmentedTabs
        label="Asset sections"
        options={TABS}
        value={tab}
        onChange={setTab}
      />
      {tab === 'blueprint' && <BlueprintTab asset={asset} />}
      {tab === 'service' && (
        <>
          <ServiceLogTab asset={asset} />
          <AssetReceipts asset={asset} />
        </>
      )}
      {tab === 'documents' && <DocumentsTab asset={asset} />}
      {tab === 'lifecycle' && <LifecycleTab asset={asset} />}
      <ShareAssetRecord asset={asset} />
      {access?.can('delete', 'asset', asset) && (
        <Group>
          <Row
            title="Delete asset"
            icon="trash-can-outline"
            destructive
            onPress={async () => {
              if (await deleteAsset(asset)) navigation.goBack();
            }}
          />
        </Group>
      )}
    </Page>
  );
}
