import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Banner from '@app/components/Banner';
import { AssetCard } from '@app/features/assets';
import type { ScreenProps } from '@app/routes';

/** The new asset's card, which lies over the scanner. */
export default function ScannedAssetScreen({
  route,
}: ScreenProps<'ScannedAsset'>): ReactElement {
  const navigation = useNavigation();
  return (
    <AssetCard
      assetId={route.params.assetId}
      openTab={route.params.tab}
      banner={
        <Banner
          tone="success"
          message="Saved to your home record."
          actions={[
            { label: 'Scan another', onPress: () => navigation.goBack() },
          ]}
        />
      }
    />
  );
}
