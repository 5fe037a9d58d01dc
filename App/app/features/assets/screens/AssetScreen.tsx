import type { ReactElement } from 'react';

import type { ScreenProps } from '@app/routes';

import AssetCard from '../components/AssetCard';

export default function AssetScreen({
  route: { params },
}: ScreenProps<'Asset'>): ReactElement {
  return (
    <AssetCard
      key={params.assetId}
      assetId={params.assetId}
      openTab={params.tab}
    />
  );
}
