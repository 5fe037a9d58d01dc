// After the server is restored from a backup, the device may hold the only copy of a record.
import type { Edit } from '@home-equipment/data/edits';
import { newId } from '@home-equipment/data/ids';
import {
  entityOf,
  propertyIdOf,
  RECORD_TYPES,
  type TypedRecord,
} from '@home-equipment/data/records';

import type { Sql } from '../../db/connection';

import { enqueue } from './queue';
import { postponeForwardLinks } from './references';
import { selectTyped } from './rows';

/** In place of a feed, until the fresh pull brings the record again. */
const UNCONFIRMED = '?';

export async function doubtAllRecords(sql: Sql): Promise<void> {
  await sql('UPDATE records SET feed = ?', [UNCONFIRMED]);
  await sql("UPDATE edits SET state = 'pending' WHERE state = 'accepted'");
}

function creationOf({ type, record }: TypedRecord): Edit {
  // A scan is usable once, and the restored server may never have seen it.
  const names = Object.keys(entityOf(type).fields).filter(
    name => name !== 'scanId',
  );
  return {
    id: newId(),
    type,
    recordId: record.id,
    action: 'create',
    fields: Object.fromEntries(names.map(name => [name, record[name]])),
    updatedAt: record.createdAt,
  };
}

/** Once the fresh pull is complete: queues, ahead of all else, each record that it did not bring. */
export async function resendUnconfirmed(
  sql: Sql,
  userId: string,
): Promise<void> {
  const unknown = await selectTyped(sql, 'feed = ?', [UNCONFIRMED]);
  const properties = await sql<{ id: string }>(
    "SELECT id FROM records WHERE type = 'property' AND (feed != ? OR data ->> 'ownerId' = ?)",
    [UNCONFIRMED, userId],
  );
  const usable = new Set(properties.map(property => property.id));
  const mine = unknown.filter(one => {
    const propertyId = propertyIdOf(one);
    if (entityOf(one.type).madeByServer) return false;
    return propertyId
      ? usable.has(propertyId)
      : [one.record.ownerId, one.record.byUserId].includes(userId);
  });
  const rank = ({ type, record }: TypedRecord): number =>
    record.isPrimary ? -1 : RECORD_TYPES.indexOf(type);
  mine.sort((one, other) => rank(one) - rank(other));
  await enqueue(sql, postponeForwardLinks(mine.map(creationOf)), 'front');

  const LOST = `document_id IN (SELECT id FROM records WHERE feed = ? OR (type = 'document' AND data ->> 'fileKey' IS NULL))`;
  await sql(
    `UPDATE uploads SET state = 'queued', retry_at = 0 WHERE state = 'sent' AND ${LOST}`,
    [UNCONFIRMED],
  );
  await sql(
    `INSERT OR IGNORE INTO uploads (document_id, property_id, files, state, kept_at)
     SELECT document_id, property_id, json_array(json(file)), 'queued', 0
     FROM downloads JOIN records ON id = document_id WHERE variant = 'original' AND ${LOST}`,
    [UNCONFIRMED],
  );
  await sql('DELETE FROM records WHERE feed = ?', [UNCONFIRMED]);
}
