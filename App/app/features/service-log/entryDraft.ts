import type { UseFormReturn } from 'react-hook-form';

import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { today } from '@home-equipment/data/dates';
import type { Document } from '@home-equipment/data/entities/document';
import { partner } from '@home-equipment/data/entities/partner';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import {
  type ServiceEntry,
  serviceEntry,
} from '@home-equipment/data/entities/service-entry';
import { cents, id, orNull, text } from '@home-equipment/data/fields';
import { newId } from '@home-equipment/data/ids';
import {
  receiptsOf,
  splitCost,
  typedCostOf,
} from '@home-equipment/data/rules/costs';
import { plainCode } from '@home-equipment/data/words';

import type { Device } from '@app/data';

/** `costCents` is the whole visit's. A unit with no share typed takes an even part. */
export const entryForm = serviceEntry.input.omit({ visitId: true }).extend({
  photoIds: id.array(),
  receiptIds: id.array(),
  otherUnits: z.array(z.object({ assetId: id, shareCents: orNull(cents) })),
  newPartner: z.object({ name: text(), phone: partner.fields.phone }),
});
export type EntryValues = z.output<typeof entryForm>;
export type EntryForm = UseFormReturn<
  z.input<typeof entryForm>,
  unknown,
  EntryValues
>;

export interface EntryStart {
  assetId: string;
  entryId?: string;
  description?: string;
  partId?: string;
  receiptId?: string;
  kind?: 'claim';
}

export interface EntryDraft {
  id: string;
  saved: ServiceEntry | null;
  /** The same visit's entries on other units. */
  others: ServiceEntry[];
  /** Stands for the contractor that the form would add. */
  newPartnerId: string;
  values: EntryValues;
  /** What was attached when the form opened. */
  photos: Document[];
  receipts: Receipt[];
}

function unitsOf(
  saved: ServiceEntry,
  others: ServiceEntry[],
): EntryValues['otherUnits'] {
  const visit = [saved, ...others];
  const shares = visit.map(entry => entry.costCents ?? 0);
  const even = splitCost(
    typedCostOf(visit) ?? 0,
    visit.map(() => null),
  );
  const isEven = isEqual([...shares].sort(), even.sort());
  return others.map(({ assetId, costCents }) => ({
    assetId,
    shareCents: isEven ? null : costCents,
  }));
}

export async function loadDraft(
  device: Device,
  { assetId, entryId, description, partId, receiptId, kind }: EntryStart,
): Promise<EntryDraft | null> {
  const asset = await device.get('asset', assetId);
  const saved = entryId ? await device.get('serviceEntry', entryId) : null;
  if (!asset || (entryId && !saved)) return null;

  const { propertyId } = asset;
  const draftId = entryId ?? newId();
  const others = saved?.visitId
    ? await device.list('serviceEntry', {
        where: { propertyId, visitId: saved.visitId, id: { not: saved.id } },
      })
    : [];
  const visit = saved ? [saved, ...others] : [];
  const receipts = receiptsOf(
    visit,
    await device.list('receipt', {
      where: { assetId: visit.map(entry => entry.assetId) },
    }),
  );
  const photos = await device.list('document', {
    where: { assetId, serviceEntryId: draftId },
  });
  const source = receiptId ? await device.get('receipt', receiptId) : null;
  const property = await device.get('property', propertyId);
  const vendor =
    source &&
    (
      await device.list('partner', { where: { ownerId: property?.ownerId } })
    ).find(
      ({ name }) =>
        (plainCode(name) || name) ===
        (plainCode(source.vendor) || source.vendor),
    );
  const fields = saved ?? {
    propertyId,
    assetId,
    date: source?.date ?? today(device.now()),
    description: description ?? source?.notes ?? '',
    overruledCents: null,
    isWarrantyClaim: kind === 'claim',
    partnerId: vendor?.id ?? null,
    partIds: partId ? [partId] : [],
    taskIds: [],
  };
  return {
    id: draftId,
    saved,
    others,
    newPartnerId: newId(),
    photos,
    receipts,
    values: {
      ...fields,
      // With no cost of its own, an entry follows its receipts.
      costCents: typedCostOf(visit),
      overruledCents:
        visit.find(one => one.overruledCents !== null)?.overruledCents ?? null,
      photoIds: photos.map(one => one.id),
      receiptIds: (source ? [source] : receipts).map(one => one.id),
      otherUnits: saved ? unitsOf(saved, others) : [],
      newPartner: { name: '', phone: '' },
    },
  };
}
