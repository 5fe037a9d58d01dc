import { type ReactElement, useEffect, useState } from 'react';

import type { Receipt } from '@home-equipment/data/entities/receipt';
import { newId } from '@home-equipment/data/ids';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { AddReceiptRow, ReceiptRow } from '@app/features/receipts';

import type { EntryDraft } from '../entryDraft';

interface Props {
  draft: EntryDraft;
  /** All that the visit's units have. */
  receipts: Receipt[];
  receiptIds: string[];
  disabled: boolean;
  onToggle: (receiptId: string) => void;
}

export default function EntryReceipts({
  draft,
  receipts,
  receiptIds,
  disabled,
  onToggle,
}: Props): ReactElement {
  const { propertyId, assetId } = draft.values;

  const [isChoosing, setChoosing] = useState(false);
  const isFree = (one: Receipt) =>
    !receiptIds.includes(one.id) &&
    (!one.serviceEntryId || draft.receipts.some(({ id }) => id === one.id));

  // The receipt that this form asks for is known by its id, so none from another device passes for it.
  const [awaitedId, setAwaitedId] = useState(newId);
  useEffect(() => {
    if (!receipts.some(({ id }) => id === awaitedId)) return;
    if (!receiptIds.includes(awaitedId)) onToggle(awaitedId);
    setAwaitedId(newId());
  }, [receipts, receiptIds, awaitedId, onToggle]);

  const free = disabled ? [] : receipts.filter(isFree);
  const attached = receipts.filter(one => receiptIds.includes(one.id));
  return (
    <Group header="Receipts">
      {[...attached, ...(isChoosing ? free : [])].map(receipt => {
        const label = receiptIds.includes(receipt.id) ? 'Detach' : 'Attach';
        return (
          <ReceiptRow
            key={receipt.id}
            receipt={receipt}
            chevron={false}
            trailing={
              !disabled && (
                <Button
                  small
                  variant="secondary"
                  label={label}
                  accessibilityLabel={`${label} ${receipt.vendor}`}
                  onPress={() => onToggle(receipt.id)}
                />
              )
            }
          />
        );
      })}
      {!isChoosing && free.length > 0 && (
        <Row
          button
          icon="paperclip"
          title="Attach a saved receipt"
          onPress={() => setChoosing(true)}
        />
      )}
      {!disabled && (
        <AddReceiptRow
          propertyId={propertyId}
          assetId={assetId}
          newId={awaitedId}
        />
      )}
    </Group>
  );
}
