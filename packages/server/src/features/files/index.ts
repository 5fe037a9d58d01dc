import { lt, or, type SQL } from 'drizzle-orm';

import {
  downloadFile,
  linkFiles,
  uploadFile,
} from '@home-equipment/data/api/files';
import {
  type Document,
  fileNameOf,
} from '@home-equipment/data/entities/document';
import { hasPages } from '@home-equipment/data/file-types';
import { notFound, Refusal } from '@home-equipment/data/refusal';

import { isAnyId } from '../../database/sql';
import type { Api } from '../../http/api';
import { accounts, callerOf } from '../../http/caller';
import { sendDownload } from '../../http/downloads';
import { getReadable, isReadable, loadAccess } from '../../records/access';
import { findRows } from '../../records/queries';
import { changesTo } from '../../records/writer';
import type { Services } from '../../services';

import { storageAllowance } from './allowance';
import { readLink, signLink } from './links';
import { ensureVariant } from './previews';
import { declaredBytes, openReception } from './receive';
import { dropUploads, releaseFiles, sweepFiles } from './sweep';
import { uploads } from './tables';
import { acceptUpload, attachUploads } from './upload';

// A device keeps its copy until the document has a file, so it can send one again.
const KEEP_UNCLAIMED_MS = 24 * 60 * 60 * 1000;

export async function addFiles(api: Api, services: Services): Promise<void> {
  const { db, files, now } = services;

  services.writeHooks.push(async (changes, writer) => {
    const documents = changesTo('document', changes);
    await attachUploads(
      writer,
      documents
        .filter(({ before, after }) => after && !before)
        .map(({ id }) => id),
    );

    const goneIds = [...documents, ...changesTo('property', changes)]
      .filter(({ after }) => !after)
      .map(({ id }) => id);
    if (!goneIds.length) return;
    await releaseFiles(
      writer.tx,
      documents.flatMap(
        ({ before, after }) => (!after && before?.fileKey) || [],
      ),
    );
    await dropUploads(
      writer.tx,
      or(
        isAnyId(uploads.documentId, goneIds),
        isAnyId(uploads.propertyId, goneIds),
      ) as SQL,
    );
    writer.afterCommit.push(() => sweepFiles(services));
  });

  const requireStorage = storageAllowance(services.env);
  const { inFlight, receiveFiles } = openReception(services.env);
  api.route(uploadFile, ({ userId, query, request }) =>
    inFlight({ account: userId }, () =>
      acceptUpload(services, requireStorage, {
        ...query,
        userId,
        bytes: declaredBytes(request),
        receive: folder => receiveFiles(request, folder),
      }),
    ),
  );

  api.route(linkFiles, async ({ userId, body: { documentIds, variant } }) => {
    const access = await loadAccess(db, userId);
    const links: Record<string, string> = {};
    for (const row of await findRows(db, documentIds)) {
      if (row.type !== 'document' || !isReadable(access, row)) continue;
      const document = row.record as Document;
      if (!document.fileKey || (variant !== 'original' && !hasPages(document)))
        continue;
      links[row.id] = await signLink(services, {
        userId,
        documentId: row.id,
        variant,
      });
    }
    return { links };
  });

  api.route(downloadFile, async ({ query, request, reply }) => {
    const { userId, documentId, variant } = await readLink(
      services,
      query.signature,
    );
    accounts.set(request, userId);
    // Checked again, so that a link dies with the access that it was given for.
    const { record } = await getReadable(
      db,
      await loadAccess(db, userId),
      'document',
      documentId,
    );
    const { fileKey } = record;
    if (!fileKey || !record.mime) throw notFound();
    const { stream, size } = await ensureVariant(
      services,
      fileKey,
      variant,
      callerOf(reply),
    )
      .then(files.read)
      .catch(async (error: unknown) => {
        if (await files.has(fileKey)) throw error;
        throw new Refusal(
          404,
          'file_missing',
          'The server has lost this file. Upload it again.',
        );
      });
    const mime = variant === 'original' ? record.mime : 'image/jpeg';
    return sendDownload(reply, {
      name: fileNameOf({ ...record, mime }),
      mime,
      body: stream,
      size,
    });
  });

  await services.jobs.define(
    'sweep-files',
    { schedule: '27 * * * *' },
    async () => {
      await db.transaction(tx =>
        dropUploads(
          tx,
          lt(uploads.createdAt, new Date(now().getTime() - KEEP_UNCLAIMED_MS)),
        ),
      );
      await sweepFiles(services);
    },
  );
}
