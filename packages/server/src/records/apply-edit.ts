// The one write path for clients: authorise, validate, apply. Sync, the per-entity routes and imports all use it.
import {
  changeSchemaOf,
  clampStamp,
  type Edit,
  type Fields,
  mergeFields,
  newRecord,
} from '@home-equipment/data/edits';
import type { Property } from '@home-equipment/data/entities/property';
import { id as idSchema } from '@home-equipment/data/fields';
import {
  type AnyRecord,
  entityOf,
  idsIn,
  propertyIdOf,
  withoutIds,
} from '@home-equipment/data/records';
import { notFound, parseOrRefuse, Refusal } from '@home-equipment/data/refusal';
import {
  type Actor,
  writeRefusal,
} from '@home-equipment/data/rules/permissions';
import { featureRefusal } from '@home-equipment/data/rules/plans';

import { type Access, actorFor, actorInAccount, isReadable } from './access';
import type { RecordRow } from './queries';
import { displayName } from './users';
import type { RecordWriter } from './writer';

export type Change = Omit<Edit, 'id'>;

/** Loads all that these edits touch, in two queries. Call it before `applyEdit`. */
export async function loadForEdits(
  writer: RecordWriter,
  edits: Change[],
): Promise<void> {
  const referenced = edits.flatMap(({ type, fields }) =>
    Object.keys(entityOf(type).references).flatMap(name => idsIn(fields[name])),
  );
  await writer.load([
    ...edits.map(edit => edit.recordId),
    ...[...new Set(referenced)].flatMap(
      id => idSchema.safeParse(id).data ?? [],
    ),
  ]);
  await writer.load(
    edits.flatMap(edit => writer.row(edit.recordId)?.propertyId ?? []),
  );
}

/** Throws a `Refusal` before it changes anything, so one bad edit spoils no other. */
export async function applyEdit(
  writer: RecordWriter,
  access: Access,
  edit: Change,
): Promise<void> {
  const row = writer.row(edit.recordId);
  if (!row && edit.action === 'create') return create(writer, access, edit);

  const actor = row?.type === edit.type && actorFor(access, row);
  if (!row || !actor || (row.record && !isReadable(access, row)))
    throw notFound();
  // A delete wins, and the first create stands. The sender gets the row again, to replace its own.
  if (!row.record || edit.action === 'create') return writer.put(row);

  authorise(writer, actor, edit, row);
  if (edit.action === 'delete') return writer.remove(row.id);

  const { fixed } = entityOf(edit.type);
  const { record } = row;
  const moved = fixed.find(
    name => name in edit.fields && edit.fields[name] !== record[name],
  );
  if (moved)
    throw new Refusal(400, 'invalid', `${moved}: This cannot be changed`);
  const fields = parseOrRefuse(changeSchemaOf(edit.type), edit.fields);
  checkReferences(writer, access, row, fields);
  const stamp = clampStamp(edit.updatedAt, writer.now, record);
  writer.put({
    ...row,
    ...mergeFields({ record, stamps: row.stamps }, fields, stamp),
  });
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

  const row: RecordRow = {
    id: record.id,
    type,
    ownerId,
    propertyId,
    record,
    stamps: {},
  };
  checkReferences(writer, access, row, record);
  authorise(writer, actor, edit, row);
  if (type === 'property') await admitProperty(writer, record);
  if (type === 'serviceEntry')
    record.byName = displayName(writer.owner(access.userId));
  // So that later edits in this batch can refer to it.
  if (type === 'partner' && actor.role !== 'owner')
    access.sharedPartners.set(record.id, ownerId);
  writer.put(row);
}

function authorise(
  writer: RecordWriter,
  actor: Actor,
  { action, type }: Change,
  row: RecordRow,
): void {
  const refusal = writeRefusal(
    {
      actor,
      action,
      type,
      authorId: row.record?.byUserId,
      owner: writer.owner(row.ownerId),
      property: writer.get('property', row.propertyId),
    },
    writer.now,
  );
  if (refusal) throw refusal;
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
        (target.propertyId ?? from.propertyId) === from.propertyId;
      if (!isNear || (target.record && !isReadable(access, target)))
        throw notFound();
      if (target.record) continue;
      if (onDelete === 'delete')
        throw new Refusal(404, 'parent_deleted', `Its ${to} was deleted.`);
      fields[name] = withoutIds(fields[name], new Set([id]));
    }
  }
}

async function admitProperty(
  writer: RecordWriter,
  record: AnyRecord,
): Promise<void> {
  const property = record as Property;
  const owner = writer.owner(property.ownerId);
  const hasOther = await writer.hasProperty(owner.id);
  const refusal =
    hasOther && featureRefusal(owner, 'manyProperties', writer.now);
  if (refusal) throw refusal;
  property.isPrimary = !hasOther;
  property.companyId = owner.companyId;
}
