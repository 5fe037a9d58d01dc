import type { ReactElement } from 'react';

import FormLoader from '@app/components/FormLoader';
import { useDevice } from '@app/data';
import type { ScreenProps } from '@app/routes';

import ReceiptEditor from '../components/ReceiptEditor';

export default function EditReceiptScreen({
  route,
}: ScreenProps<'EditReceipt'>): ReactElement {
  const { receiptId, ...place } = route.params;
  const device = useDevice();
  if (!receiptId) return <ReceiptEditor {...place} saved={null} />;
  return (
    <FormLoader
      key={receiptId}
      title="Receipt"
      load={() => device.get('receipt', receiptId)}
    >
      {saved => <ReceiptEditor {...place} saved={saved} />}
    </FormLoader>
  );
}
