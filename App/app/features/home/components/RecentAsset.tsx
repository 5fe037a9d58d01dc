import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  type Asset,
  assetTitle,
  UNKNOWN,
} from '@home-equipment/data/entities/asset';

import Row from '@app/components/Row';
import { usePhotoUri } from '@app/features/documents';
import { MODULE_LOOKS } from '@app/theme';
import { dotted } from '@app/utils/dotted';

export default function RecentAsset({ asset }: { asset: Asset }): ReactElement {
  const navigation = useNavigation();

  return (
    <Row
      {...MODULE_LOOKS[asset.module]}
      title={assetTitle(asset)}
      subtitle={dotted(asset.model !== UNKNOWN && asset.model, asset.place)}
      lines={2}
      thumbnail={usePhotoUri(asset.nameplatePhotoId, 'thumbnail')}
      onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
    />
  );
}
