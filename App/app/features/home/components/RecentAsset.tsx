import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  type Asset,
  assetTitle,
  UNKNOWN,
} from '@home-equipment/data/entities/asset';

import Row from '@app/components/Row';
import { MODULE_LOOKS } from '@app/theme';

export default function RecentAsset({ asset }: { asset: Asset }): ReactElement {
  const navigation = useNavigation();
  const facts = [asset.model, asset.place].filter(
    fact => fact && fact !== UNKNOWN,
  );
  return (
    <Row
      {...MODULE_LOOKS[asset.module]}
      title={assetTitle(asset)}
      subtitle={facts.join(' · ')}
      lines={1}
      onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
    />
  );
}
