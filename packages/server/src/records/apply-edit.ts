// The one write path for clients: authorise, validate, apply. Sync, the per-entity routes and imports all use it.
import { todayIn } from '@home-equipment/data/dates';
import {
  changeSchemaOf,
  clampStamp,
  type Edit,
  type Fields,
  mergeFields,
  newRecord,
  refuseUnknownFields,
  unknownToServer,
  withoutFutureStamps,
} from '@home-equipment/data/edits';
import { effectsOf, writeWithEffects } from '@home-equipment/data/effects';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { WriteContext } from '@home-equipment/data/entities/effect-types';
import { id as idSchema } from '@home-equipment/data/fields';
import { linksOf } from '@home-equipment/data/links';
import {
  entityOf,
  idsIn,
  isRecordType,
  propertyIdOf,
  withoutIds,
} from '@home-equipment/data/records';
import { notFound, parseOrRefuse, Refusal } from '@home-equipment/data/refusal';
import {
  type Actor,
  writeRefusal,
} from '@home-equipment/data/rules/permissions';
import { recordLimitRefusal } from '@home-equipment/data/rules/record-limit';
import { CATALOG_FACTS } from '@home-equipment/equipment-catalog/record-facts';

import { type Access, actorFor, actorInAccount, isReadable } from './access';
import type { RecordRow } from './queries';
import type { RecordWriter } from './writer';

export type Change = Omit<Edit, 'id'>;

/** Loads all that these edits touch, in two queries. Call it before `applyEdit`. */
export async function loadForEdits(
  writer: RecordWriter,
  edits: Change[],
): Promise<void> {
  const referenced = edits
    .filter(edit => isRecordType(edit.type))
    .flatMap(({ type, fields }) => linksOf(type, fields).map(link => link.id));
  const targetIds = [...new Set(referenced)].flatMap(
    id => idSchema.safeParse(id).data ?? [],
  );
  await writer.load([...edits.map(edit => edit.recordId), ...targetIds]);
  await writer.load([
    ...edits.flatMap(edit => writer.row(edit.recordId)?.propertyId ?? []),
    ...targetIds.flatMap(id => idsIn(writer.row(id)?.record?.assetId)),
  ]);
}

/** Throws a `Refusal` before it changes anything, so one bad edit spoils no other. */
export async function applyEdit(
  writer: RecordWriter,
  access: Access,
  edit: Change,
): Promise<void> {
  const { type, action } = edit;
  if (!isRecordType(type)) throw unknownToServer('that kind of record');
  refuseUnknownFields(type, edit.fields);
  const row = writer.row(edit.recordId);
  if (!row && action === 'create') return create(writer, access, edit);

  const actor = row?.type === type && actorFor(access, row);
  if (!row || !actor || (row.record && !isReadable(access, row)))
    throw notFound();
  const { record } = row;
  const canReturn = effectsOf(type).canReturn?.(record ?? edit.fields);
  if (action === 'create' && !record && canReturn)
    return create(writer, access, edit);

  // A delete wins, and the first create stands. The sender gets the row again, to replace its own.
  const isRepeat = action === 'create' && !isUntouchedExtra(row);
  if (isRepeat && canReturn) writer.remade.add(row.id);
  // What a device made and took back offline was never the record that another device made.
  const isTakenBack = action === 'delete' && writer.remade.delete(row.id);
  if (!record || isRepeat || isTakenBack) return writer.put(row);

  authorise(writer, actor, action === 'delete' ? action : 'update', row);
  if (action === 'delete') return writer.remove(row.id);

  const moved = entityOf(type).fixed.find(
    name => name in edit.fields && edit.fields[name] !== record[name],
  );
  if (moved)
    throw new Refusal(400, 'invalid', `${moved}: This cannot be changed`);
  const fields = parseOrRefuse(changeSchemaOf(type), edit.fields);
  checkReferences(writer, access, row, fields);
  const current = withoutFutureStamps(
    { record, stamps: row.stamps },
    edit.updatedAt,
    writer.now,
  );
  const stamp = clampStamp(edit.updatedAt, writer.now, current.record);
  const merged = mergeFields(current, fields, stamp);
  await writeWithEffects(
    { type, record: merged.record },
    record,
    contextOf(writer, access, row, stamp),
    after => writer.put({ ...row, record: after, stamps: merged.stamps }),
  );
}

/** Made only as another write's effect. A device's own version of it may hold a user's changes. */
function isUntouchedExtra({ type, record, stamps }: RecordRow): boolean {
  return (
    record?.byUserId === null &&
    !Object.keys(stamps).length &&
    !entityOf(type).madeByServer
  );
}

