import path from 'node:path';
import { Readable } from 'node:stream';

import { groupBy } from 'es-toolkit';

import { assetTitle } from '@home-equipment/data/entities/asset';
import {
  type Document,
  fileNameOf,
} from '@home-equipment/data/entities/document';
import { safeFileName } from '@home-equipment/data/words';

import type { FileStore } from '../../file-store/file-store';
import { streamZip } from '../../zip';

import type { Holdings } from './load';

const MISSING_NOTE = 'These files are not on the server:';

/** The manuals and warranty documents of the units in use, each under its path in the archive. */
function papersOf({
  assets,
  documents,
  receipts,
  shows,
}: Holdings): [string, Document][] {
  const documentsOf = groupBy(
    [...documents.values()],
    one => one.assetId ?? '',
  );
  const receiptFiles = new Set(receipts.map(one => one.documentId));
  const isPrivate = ({ id, kind }: Document): boolean =>
    !shows.receipts && (kind === 'receipt' || receiptFiles.has(id));
  const taken = new Set<string>();
  // Many disks take names that differ only in case for one.
  function unused(stem: string, extension = ''): string {
    for (let count = 1; ; count++) {
      const name = `${stem}${count > 1 ? ` (${count})` : ''}${extension}`;
      if (taken.has(name.toLowerCase())) continue;
      taken.add(name.toLowerCase());
      return name;
    }
  }

  return assets.flatMap(asset => {
    const manuals = (documentsOf[asset.id] ?? []).filter(
      one => one.kind === 'manual',
    );
    const papers = [
      ...new Set([...manuals, documents.get(asset.warrantyDocumentId)]),
    ]
      .filter(one => one !== undefined)
      .filter(one => !isPrivate(one));
    if (asset.retiredOn || !papers.length) return [];
    const title = safeFileName(
      `${assetTitle(asset)} ${asset.place}`.replaceAll('.', ' '),
    );
    const folder = unused(
      `Manuals/${[...title].slice(0, 60).join('').trim() || 'Asset'}`,
    );
    return papers.map((paper): [string, Document] => {
      const { name, ext } = path.parse(fileNameOf(paper));
      return [unused(`${folder}/${name}`, ext), paper];
    });
  });
}

export function zipPassport(
  files: FileStore,
  all: Holdings,
  pdf: Readable,
): Readable {
  return streamZip(async zip => {
    await zip.add('Home passport.pdf', pdf, false);
    const missing: string[] = [];
    for (const [name, { fileKey }] of papersOf(all)) {
      if (!fileKey || !(await zip.addStored(name, files, fileKey)))
        missing.push(name);
    }
    if (!missing.length) return;
    const note = [MISSING_NOTE, ...missing, ''].join('\n');
    await zip.add('missing-files.txt', Readable.from(note));
  });
}
