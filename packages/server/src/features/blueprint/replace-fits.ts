import { randomUUID } from 'node:crypto';
import { appendFile, open, rm } from 'node:fs/promises';
import path from 'node:path';

import type { CatalogRow } from '@home-equipment/data/api/blueprint';

import type { Services } from '../../services';

import { storeFits } from './loaded-fits';
import { catalogFits } from './tables';

/** Batches wait in the scratch folder, which a restart empties, so that one transaction swaps the whole catalogue. */
export async function replaceFits(
  { db, folder }: Services,
  rows: CatalogRow[],
  batchOf: { id: string; isLast: boolean } = { id: randomUUID(), isLast: true },
): Promise<void> {
  const waiting = path.join(folder.path, 'scratch', `fits-${batchOf.id}`);
  await appendFile(waiting, `${JSON.stringify(rows)}\n`);
  if (!batchOf.isLast) return;
  const file = await open(waiting);
  try {
    await db.transaction(async tx => {
      await tx.delete(catalogFits);
      for await (const batch of file.readLines())
        await storeFits(tx, JSON.parse(batch) as CatalogRow[]);
    });
  } finally {
    await file.close();
    await rm(waiting);
  }
}
