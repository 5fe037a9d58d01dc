import { compact } from 'es-toolkit';

import type { Endpoint, RequestOf } from '@home-equipment/data/api/endpoint';
import { linkFiles } from '@home-equipment/data/api/files';
import type {
  Document,
  FileVariant,
} from '@home-equipment/data/entities/document';
import {
  extensionOfMime,
  withoutExtension,
} from '@home-equipment/data/file-types';
import { Refusal } from '@home-equipment/data/refusal';

import { DownloadError, safeFileName } from '../../modules/fileStoreRules';
import { OfflineError } from '../api/client';

import type { Context } from './context';
import { listRecords } from './queries';
import { type KeptFile, readUploads } from './uploadRows';

export interface LocalFile extends KeptFile {
  /** An `Image` source. */
  uri: string;
  /** Stands in for a joined PDF that is not on this device: every photo that it is made of, this one first. */
  pages?: LocalFile[];
}

export type DocumentFile = Pick<Document, 'id'> &
  Partial<Pick<Document, 'fileKey' | 'mime' | 'title'>>;

interface LinkBatch {
  documentIds: string[];
  links: Promise<Record<string, string>>;
}

/** The server joins several photos into one PDF, which this device then lacks. */
const IS_SENT_WHOLE = "state = 'sent' AND json_array_length(files) = 1";
const GATHER_MS = 10;
const LINKS_PER_CALL = 200;
const PREVIEW_MIME = 'image/jpeg';

function rethrow(error: unknown): never {
  if (!(error instanceof DownloadError)) throw error;
  if (error.status === null) throw new OfflineError();
  throw new Refusal(error.status, 'download_failed', error.message);
}

export class Downloads {
  private readonly batches = new Map<FileVariant, LinkBatch>();
  private readonly fetching = new Map<string, Promise<LocalFile | null>>();

  constructor(private readonly context: Context) {}

  /** The document's file on this device, fetched first if need be. Null where there is none yet. */
  async open(
    document: DocumentFile,
    variant: FileVariant,
  ): Promise<LocalFile | null> {
    const stored = await this.stored(document.id, variant);
    if (stored) return stored;
    if (!document.fileKey) return this.standIn(document.id, variant);
    return this.fetchOnce(document, variant).catch(async (error: unknown) => {
      const standIn = await this.standIn(document.id, variant);
      if (!standIn) throw error;
      return standIn;
    });
  }

  /** Fetches every file of an asset's documents, with their previews. */
  async keepOffline(assetId: string): Promise<void> {
    const documents = await listRecords(this.context.database.sql, 'document', {
      where: { assetId, fileKey: { not: null } },
    });
    for (const document of documents) {
      const variants: FileVariant[] = document.mime?.startsWith('image/')
        ? ['thumbnail', 'display', 'original']
        : ['thumbnail', 'original'];
      for (const variant of variants) {
        if (!(await this.stored(document.id, variant)))
          await this.fetchOnce(document, variant);
      }
    }
  }

  async countOffline(
    assetId: string,
  ): Promise<{ kept: number; total: number }> {
    const [counts] = await this.context.database.sql<{
      kept: number;
      total: number;
    }>(
      `SELECT count(coalesce(file, files)) AS kept, count(*) AS total FROM records
       LEFT JOIN downloads ON downloads.document_id = id AND variant = 'original'
       LEFT JOIN uploads ON uploads.document_id = id AND ${IS_SENT_WHOLE}
       WHERE asset_id = ? AND type = 'document' AND data ->> 'fileKey' IS NOT NULL`,
      [assetId],
    );
    return counts ?? { kept: 0, total: 0 };
  }

  /** Saves what a GET endpoint produces, in place of the last such file, and returns its key for `shareFile`. */
  async save<Route extends Endpoint & { method: 'GET' }>(
    endpoint: Route,
    request: RequestOf<Route>,
    name: string,
    onProgress?: (fraction: number) => void,
  ): Promise<string> {
    const { api, fileStore, folder } = this.context;
    const key = `${folder}/exports/${safeFileName(name)}`;
    await fileStore.remove(`${folder}/exports`);
    await fileStore
      .download(key, api.urlOf(endpoint, request), {
        headers: api.headers,
        onProgress,
      })
      .catch(async (error: unknown) => {
        // A native download shows only the status; the same call through the client gives the reason.
        if (error instanceof DownloadError && error.status)
          await api.call(endpoint, request);
        rethrow(error);
      });
    return key;
  }

