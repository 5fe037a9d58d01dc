import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';

import Group from '@app/components/Group';
import { useProperties, useRecords } from '@app/data';

import ReceiptRow from './ReceiptRow';

/** A moved asset's receipts, for those who can see the properties that kept them. */
export default function ReceiptsLeftBehind({
  asset: { id, formerPropertyIds },
}: {
  asset: Asset;
}): ReactElement[] {
  const { data: receipts = [] } = useRecords('receipt', {
    where: { propertyId: formerPropertyIds, formerAssetId: id, assetId: null },
    orderBy: '-date',
  });
  return useProperties()
    .filter(property => formerPropertyIds.includes(property.id))
    .map(property => (
      <Group key={property.id} header={`Paid by ${property.name}`}>
        {receipts
          .filter(receipt => receipt.propertyId === property.id)
          .map(receipt => (
            <ReceiptRow key={receipt.id} receipt={receipt} />
          ))}
      </Group>
    ));
}
