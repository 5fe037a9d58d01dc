import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  type Document,
  PREVIEW_EDGES,
} from '@home-equipment/data/entities/document';

import type { Services } from '../../services';
import { ensureVariant } from '../files/previews';

import type { Report } from './pdf';

const MOST_PAGES = 5;

async function pageOf(
  services: Services,
  fileKey: string,
  page: number,
): Promise<Buffer> {
  const { files, folder, reader } = services;
  if (page === 1) {
    const key = await ensureVariant(services, fileKey, 'display');
    return files.withPath(key, file => readFile(file));
  }
  return folder.withScratch(async scratch => {
    const outPath = path.join(scratch, 'page.jpg');
    await files.withPath(fileKey, original =>
      reader.run('renderPreview', {
        path: original,
        page,
        maxEdge: PREVIEW_EDGES.display,
        outPath,
      }),
    );
    return readFile(outPath);
  });
}

/** Draws a document's first pages, and says so where one is left out. */
export async function addPicture(
  report: Report,
  services: Services,
  document: Document | undefined,
  { caption, height }: { caption: string; height: number },
): Promise<void> {
  if (!document) return;
  if (!document.fileKey)
    return report.note(`${caption}: the file has not been uploaded yet.`);
  const pages = document.pageCount ?? 1;
  for (let page = 1; page <= Math.min(pages, MOST_PAGES); page += 1) {
    const bytes = await pageOf(services, document.fileKey, page).catch(
      () => null,
    );
    if (!bytes) return report.note(`${caption}: the file cannot be shown.`);
    report.image(bytes, {
      caption: pages > 1 ? `${caption} (page ${page} of ${pages})` : caption,
      height,
    });
  }
  if (pages > MOST_PAGES)
    report.note(`Pages after the first ${MOST_PAGES} are left out.`);
}
