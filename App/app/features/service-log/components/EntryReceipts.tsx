import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { Receipt } from '@home-equipment/data/entities/receipt';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useAccount } from '@app/data';
import { AddReceiptRow, ReceiptRow } from '@app/features/receipts';

import type { EntryDraft } from '../entryDraft';

interface Props {
  draft: EntryDraft;
  /** All of the asset's. */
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

  const userId = useAccount().user.id;
  const [isChoosing, setChoosing] = useState(false);
  const isFree = (one: Receipt) =>
    !receiptIds.includes(one.id) &&
    (one.serviceEntryId ?? draft.id) === draft.id;

  // A receipt that the user adds while this form is open is for this entry.
  const seen = useRef(new Set(draft.receipts.map(one => one.id)));
  useEffect(() => {
    for (const one of receipts) {
      if (seen.current.has(one.id)) continue;
      seen.current.add(one.id);
      if (one.byUserId === userId && isFree(one)) onToggle(one.id);
    }
  });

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
      {!disabled && <AddReceiptRow propertyId={propertyId} assetId={assetId} />}
    </Group>
  );
}
