import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Asset } from '@home-equipment/data/entities/asset';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecords } from '@app/data';

import ReceiptRow from './ReceiptRow';

const STEP = 10;

export default function AssetReceipts({
  asset: { id: assetId, propertyId },
}: {
  asset: Asset;
}): ReactElement {
  const navigation = useNavigation();
  const [shown, setShown] = useState(STEP);
  const access = usePropertyAccess(propertyId);
  const { data: receipts = [], isPending } = useRecords(
    'receipt',
    { where: { assetId }, orderBy: '-date', limit: shown + 1 },
    { keepPrevious: true },
  );
  return (
    <Group title="Receipts" loading={isPending} empty="No receipts yet.">
      {receipts.slice(0, shown).map(receipt => (
        <ReceiptRow key={receipt.id} receipt={receipt} />
      ))}
      {receipts.length > shown && (
        <Row
          button
          title="Show older receipts"
          onPress={() => setShown(shown + 3 * STEP)}
        />
      )}
      {access?.can('create', 'receipt') && (
        <Row
          button
          icon="plus"
          title="Add receipt"
          onPress={() =>
            navigation.navigate('EditReceipt', { propertyId, assetId })
          }
        />
      )}
    </Group>
  );
}
