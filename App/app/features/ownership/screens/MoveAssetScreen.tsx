import type { ReactElement } from 'react';

import FormLoader from '@app/components/FormLoader';
import { useDevice } from '@app/data';
import type { ScreenProps } from '@app/routes';

import MoveForm from '../components/MoveForm';

export default function MoveAssetScreen({
  route: { params },
}: ScreenProps<'MoveAsset'>): ReactElement {
  const device = useDevice();
  return (
    <FormLoader
      title="Move asset"
      load={() => device.get('asset', params.assetId)}
    >
      {asset => <MoveForm asset={asset} />}
    </FormLoader>
  );
}
