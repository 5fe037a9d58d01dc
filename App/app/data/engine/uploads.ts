import {
  MAX_PHOTOS_PER_DOCUMENT,
  uploadFile,
} from '@home-equipment/data/api/files';
import type { FileDetails } from '@home-equipment/data/entities/document';
import { newId } from '@home-equipment/data/ids';
import { LIMITS } from '@home-equipment/data/limits';
import { notFound, Refusal } from '@home-equipment/data/refusal';

import { DeviceError } from '../../modules/DeviceError';
import { safeFileName } from '../../modules/fileStoreRules';
import type { PickedFile } from '../../modules/pickedFile.types';
import { OfflineError } from '../api/client';

import { type Context, Watched } from './context';
import {
  AWAITS_CREATION,
  HAS_DOCUMENT,
  readUploads,
  type Upload,
} from './uploadRows';

const RETRY_MS = 30_000;
const ABANDONED_AFTER_MS = 24 * 60 * 60_000;
const MEGABYTE = 1024 * 1024;

function refuseOversized(picked: PickedFile[]): void {
  if (!picked.length || picked.length > MAX_PHOTOS_PER_DOCUMENT) {
    const message = `A document takes 1 to ${MAX_PHOTOS_PER_DOCUMENT} photos.`;
    throw new Refusal(400, 'invalid', message);
  }
  for (const { name, mime, size } of picked) {
    const isPhoto = mime.startsWith('image/');
    const limit = isPhoto ? LIMITS.photoBytes : LIMITS.documentBytes;
    if (size <= limit) continue;
    const message = `${name} is larger than ${limit / MEGABYTE} MB.`;
    throw new Refusal(413, 'too_large', message);
  }
}

