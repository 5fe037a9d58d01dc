import type { z } from 'zod';

import { formatDate } from '@home-equipment/data/dates';
import { changedFields } from '@home-equipment/data/edits';
import type { Document } from '@home-equipment/data/entities/document';
import type { Receipt, receipt } from '@home-equipment/data/entities/receipt';

import type { Write } from '@app/data';

export type ReceiptInput = z.input<typeof receipt.input>;
export type ReceiptValues = z.output<typeof receipt.input>;

function titleOf({ vendor, date }: ReceiptValues): string {
  return `${[...vendor].slice(0, 80).join('')}, ${formatDate(date)}`;
}

/** Saves a receipt, and keeps its document beside it. `file` is the saved receipt's document as it is now. */
export function writesToSave(
  id: string,
  values: ReceiptValues,
  before: Receipt | null,
  file: Document | null,
): Write[] {
  const { propertyId, assetId, documentId } = values;
  const hasMoved = !!before && before.assetId !== assetId;
  // A log entry belongs to the asset that the receipt is leaving.
  const fields = hasMoved ? { ...values, serviceEntryId: null } : values;
  const writes: Write[] = [];
  if (documentId && documentId !== before?.documentId) {
    writes.push({
      action: 'create',
      type: 'document',
      id: documentId,
      fields: { propertyId, assetId, kind: 'receipt', title: titleOf(values) },
    });
  } else if (before && file?.id === documentId) {
    const isRenamed = file.title !== titleOf(before);
    writes.push({
      action: 'update',
      type: 'document',
      id: file.id,
      fields: {
        ...(hasMoved && { assetId }),
        ...(!isRenamed && { title: titleOf(values) }),
      },
    });
  }
  writes.push(
    before
      ? {
          action: 'update',
          type: 'receipt',
          id,
          fields: changedFields('receipt', before, fields),
        }
      : { action: 'create', type: 'receipt', id, fields },
  );
  if (before?.documentId && before.documentId !== documentId)
    writes.push({ action: 'delete', type: 'document', id: before.documentId });
  return writes;
}
