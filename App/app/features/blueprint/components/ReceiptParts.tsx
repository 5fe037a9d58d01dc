import type { ReactElement } from 'react';

import { orderBy } from 'es-toolkit';

import type { Document } from '@home-equipment/data/entities/document';

import Group from '@app/components/Group';
import { useRecords } from '@app/data';

import type { Blueprint } from '../hooks/useBlueprint';
import useManualOffers from '../hooks/useManualOffers';

import ManualRow from './ManualRow';

/** Each receipt costs a request, and old ones list parts that have been replaced since. */
const NEWEST_RECEIPTS = 10;

interface Props {
  blueprint: Blueprint;
}

/** Most receipts list no part numbers, and show nothing here. */
function ReceiptGroup({
  blueprint,
  receipt,
}: Props & { receipt: Document }): ReactElement | null {
  const { open } = useManualOffers(blueprint, receipt);
  return open.length ? (
    <Group header="From a receipt">
      <ManualRow blueprint={blueprint} manual={receipt} />
    </Group>
  ) : null;
}

export default function ReceiptParts({ blueprint }: Props): ReactElement {
  const { data: receipts = [] } = useRecords('document', {
    where: { assetId: blueprint.asset.id, kind: 'receipt' },
  });
  const newest = orderBy(
    receipts.filter(({ uploadedAt }) => uploadedAt),
    ['uploadedAt'],
    ['desc'],
  ).slice(0, NEWEST_RECEIPTS);
  return (
    <>
      {newest.map(receipt => (
        <ReceiptGroup
          key={receipt.id}
          blueprint={blueprint}
          receipt={receipt}
        />
      ))}
    </>
  );
}
