import path from 'node:path';

import { and, eq, isNotNull } from 'drizzle-orm';

import type { User } from '@home-equipment/data/entities/account';
import {
  type FileDetails,
  fileDetails,
} from '@home-equipment/data/entities/document';
import { notFound, Refusal } from '@home-equipment/data/refusal';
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
import { writeAsUser } from '../../records/write';
import type { RecordWriter } from '../../records/writer';
import type { Services } from '../../services';

import type { RequireStorage } from './allowance';
import { prepare } from './prepare';
import { dropUploads, releaseFiles } from './sweep';
import { storedFiles, uploads } from './tables';

export interface Upload {
  userId: string;
  propertyId: string;
  documentId: string;
  /** As its sender declares it; 0 where it does not. */
  bytes: number;
  /** Puts its files in a folder, and gives their paths. */
  receive(folder: string): Promise<string[]>;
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

/** Gives these documents the files that wait for them. One that has a file is given another only when that is lost. */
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
    if (document.fileKey) await releaseFiles(writer.tx, [document.fileKey]);
    writer.update('document', documentId, details);
    await dropUploads(writer.tx, eq(uploads.documentId, documentId));
  }
}

interface Admitted {
  owner: User;
  /** The file that the document has. Nothing more is stored, unless `isLost`. */
  earlier?: FileDetails;
  isLost: boolean;
}

/** An upload takes long, and meanwhile its sender may lose access or another may arrive, so each of its steps asks again. */
async function admit(
  { files, now }: Services,
  db: Database,
  access: Access,
  { propertyId, documentId }: Upload,
): Promise<Admitted> {
  const { property, actor, owner } = await getPropertyAccess(
    db,
    access,
    propertyId,
    now(),
  );
  const earlier = await findUploaded(db, access, documentId);
  const [document] = await findRows(db, [documentId]);
  if (((document ?? earlier)?.propertyId ?? propertyId) !== propertyId)
    throw notFound();
  const fileKey = earlier?.details.fileKey;
  if (fileKey && (await files.has(fileKey)))
    return { owner, earlier: earlier.details, isLost: false };

  const action = document ? 'update' : 'create';
  const authorId = document?.record?.byUserId;
  const refusal = writeRefusal(
    { actor, action, type: 'document', authorId, owner, property },
    now(),
  );
  if (refusal) throw refusal;
  return { owner, isLost: Boolean(fileKey) };
}

async function store(
  services: Services,
  requireStorage: RequireStorage,
  upload: Upload,
  {
    ownerId,
    file,
    details,
  }: { ownerId: string; file: string; details: FileDetails },
): Promise<FileDetails> {
  const { files, now } = services;
  const { userId, propertyId, documentId } = upload;
  const [fileKey, size] = [details.fileKey as string, details.size ?? 0];
  const isThisOne = eq(uploads.documentId, documentId);

  // The claim comes first, so that a crash leaves no file that nothing knows of.
  const first = await writeAsUser(services, userId, async ({ tx }, access) => {
    const { owner, earlier, isLost } = await admit(
      services,
      tx,
      access,
      upload,
    );
    if (earlier) return earlier;
    const isKnown = await tx.$count(storedFiles, eq(storedFiles.key, fileKey));
    if (!isKnown && !isLost) await requireStorage(tx, owner, size);
    await dropUploads(tx, isThisOne);
    await tx
      .insert(storedFiles)
      .values({ key: fileKey, ownerId, size })
      .onConflictDoUpdate({
        target: storedFiles.key,
        set: { released: false },
      });
    await tx
      .insert(uploads)
      .values({ documentId, propertyId, userId, fileKey, createdAt: now() });
    return undefined;
  });
  if (first) return first;

  const isThisClaim = and(
    isThisOne,
    eq(uploads.fileKey, fileKey),
    eq(uploads.userId, userId),
  );
  if (!(await files.has(fileKey))) await files.put(fileKey, file);
  return writeAsUser(services, userId, async (writer, access) => {
    const { earlier } = await admit(services, writer.tx, access, upload);
    if (earlier) return earlier;
    const claims = await writer.tx
      .update(uploads)
      .set({ details })
      .where(isThisClaim)
      .returning();
    if (!claims.length)
      throw new Refusal(
        409,
        'upload_replaced',
        'Another file is being uploaded for this document.',
      );
    await attachUploads(writer, [documentId]);
    return details;
  });
}

export async function acceptUpload(
  services: Services,
  requireStorage: RequireStorage,
  upload: Upload,
): Promise<FileDetails> {
  const { db, folder, now } = services;
  const { userId } = upload;
  const { owner, earlier, isLost } = await admit(
    services,
    db,
    await loadAccess(db, userId),
    upload,
  );
  if (earlier) return earlier;
  if (!isLost) await requireStorage(db, owner, upload.bytes);

  return folder.withScratch(async scratch => {
    const paths = await upload.receive(scratch);
    const file = path.join(scratch, 'prepared');
    // It goes on if its sender leaves, who then finds it done at the next try.
    const { sha256, ...facts } = await prepare(services, userId, paths, file);
    const details = fileDetails.parse({
      ...facts,
      fileKey: `${owner.id}/${sha256}`,
      uploadedAt: now().toISOString(),
    });
    return store(services, requireStorage, upload, {
      ownerId: owner.id,
      file,
      details,
    });
  });
}
