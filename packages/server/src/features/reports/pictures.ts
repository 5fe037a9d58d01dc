import { copyFile } from 'node:fs/promises';

import {
  type Document,
  PREVIEW_EDGES,
} from '@home-equipment/data/entities/document';
import { hasPages } from '@home-equipment/data/file-types';
import { ReaderError } from '@home-equipment/label-reader';

import type { Report } from '../../printer';
import type { Services } from '../../services';
import { ensureVariant } from '../files/previews';

const MOST_PAGES = 5;
/** The file is at fault, and another try would end the same. */
const LASTING_FAULTS = [
  'unsupported',
  'corrupt',
  'encrypted',
  'too_large',
  'timeout',
];

async function drawPage(
  { caller, newPath }: Report,
  services: Services,
  fileKey: string,
  page: number,
): Promise<string> {
  const { files, reader } = services;
  const outPath = newPath();
  if (page === 1) {
    const key = await ensureVariant(services, fileKey, 'display', caller);
    await files.withPath(key, file => copyFile(file, outPath));
  } else {
    const maxEdge = PREVIEW_EDGES.display;
    await files.withPath(fileKey, path =>
      reader.run('renderPreview', { path, page, maxEdge, outPath }, caller),
    );
  }
  return outPath;
}

/** Draws a document's first pages, and says so where one is left out. A fault that may pass fails the whole report. */
export async function addPicture(
  report: Report,
  services: Services,
  document: Document | undefined,
  { caption, height }: { caption: string; height: number },
): Promise<void> {
  if (!document) return;
  const { fileKey } = document;
  if (!fileKey)
    return report.note(`${caption}: the file has not been uploaded yet.`);
  if (!hasPages(document))
    return report.note(`${caption}: the file cannot be shown.`);
  const pages = document.pageCount ?? 1;
  for (let page = 1; page <= Math.min(pages, MOST_PAGES); page += 1) {
    try {
      report.image(await drawPage(report, services, fileKey, page), {
        caption: pages > 1 ? `${caption} (page ${page} of ${pages})` : caption,
        height,
      });
    } catch (error) {
      if (!(await services.files.has(fileKey)))
        return report.note(`${caption}: the server has lost this file.`);
      if (error instanceof ReaderError && LASTING_FAULTS.includes(error.code))
        return report.note(`${caption}: the file cannot be shown.`);
      throw error;
    }
  }
  if (pages > MOST_PAGES)
    report.note(`Pages after the first ${MOST_PAGES} are left out.`);
}
