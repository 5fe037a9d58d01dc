import type { ReactElement } from 'react';

import FormLoader from '@app/components/FormLoader';
import { useDevice } from '@app/data';
import type { ScreenProps } from '@app/routes';

import PurchaseForm from '../components/PurchaseForm';

export default function EditPurchaseScreen({
  route: { params },
}: ScreenProps<'EditPurchase'>): ReactElement {
  const device = useDevice();
  return (
    <FormLoader
      title="Price and warranty"
      load={() => device.get('asset', params.assetId)}
    >
      {asset => <PurchaseForm asset={asset} />}
    </FormLoader>
  );
}