/** Sending the same file again would fail in the same way. */
function isFinal(error: unknown): error is Refusal | DeviceError {
  if (error instanceof DeviceError) return true;
  return (
    error instanceof Refusal &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}

export class Uploads {
  /** From 0 to 1, by document id, while its files are being sent. */
  readonly progress = new Watched<Partial<Record<string, number>>>({});
  private readonly sending = new Map<string, Promise<FileDetails>>();

  constructor(
    private readonly context: Context,
    private readonly pushRecords: () => Promise<void>,
  ) {}

  /** Stores one document's files, and returns the id to create that document with. */
  async keep(propertyId: string, picked: PickedFile[]): Promise<string> {
    const { database, fileStore, folder, clock } = this.context;
    refuseOversized(picked);
    const documentId = newId();
    const files = picked.map(({ name, mime, size, uri }, page) => ({
      uri,
      kept: {
        key: `${folder}/${documentId}/${page}-${safeFileName(name)}`,
        name: safeFileName(name),
        mime,
        size,
      },
    }));
    // The row comes first, so that a sweep finds the files of a copy that was cut short.
    await database.sql(
      "INSERT INTO uploads (document_id, property_id, files, state, kept_at) VALUES (?, ?, ?, 'staged', ?)",
      [
        documentId,
        propertyId,
        JSON.stringify(files.map(one => one.kept)),
        clock(),
      ],
    );
    for (const file of files) await fileStore.keep(file.kept.key, file);
    return documentId;
  }

  /** Sends kept files at once, whether or not their document is saved: a scan needs that. */
  async sendNow(documentId: string): Promise<FileDetails> {
    const { sql } = this.context.database;
    const [upload] = await readUploads(sql, 'document_id = ?', [documentId]);
    if (!upload) throw notFound();
    const unsent = await sql('SELECT 1 FROM edits WHERE record_id = ?', [
      upload.propertyId,
    ]);
    if (unsent.length) await this.pushRecords();
    return this.send(upload);
  }

  /** Takes one photo out of several that the server refused to join, and sends the rest again. */
  async removePage(documentId: string, fileKey: string): Promise<void> {
    const { database, changed } = this.context;
    await database.sql(
      `UPDATE uploads SET state = 'queued', refusal = NULL, retry_at = 0,
         files = (SELECT json_group_array(json(value)) FROM json_each(files) WHERE value ->> 'key' != ?)
       WHERE document_id = ? AND state = 'refused' AND json_array_length(files) > 1`,
      [fileKey, documentId],
    );
    await changed(['queue']);
  }

  /** Sends what is due, and says whether anything arrived. */
  async sendQueued(): Promise<boolean> {
    const { database, clock, changed } = this.context;
    let arrived = false;
    for (;;) {
      const [upload] = await readUploads(
        database.sql,
        `state = 'queued' AND retry_at NOT BETWEEN ? AND ? AND ${HAS_DOCUMENT} AND NOT ${AWAITS_CREATION}`,
        // A wait that ends further off was set by a clock that has since been put back.
        [clock() + 1, clock() + 100 * RETRY_MS],
      );
      if (!upload) return arrived;
      const startedAt = clock();
      const failure = await this.send(upload).then(
        () => null,
        (error: unknown) => error,
      );
      arrived ||= !failure;
      const refusal = isFinal(failure)
        ? { reason: failure.reason, message: failure.message }
        : null;
      // A slow file waits longer, so that it cannot keep the others from their turn.
      const wait = Math.min(
        100 * RETRY_MS,
        RETRY_MS + 2 * (clock() - startedAt),
      );
      await database.sql(
        "UPDATE uploads SET state = ?, refusal = ?, retry_at = ? WHERE document_id = ? AND state = 'queued'",
        [
          refusal ? 'refused' : 'queued',
          refusal && JSON.stringify(refusal),
          clock() + wait,
          upload.documentId,
        ],
      );
      if (refusal) await changed(['queue']);
      if (failure instanceof OfflineError) throw failure;
    }
  }

  /** Ends every wait, as when the connection is back. */
  async hurry(): Promise<void> {
    await this.context.database.sql(
      "UPDATE uploads SET retry_at = 0 WHERE state = 'queued'",
    );
  }

  /** Deletes the files of documents that are gone or were never saved. Unsent files of saved ones stay. */
  async sweep(): Promise<void> {
    const { database, fileStore, folder, clock } = this.context;
    const unused = await database.sql<{ id: string }>(
      `SELECT document_id AS id FROM (
         SELECT document_id FROM uploads WHERE state IN ('sent', 'dropped') OR (state = 'staged' AND kept_at < ?)
         UNION SELECT document_id FROM downloads
         EXCEPT SELECT document_id FROM uploads WHERE state IN ('queued', 'refused'))
       WHERE NOT ${HAS_DOCUMENT}
         AND NOT EXISTS (SELECT 1 FROM shadowed WHERE shadowed.id = document_id)`,
      [clock() - ABANDONED_AFTER_MS],
    );
    for (const { id } of unused) {
      await fileStore.remove(`${folder}/${id}`);
      await database.transaction(async sql => {
        await sql('DELETE FROM uploads WHERE document_id = ?', [id]);
        await sql('DELETE FROM downloads WHERE document_id = ?', [id]);
      });
    }
  }

  private send(upload: Upload): Promise<FileDetails> {
    const { documentId } = upload;
    const sending =
      this.sending.get(documentId) ??
      this.post(upload).finally(() => {
        this.sending.delete(documentId);
        this.report(documentId, undefined);
      });
    this.sending.set(documentId, sending);
    return sending;
  }

  private async post({
    documentId,
    propertyId,
    files,
  }: Upload): Promise<FileDetails> {
    const { api, fileStore } = this.context;
    const form = new FormData();
    for (const file of files)
      await fileStore.appendTo(form, 'file', file.key, file);
    this.report(documentId, 0);
    return api.call(
      uploadFile,
      { query: { propertyId, documentId } },
      { form, onProgress: fraction => this.report(documentId, fraction) },
    );
  }

  private report(documentId: string, fraction: number | undefined): void {
    if (fraction !== undefined && fraction > 0 && !this.sending.has(documentId))
      return;
    this.progress.set({ ...this.progress.get(), [documentId]: fraction });
  }
}
