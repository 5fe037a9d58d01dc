import type { z } from 'zod';

import { formatDate } from '@home-equipment/data/dates';
import { changedFields } from '@home-equipment/data/edits';
import type { Document } from '@home-equipment/data/entities/document';
import type { Receipt, receipt } from '@home-equipment/data/entities/receipt';

import type { Device, Write } from '@app/data';

export type ReceiptInput = z.input<typeof receipt.input>;
export type ReceiptValues = z.output<typeof receipt.input>;

function titleOf({ vendor, date }: ReceiptValues): string {
  return `${[...vendor].slice(0, 80).join('')}, ${formatDate(date)}`;
}

/** The saved receipt's document as it is now, unless it is more than this receipt's file. */
async function ownFileOf(
  device: Device,
  { id, propertyId, documentId }: Receipt,
): Promise<Document | null> {
  const file = documentId ? await device.get('document', documentId) : null;
  if (file?.kind !== 'receipt') return null;
  const sharers = await device.list('receipt', {
    where: { propertyId, documentId, id: { not: id } },
    limit: 1,
  });
  return sharers.length ? null : file;
}

/** Saves a receipt, and keeps its document beside it. */
export async function writesToSave(
  device: Device,
  id: string,
  values: ReceiptValues,
  before: Receipt | null,
): Promise<Write[]> {
  const file = before && (await ownFileOf(device, before));
  const { propertyId, assetId, documentId } = values;
  const hasMoved = !!before && before.assetId !== assetId;
  const entry =
    values.serviceEntryId &&
    (await device.get('serviceEntry', values.serviceEntryId));
  // A log entry belongs to the asset that the receipt is leaving.
  const isKept = !hasMoved && before?.serviceEntryId === values.serviceEntryId;
  const isLinked = entry && (isKept || entry.assetId === assetId);
  const fields = isLinked ? values : { ...values, serviceEntryId: null };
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
  if (file && file.id !== documentId)
    writes.push({ action: 'delete', type: 'document', id: file.id });
  return writes;
}
