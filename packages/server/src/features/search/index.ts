import { searchDocuments } from '@home-equipment/data/api/search';
import { hasPages } from '@home-equipment/data/file-types';

import type { Api } from '../../http/api';
import type { Job } from '../../jobs';
import { getReadable, loadAccess } from '../../records/access';
import { changesTo } from '../../records/writer';
import type { Services } from '../../services';
import { ownerOfKey } from '../files/keys';

import { unindexedFiles } from './backlog';
import { type FileToIndex, indexForATurn } from './indexing';
import { countUnread, listSearched, searchPagesOf } from './pages';

export async function addSearch(api: Api, services: Services): Promise<void> {
  const { db } = services;

  const indexing: Job<FileToIndex> = await services.jobs.define<FileToIndex>(
    'index-file',
    {
      timeoutSeconds: 300,
      backlog: () => unindexedFiles(db),
      accountOf: ({ fileKey }) => ownerOfKey(fileKey),
    },
    async file => {
      const { hasMore } = await indexForATurn(services, file);
      if (hasMore) await indexing.enqueue(file);
    },
  );

  services.writeHooks.push(async (changes, writer) => {
    for (const { before, after } of changesTo('document', changes)) {
      if (
        !after?.fileKey ||
        after.fileKey === before?.fileKey ||
        !hasPages(after)
      )
        continue;
      await indexing.enqueue(
        { fileKey: after.fileKey, pageCount: after.pageCount ?? 1 },
        writer.tx,
      );
      writer.afterCommit.push(indexing.wake);
    }
  });

  api.route(searchDocuments, async ({ userId, query }) => {
    const access = await loadAccess(db, userId);
    await getReadable(db, access, 'property', query.propertyId);
    if (query.assetId) await getReadable(db, access, 'asset', query.assetId);
    const documents = await listSearched(db, access, query);
    const [matches, unread] = await Promise.all([
      searchPagesOf(db, documents, query.query),
      countUnread(db, documents),
    ]);
    return { matches, unread };
  });
}