  private async locate(file?: KeptFile): Promise<LocalFile | null> {
    const uri = file && (await this.context.fileStore.uri(file.key));
    return uri ? { ...file, uri } : null;
  }

  private async stored(
    documentId: string,
    variant: FileVariant,
  ): Promise<LocalFile | null> {
    // A PDF that this device sent is the original, unless the server trimmed it. A photo is not: the server's copy has no GPS tags.
    const [row] = await this.context.database.sql<{ file: string }>(
      `SELECT file FROM downloads WHERE document_id = ?1 AND variant = ?2
       UNION ALL SELECT files -> 0 FROM uploads WHERE document_id = ?1 AND ?2 = 'original'
         AND ${IS_SENT_WHOLE} AND files -> 0 ->> 'mime' = 'application/pdf'
         AND coalesce(files -> 0 ->> 'size', 0) IN (0, (SELECT data ->> 'size' FROM records WHERE id = ?1))`,
      [documentId, variant],
    );
    return this.locate(row && JSON.parse(row.file));
  }

  /** The file that this device picked, or another size of it. Only a picture can stand in for a preview. */
  private async standIn(
    documentId: string,
    variant: FileVariant,
  ): Promise<LocalFile | null> {
    const { sql } = this.context.database;
    const [upload] = await readUploads(sql, 'document_id = ?', [documentId]);
    const picked = upload?.files ?? [];
    const own = await this.locate(picked[0]);
    if (variant === 'original') {
      if (!own || picked.length === 1) return own;
      const pages = await Promise.all(picked.map(file => this.locate(file)));
      return { ...own, pages: compact(pages) };
    }
    const sizes = ['display', 'original', 'thumbnail'] as const;
    const others = sizes.map(size => this.stored(documentId, size));
    const found = [own, ...(await Promise.all(others))];
    return found.find(file => file?.mime.startsWith('image/')) ?? null;
  }

  private fetchOnce(
    document: DocumentFile,
    variant: FileVariant,
  ): Promise<LocalFile | null> {
    const name = `${document.id}/${variant}`;
    const fetching =
      this.fetching.get(name) ??
      this.fetch(document, variant).finally(() => this.fetching.delete(name));
    this.fetching.set(name, fetching);
    return fetching;
  }

  private async fetch(
    document: DocumentFile,
    variant: FileVariant,
  ): Promise<LocalFile | null> {
    const { api, database, fileStore, folder } = this.context;
    const link = await this.linkTo(document.id, variant);
    if (!link) return null;
    const mime = (variant === 'original' && document.mime) || PREVIEW_MIME;
    const extension = extensionOfMime(mime) ?? 'bin';
    const title = withoutExtension(document.title || 'Document');
    const file: KeptFile = {
      key: `${folder}/${document.id}/${variant}.${extension}`,
      name: `${title}.${extension}`,
      mime,
    };
    await fileStore.download(file.key, api.serverUrl + link).catch(rethrow);
    await database.sql('INSERT OR REPLACE INTO downloads VALUES (?, ?, ?)', [
      document.id,
      variant,
      JSON.stringify(file),
    ]);
    if (variant === 'original') await this.context.changed(['files']);
    return this.locate(file);
  }

  /** A list's rows each ask for a link; one call serves them all. */
  private async linkTo(
    documentId: string,
    variant: FileVariant,
  ): Promise<string | undefined> {
    let batch = this.batches.get(variant);
    if (!batch || batch.documentIds.length === LINKS_PER_CALL) {
      const documentIds: string[] = [];
      const links = new Promise(wake => setTimeout(wake, GATHER_MS))
        .then(() => {
          this.batches.delete(variant);
          const body = { documentIds, variant };
          return this.context.api.call(linkFiles, { body });
        })
        .then(answer => answer.links);
      batch = { documentIds, links };
      this.batches.set(variant, batch);
    }
    batch.documentIds.push(documentId);
    return (await batch.links)[documentId];
  }
}
