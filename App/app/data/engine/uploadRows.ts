import type { Sql, SqlValue } from '../../db/connection';

import { IN_LIST } from './lists';
import type { Reason } from './queue';

/** A file in the device's file store. */
export interface KeptFile {
  key: string;
  name: string;
  mime: string;
  /** As it was picked. */
  size?: number;
}

export interface Upload {
  documentId: string;
  propertyId: string;
  files: KeptFile[];
  /** `staged` until its document is saved, then `queued` until that has a file on the server. */
  state: 'staged' | 'queued' | 'sent' | 'refused' | 'dropped';
  refusal: Reason | null;
}

const DOCUMENT_GONE: Reason = {
  reason: 'not_found',
  message:
    'Its document was deleted, or is no longer shared with you, before this file was sent.',
};

export const HAS_DOCUMENT =
  'EXISTS (SELECT 1 FROM records WHERE id = document_id)';
export const AWAITS_CREATION = `EXISTS (
  SELECT 1 FROM edits WHERE record_id = document_id AND data ->> 'action' = 'create')`;

export async function readUploads(
  sql: Sql,
  condition: string,
  params: SqlValue[] = [],
): Promise<Upload[]> {
  const rows = await sql<
    Omit<Upload, 'files' | 'refusal'> & {
      files: string;
      refusal: string | null;
    }
  >(
    `SELECT document_id AS documentId, property_id AS propertyId, files, state, refusal
     FROM uploads WHERE ${condition} ORDER BY kept_at`,
    params,
  );
  return rows.map(row => ({
    ...row,
    files: JSON.parse(row.files) as KeptFile[],
    refusal: row.refusal ? (JSON.parse(row.refusal) as Reason) : null,
  }));
}

/** Their files are deleted by the next sweep, outside the transaction. */
export async function dropUploads(
  sql: Sql,
  documentIds: string[],
): Promise<void> {
  await sql(
    `UPDATE uploads SET state = 'dropped' WHERE document_id ${IN_LIST}`,
    [JSON.stringify(documentIds)],
  );
}

/** Brings each upload's state in line with its document's. */
export async function settleUploads(sql: Sql): Promise<void> {
  // Its asset may have moved to another property.
  await sql(
    `UPDATE uploads SET property_id = records.property_id FROM records
     WHERE state IN ('queued', 'refused') AND records.id = document_id`,
  );
  await sql(
    `UPDATE uploads SET state = 'queued' WHERE state = 'staged' AND ${HAS_DOCUMENT}`,
  );
  await sql(
    `UPDATE uploads SET state = 'sent', refusal = NULL
     WHERE state IN ('queued', 'refused') AND EXISTS (
       SELECT 1 FROM records WHERE id = document_id AND data ->> 'fileKey' IS NOT NULL)`,
  );
  await sql(
    `UPDATE uploads SET state = 'refused', refusal = ?
     WHERE state = 'queued' AND NOT ${HAS_DOCUMENT} AND NOT ${AWAITS_CREATION}`,
    [JSON.stringify(DOCUMENT_GONE)],
  );
}

/** After a restore: queues each kept file whose document has no file on the server, or is in `unknownFeed`. */
export async function requeueLostFiles(
  sql: Sql,
  unknownFeed: string,
): Promise<void> {
  const LOST = `document_id IN (SELECT id FROM records WHERE feed = ? OR (type = 'document' AND data ->> 'fileKey' IS NULL))`;
  await sql(
    `UPDATE uploads SET state = 'queued', retry_at = 0 WHERE state = 'sent' AND ${LOST}`,
    [unknownFeed],
  );
  await sql(
    `INSERT OR IGNORE INTO uploads (document_id, property_id, files, state, kept_at)
     SELECT document_id, property_id, json_array(json(file)), 'queued', 0
     FROM downloads JOIN records ON id = document_id WHERE variant = 'original' AND ${LOST}`,
    [unknownFeed],
  );
}
