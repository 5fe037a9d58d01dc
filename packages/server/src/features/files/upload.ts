import path from 'node:path';

import { and, eq, isNotNull } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import {
  type FileDetails,
  fileDetails,
} from '@home-equipment/data/entities/document';
import { notFound } from '@home-equipment/data/refusal';
import { writeRefusal } from '@home-equipment/data/rules/permissions';

import type { Database } from '../../database/open';
import { isAnyId } from '../../database/sql';
import {
  type Access,
  getPropertyAccess,
  isReadable,
  loadAccess,
} from '../../records/access';
import { findRows } from '../../records/queries';
import { writeForOwner } from '../../records/write';
import type { RecordWriter } from '../../records/writer';
import type { Services } from '../../services';

import { receiveFiles } from './receive';
import { dropUploads } from './sweep';
import { storedFiles, uploads } from './tables';

export interface UploadTarget {
  propertyId: string;
  documentId: string;
}

export interface UploadedFile {
  propertyId: string;
  details: FileDetails;
}

/** The file sent for a document id, whether or not the document exists yet. Null if none has arrived. */
export async function findUploaded(
  db: Database,
  access: Access,
  documentId: string,
): Promise<UploadedFile | null> {
  // In this order, because a file moves from the one table to the other.
  const [waiting] = await db
    .select()
    .from(uploads)
    .where(eq(uploads.documentId, documentId));
  const [row] = await findRows(db, [documentId]);
  if (row) {
    if (row.type !== 'document' || !isReadable(access, row)) throw notFound();
    const details = fileDetails.parse(row.record);
    return details.fileKey
      ? { propertyId: row.propertyId as string, details }
      : null;
  }
  if (waiting && waiting.userId !== access.userId) throw notFound();
  return waiting?.details
    ? { propertyId: waiting.propertyId, details: waiting.details }
    : null;
}

/** Gives these documents the files that wait for them. */
export async function attachUploads(
  writer: RecordWriter,
  documentIds: string[],
): Promise<void> {
  if (!documentIds.length) return;
  const waiting = await writer.tx
    .select()
    .from(uploads)
    .where(
      and(isAnyId(uploads.documentId, documentIds), isNotNull(uploads.details)),
    );
  await writer.load(waiting.map(upload => upload.documentId));
  for (const { documentId, propertyId, details } of waiting) {
    const document = writer.get('document', documentId);
    if (document?.propertyId !== propertyId || !details) continue;
    if (!document.fileKey) writer.update('document', documentId, details);
    await dropUploads(writer.tx, eq(uploads.documentId, documentId));
  }
}

/** Stores files from the scratch space for a document. It checks no permission. */
export function storeUpload(
  services: Services,
  {
    ownerId,
    userId,
    propertyId,
    documentId,
  }: UploadTarget & { ownerId: string; userId: string },
  paths: string[],
): Promise<FileDetails> {
  const { db, files, folder, reader, now } = services;
  return folder.withScratch(async scratch => {
    const outPath = path.join(scratch, 'prepared');
    const { sha256, ...facts } = await reader.run('prepareUpload', {
      paths,
      outPath,
    });
    const fileKey = `${ownerId}/${sha256}`;
    const details = fileDetails.parse({
      ...facts,
      fileKey,
      uploadedAt: now().toISOString(),
    });

    // The claim comes first, so that a crash leaves no file that nothing knows of.
    const isThisOne = eq(uploads.documentId, documentId);
    await db.transaction(async tx => {
      await dropUploads(tx, isThisOne);
      await tx
        .insert(storedFiles)
        .values({ key: fileKey, ownerId })
        .onConflictDoUpdate({
          target: storedFiles.key,
          set: { released: false },
        });
      await tx
        .insert(uploads)
        .values({ documentId, propertyId, userId, fileKey, createdAt: now() })
        .onConflictDoNothing();
    });
    if (!(await files.has(fileKey))) await files.put(fileKey, outPath);
    await writeForOwner(services, ownerId, async writer => {
      await writer.tx
        .update(uploads)
        .set({ details })
        .where(and(isThisOne, eq(uploads.fileKey, fileKey)));
      await attachUploads(writer, [documentId]);
    });
    return details;
  });
}

export async function acceptUpload(
  services: Services,
  userId: string,
  target: UploadTarget,
  request: FastifyRequest,
): Promise<FileDetails> {
  const { db, now } = services;
  const access = await loadAccess(db, userId);
  const { property, actor, owner } = await getPropertyAccess(
    db,
    access,
    target.propertyId,
    now(),
  );
  const earlier = await findUploaded(db, access, target.documentId);
  const [document] = await findRows(db, [target.documentId]);
  if (((document ?? earlier)?.propertyId ?? property.id) !== property.id)
    throw notFound();
  if (earlier) return earlier.details;

  const action = document ? 'update' : 'create';
  const authorId = document?.record?.byUserId;
  const refusal = writeRefusal(
    { actor, action, type: 'document', authorId, owner, property },
    now(),
  );
  if (refusal) throw refusal;
  return services.folder.withScratch(async scratch =>
    storeUpload(
      services,
      { ...target, ownerId: owner.id, userId },
      await receiveFiles(request, scratch),
    ),
  );
}
