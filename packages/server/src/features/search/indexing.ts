import { eq, max } from 'drizzle-orm';

import type { Database } from '../../database/open';
import type { Services } from '../../services';
import { storedFiles } from '../files/tables';

import { isIndexed } from './pages';
import { filePages, indexedFiles, type PageText } from './tables';
import { wordsOfPage } from './words';

export interface FileToIndex {
  fileKey: string;
  pageCount: number;
}

/** A scanned page takes seconds, and a typeset one milliseconds. */
const CHUNK_PAGES = { scanned: 4, typeset: 16 };
/** After this long a file goes to the back of the queue, so that one long scan holds up no other. */
const TURN_MS = 20_000;

/** PostgreSQL stores neither a null character nor half a surrogate pair. */
function storable(text: string): string {
  return text.replaceAll('\0', ' ').replace(/\p{Cs}/gu, ' ');
}

/** False if the file has been deleted meanwhile. */
function savePages(
  db: Database,
  fileKey: string,
  pages: PageText[],
  areLast: boolean,
): Promise<boolean> {
  return db.transaction(async tx => {
    const [file] = await tx
      .select()
      .from(storedFiles)
      .where(eq(storedFiles.key, fileKey))
      .for('key share');
    if (!file) return false;
    const rows = pages.map(page => ({
      ...page,
      fileKey,
      text: storable(page.text),
      words: wordsOfPage(page.text),
      runs: page.runs.map(([text, ...box]): PageText['runs'][number] => [
        storable(text),
        ...box,
      ]),
    }));
    if (rows.length)
      await tx.insert(filePages).values(rows).onConflictDoNothing();
    if (areLast)
      await tx.insert(indexedFiles).values({ fileKey }).onConflictDoNothing();
    return true;
  });
}

/** Reads on from the last stored page for one turn, and says whether pages are left. */
export async function indexForATurn(
  { db, files, reader }: Services,
  { fileKey, pageCount }: FileToIndex,
): Promise<{ hasMore: boolean }> {
  if ((await isIndexed(db, fileKey)) || !(await files.has(fileKey)))
    return { hasMore: false };
  const [stored] = await db
    .select({ lastPage: max(filePages.page) })
    .from(filePages)
    .where(eq(filePages.fileKey, fileKey));

  const reading = files.withPath(fileKey, async path => {
    const endsAt = performance.now() + TURN_MS;
    let from = (stored?.lastPage ?? 0) + 1;
    let chunk = CHUNK_PAGES.scanned;
    while (performance.now() < endsAt) {
      const to = from + chunk - 1;
      const pages = await reader.run('readPages', { path, from, to });
      const areLast = to >= pageCount;
      const isKept = await savePages(db, fileKey, pages, areLast);
      if (areLast || !isKept) return { hasMore: false };
      from = to + 1;
      chunk = pages.some(page => page.scanned)
        ? CHUNK_PAGES.scanned
        : CHUNK_PAGES.typeset;
    }
    return { hasMore: true };
  });
  return reading.catch(async (error: unknown) => {
    // A file that was deleted meanwhile is no failure.
    if (await files.has(fileKey)) throw error;
    return { hasMore: false };
  });
}
