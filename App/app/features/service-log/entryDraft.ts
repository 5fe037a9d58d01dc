import type { z } from 'zod';

import { today } from '@home-equipment/data/dates';
import { changedFields } from '@home-equipment/data/edits';
import type { Document } from '@home-equipment/data/entities/document';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import {
  type ServiceEntry,
  serviceEntry,
} from '@home-equipment/data/entities/service-entry';
import { id } from '@home-equipment/data/fields';
import { newId } from '@home-equipment/data/ids';

import type { Device, Write } from '@app/data';
import { type Blueprint, storePart } from '@app/features/blueprint';

export const entryForm = serviceEntry.input.extend({
  photoIds: id.array(),
  receiptIds: id.array(),
});
export type EntryValues = z.output<typeof entryForm>;

export interface EntryStart {
  assetId: string;
  entryId?: string;
  description?: string;
  partId?: string;
  receiptId?: string;
}

export interface EntryDraft {
  id: string;
  saved: ServiceEntry | null;
  values: EntryValues;
  /** What was attached, and the asset's receipts, when the form opened. */
  photos: Document[];
  receipts: Receipt[];
}

export async function loadDraft(
  device: Device,
  { assetId, entryId, description, partId, receiptId }: EntryStart,
): Promise<EntryDraft | null> {
  const asset = await device.get('asset', assetId);
  const saved = entryId ? await device.get('serviceEntry', entryId) : null;
  if (!asset || (entryId && !saved)) return null;

  const draftId = entryId ?? newId();
  const receipts = await device.list('receipt', { where: { assetId } });
  const photos = await device.list('document', {
    where: { assetId, serviceEntryId: draftId },
  });
  const source = receipts.find(one => one.id === receiptId);
  const partners = source ? await device.list('partner', {}) : [];
  const vendor = partners.find(
    one => one.name.toLowerCase() === source?.vendor.toLowerCase(),
  );
  const fields = saved ?? {
    propertyId: asset.propertyId,
    assetId,
    date: source?.date ?? today(device.now()),
    description: description ?? source?.notes ?? '',
    // With no cost of its own, an entry follows its receipts.
    costCents: null,
    partnerId: vendor?.id ?? null,
    partIds: partId ? [partId] : [],
    taskIds: [],
  };
  return {
    id: draftId,
    saved,
    photos,
    receipts,
    values: {
      ...fields,
      photoIds: photos.map(one => one.id),
      receiptIds: receipts
        .filter(one => one === source || one.serviceEntryId === draftId)
        .map(one => one.id),
    },
  };
}

/** `receipts` and the blueprint are the asset's as they are now. */
export function writesToSave(
  { id: entryId, saved, photos, receipts: receiptsBefore }: EntryDraft,
  { photoIds, receiptIds, ...fields }: EntryValues,
  receipts: Receipt[],
  { parts }: Pick<Blueprint, 'parts'>,
): Write[] {
  const { propertyId, assetId } = fields;
  const writes: Write[] = [
    ...parts
      .filter(part => fields.partIds.includes(part.id))
      .flatMap(storePart),
    saved
      ? {
          action: 'update',
          type: 'serviceEntry',
          id: entryId,
          fields: changedFields('serviceEntry', saved, fields),
        }
      : { action: 'create', type: 'serviceEntry', id: entryId, fields },
  ];
  for (const photoId of photoIds) {
    if (photos.some(one => one.id === photoId)) continue;
    writes.push({
      action: 'create',
      type: 'document',
      id: photoId,
      fields: {
        propertyId,
        assetId,
        serviceEntryId: entryId,
        kind: 'photo',
        title: [...fields.description].slice(0, 60).join(''),
      },
    });
  }
  for (const photo of photos) {
    if (!photoIds.includes(photo.id))
      writes.push({ action: 'delete', type: 'document', id: photo.id });
  }
  for (const receipt of receipts) {
    const isChosen = receiptIds.includes(receipt.id);
    // Only what changed here, so that a receipt attached on another device meanwhile stays.
    const wasChosen = receiptsBefore.some(
      one => one.id === receipt.id && one.serviceEntryId === entryId,
    );
    if (isChosen === wasChosen) continue;
    writes.push({
      action: 'update',
      type: 'receipt',
      id: receipt.id,
      fields: { serviceEntryId: isChosen ? entryId : null },
    });
  }
  return writes;
}