function contextOf(
  writer: RecordWriter,
  { userId }: Access,
  { ownerId }: RecordRow,
  stamp: string,
): WriteContext {
  const author = writer.owner(userId);
  return {
    store: writer.storeOf(ownerId),
    catalog: CATALOG_FACTS,
    author,
    owner: writer.owner(ownerId),
    now: writer.now,
    day: todayIn(author.timeZone, new Date(stamp)),
  };
}

async function create(
  writer: RecordWriter,
  access: Access,
  edit: Change,
): Promise<void> {
  const { type } = edit;
  if (entityOf(type).madeByServer) {
    throw new Refusal(
      403,
      'made_by_server',
      `A ${type} is made through its own route.`,
    );
  }
  const record = newRecord(
    { ...edit, updatedAt: clampStamp(edit.updatedAt, writer.now) },
    access.userId,
  );
  const propertyId = propertyIdOf({ type, record });
  const parent = record.propertyId
    ? writer.row(record.propertyId as string)
    : undefined;
  const ownerId = (parent?.ownerId ?? record.ownerId) as string;
  const actor = parent
    ? actorFor(access, parent)
    : actorInAccount(access, ownerId);
  if (!actor) throw notFound();
  const deleted = writer.row(record.id);
  const unit = writer.get('asset', record.assetId as string | null);
  const homes = unit ? homesOf(unit) : [propertyId];
  if (deleted && !homes.includes(deleted.propertyId)) throw notFound();

  const row: RecordRow = {
    id: record.id,
    type,
    ownerId,
    propertyId,
    record,
    stamps: {},
  };
  checkReferences(writer, access, row, record);
  authorise(writer, actor, 'create', row);
  const context = contextOf(writer, access, row, record.createdAt);
  const refusal =
    recordLimitRefusal(context.owner, writer.recordCountOf(ownerId)) ??
    (await effectsOf(type).admit?.(context));
  if (refusal) throw refusal;
  // So that later edits in this batch can refer to it.
  if (!propertyId && actor.role !== 'owner')
    access.sharedPartners.set(record.id, ownerId);
  await writeWithEffects({ type, record }, null, context, after =>
    writer.put({ ...row, record: after }),
  );
}

function authorise(
  writer: RecordWriter,
  actor: Actor,
  action: Change['action'],
  row: RecordRow,
): void {
  const refusal = writeRefusal(
    {
      actor,
      action,
      type: row.type,
      authorId: row.record?.byUserId,
      owner: writer.owner(row.ownerId),
      property: writer.get('property', row.propertyId),
    },
    writer.now,
  );
  if (refusal) throw refusal;
}

function homesOf({ propertyId, formerPropertyIds }: Asset): (string | null)[] {
  return [propertyId, ...formerPropertyIds];
}

function assetIdOf(
  { id, type, record }: RecordRow,
  fields: Fields = {},
): unknown {
  if (type === 'asset') return id;
  return fields.assetId ?? record?.assetId ?? record?.formerAssetId;
}

/** A device may not have heard that an asset moved. Its edit is taken, and the asset's records are then gathered again. */
function isPartedByMove(
  writer: RecordWriter,
  from: RecordRow,
  fields: Fields,
  target: RecordRow,
): boolean {
  const unit = writer.get('asset', assetIdOf(target) as string | null);
  if (!unit || unit.id !== assetIdOf(from, fields)) return false;
  const homes = homesOf(unit);
  const isParted = [from, target].every(row => homes.includes(row.propertyId));
  if (isParted) writer.scattered.add(unit.id);
  return isParted;
}

/** A reference stays within its property, and to what the user can read. One to a deleted record is cleared. */
function checkReferences(
  writer: RecordWriter,
  access: Access,
  from: RecordRow,
  fields: Fields,
): void {
  for (const [name, { to, onDelete }] of Object.entries(
    entityOf(from.type).references,
  )) {
    for (const id of idsIn(fields[name])) {
      const target = writer.row(id);
      const isNear =
        target?.type === to &&
        target.ownerId === from.ownerId &&
        ((target.propertyId ?? from.propertyId) === from.propertyId ||
          isPartedByMove(writer, from, fields, target));
      if (!isNear || (target.record && !isReadable(access, target)))
        throw notFound();
      if (target.record) continue;
      if (onDelete === 'delete')
        throw new Refusal(404, 'parent_deleted', `Its ${to} was deleted.`);
      fields[name] = withoutIds(fields[name], new Set([id]));
    }
  }
}
