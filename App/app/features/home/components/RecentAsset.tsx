import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  type Asset,
  assetTitle,
  UNKNOWN,
} from '@home-equipment/data/entities/asset';

import { assetLook } from '@app/assetLook';
import Row from '@app/components/Row';
import { usePhotoUri } from '@app/features/documents';
import { dotted } from '@app/utils/dotted';

export default function RecentAsset({ asset }: { asset: Asset }): ReactElement {
  const navigation = useNavigation();
  const title = assetTitle(asset);
  const showsModel = asset.model !== UNKNOWN && !title.includes(asset.model);

  return (
    <Row
      {...assetLook(asset)}
      title={title}
      subtitle={dotted(showsModel && asset.model, asset.place)}
      lines={2}
      thumbnail={usePhotoUri(asset.nameplatePhotoId, 'thumbnail')}
      onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
    />
  );
}
