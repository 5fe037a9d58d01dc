import { isEqual, pick } from 'es-toolkit';

import { changedFields } from '@home-equipment/data/edits';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import { derivedId, newId } from '@home-equipment/data/ids';
import { splitCost, totalOf } from '@home-equipment/data/rules/costs';

import type { Write } from '@app/data';
import { type Blueprint, storePart } from '@app/features/blueprint';

import type { EntryDraft, EntryValues } from './entryDraft';

const OF_THE_VISIT = [
  'propertyId',
  'date',
  'description',
  'partnerId',
  'isWarrantyClaim',
  'overruledCents',
] as const;

/** What each unit's entry costs, this unit's first. */
export function sharesOf(
  { costCents, otherUnits }: Pick<EntryValues, 'costCents' | 'otherUnits'>,
  attached: Receipt[],
): (number | null)[] {
  if (!otherUnits.length) return [costCents];
  const shares = [null, ...otherUnits.map(unit => unit.shareCents)];
  const total = costCents ?? (attached.length ? totalOf(attached) : null);
  return total === null ? shares.map(() => null) : splitCost(total, shares);
}

/** The entry of each unit, by its asset. */
function entryIdsOf(
  { id, others }: EntryDraft,
  { assetId, otherUnits }: EntryValues,
): Map<string | null, string> {
  return new Map([
    [assetId, id],
    ...otherUnits.map(unit => [unit.assetId, newId()] as const),
    ...others.map(entry => [entry.assetId, entry.id] as const),
  ]);
}

function entryWrites(
  { id: ownId, saved, others, values: opened }: EntryDraft,
  values: EntryValues,
  attached: Receipt[],
  entryIds: Map<string | null, string>,
): Write[] {
  const { otherUnits } = values;
  const shares = sharesOf(values, attached);
  const cost = ['costCents', 'otherUnits'] as const;
  const keepsShares =
    values.costCents !== null &&
    isEqual(pick(values, cost), pick(opened, cost));
  const visitId =
    saved?.visitId ?? (otherUnits.length ? derivedId(ownId, 'visit') : null);
  return [values, ...otherUnits].map(({ assetId }, index): Write => {
    const id = entryIds.get(assetId)!;
    const before = [saved, ...others].find(entry => entry?.id === id);
    const fields = {
      ...pick(values, OF_THE_VISIT),
      ...(id === ownId && pick(values, ['partIds', 'taskIds'])),
      assetId,
      visitId,
      costCents: before && keepsShares ? before.costCents : shares[index],
    };
    return before
      ? {
          action: 'update',
          type: 'serviceEntry',
          id,
          fields: changedFields('serviceEntry', before, fields),
        }
      : { action: 'create', type: 'serviceEntry', id, fields };
  });
}

function photoWrites(
  { id: serviceEntryId, photos }: EntryDraft,
  { propertyId, assetId, description, photoIds }: EntryValues,
): Write[] {
  const title = [...description].slice(0, 60).join('');
  return [
    ...photoIds
      .filter(id => !photos.some(photo => photo.id === id))
      .map((id): Write => ({
        action: 'create',
        type: 'document',
        id,
        fields: { propertyId, assetId, serviceEntryId, kind: 'photo', title },
      })),
    ...photos
      .filter(({ id }) => !photoIds.includes(id))
      .map(({ id }): Write => ({ action: 'delete', type: 'document', id })),
  ];
}

/** Only what changed here, so that a receipt attached on another device meanwhile stays. */
function receiptWrites(
  { id: ownId, receipts: attachedBefore }: EntryDraft,
  { assetId: ownAssetId, receiptIds }: EntryValues,
  receipts: Receipt[],
  entryIds: Map<string | null, string>,
): Write[] {
  return receipts.flatMap(({ id, assetId }): Write | [] => {
    const isChosen = receiptIds.includes(id);
    if (isChosen === attachedBefore.some(one => one.id === id)) return [];
    const fields = isChosen
      ? {
          assetId: assetId ?? ownAssetId,
          serviceEntryId: entryIds.get(assetId) ?? ownId,
        }
      : { serviceEntryId: null };
    return { action: 'update', type: 'receipt', id, fields };
  });
}

/** `receipts` and the blueprint are as they are now. */
export function writesToSave(
  draft: EntryDraft,
  values: EntryValues,
  {
    receipts,
    parts,
    ownerId,
  }: Pick<Blueprint, 'parts'> & { receipts: Receipt[]; ownerId?: string },
): Write[] {
  const entryIds = entryIdsOf(draft, values);
  const attached = receipts.filter(({ id }) => values.receiptIds.includes(id));
  const newPartner: Write = {
    action: 'create',
    type: 'partner',
    id: draft.newPartnerId,
    fields: { ...values.newPartner, ownerId },
  };
  return [
    ...(values.partnerId === draft.newPartnerId ? [newPartner] : []),
    ...parts.filter(({ id }) => values.partIds.includes(id)).flatMap(storePart),
    ...entryWrites(draft, values, attached, entryIds),
    ...photoWrites(draft, values),
    ...receiptWrites(draft, values, receipts, entryIds),
    ...draft.others
      .filter(
        entry =>
          !values.otherUnits.some(unit => unit.assetId === entry.assetId),
      )
      .map(({ id }): Write => ({ action: 'delete', type: 'serviceEntry', id })),
  ];
}

/** Entries that hold receipts go last, so that each receipt stays with its own unit. */
export function writesToDelete({ id, others, receipts }: EntryDraft): Write[] {
  const holds = (entryId: string): number =>
    Number(receipts.some(one => one.serviceEntryId === entryId));
  return [id, ...others.map(entry => entry.id)]
    .sort((a, b) => holds(a) - holds(b))
    .map(entryId => ({ action: 'delete', type: 'serviceEntry', id: entryId }));
}
