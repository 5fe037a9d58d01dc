import { type ReactElement, useState } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecords } from '@app/data';

import AddReceiptRow from './AddReceiptRow';
import ReceiptRow from './ReceiptRow';
import ReceiptsLeftBehind from './ReceiptsLeftBehind';

const STEP = 10;

export default function AssetReceipts({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const { id: assetId, propertyId, formerPropertyIds } = asset;
  const [shown, setShown] = useState(STEP);
  const access = usePropertyAccess(propertyId);
  const { data: receipts = [], isPending } = useRecords(
    'receipt',
    { where: { assetId }, orderBy: ['-date', '-createdAt'], limit: shown + 1 },
    { keepPrevious: true },
  );
  return (
    <>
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
          <AddReceiptRow propertyId={propertyId} assetId={assetId} />
        )}
      </Group>
      {formerPropertyIds.length > 0 && <ReceiptsLeftBehind asset={asset} />}
    </>
  );
}
