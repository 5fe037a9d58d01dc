// Past imports, known by the id that each of their assets carries, so that any device can undo one.
import { propertyKey } from '@home-equipment/data/csv/match-property';
import { derivedId } from '@home-equipment/data/ids';

import { type Device, IN_LIST } from '@app/data';

export interface PastImport {
  id: string;
  count: number;
  createdAt: string;
}

const IMPORTS_SHOWN = 5;

export const newPropertyId = (importId: string, name: string): string =>
  derivedId(importId, `property ${propertyKey(name)}`);

/** The newest first. */
export function listImports(
  { sql }: Device,
  propertyIds: string[],
): Promise<PastImport[]> {
  return sql<PastImport>(
    `SELECT data ->> 'importId' AS id, count(*) AS count, min(data ->> 'createdAt') AS createdAt
     FROM records WHERE type = 'asset' AND property_id ${IN_LIST}
       AND data ->> 'importId' IS NOT NULL
     GROUP BY 1 ORDER BY 3 DESC LIMIT ${IMPORTS_SHOWN}`,
    [JSON.stringify(propertyIds)],
  );
}

export interface Undoing {
  assetIds: string[];
  /** Those that the import made, and that hold nothing else. */
  propertyIds: string[];
  /** What people have added to its assets since. */
  entries: number;
  documents: number;
}

export async function planUndo(
  device: Device,
  importId: string,
): Promise<Undoing> {
  const assets = await device.list('asset', { where: { importId } });
  const assetIds = assets.map(({ id }) => id);
  const propertyIds: string[] = [];
  for (const { id, name } of await device.list('property')) {
    if (id !== newPropertyId(importId, name)) continue;
    const others = await device.sql(
      `SELECT 1 FROM records WHERE type IN ('asset', 'receipt', 'document') AND property_id = ?
       AND data ->> 'importId' IS NOT ? LIMIT 1`,
      [id, importId],
    );
    if (!others.length) propertyIds.push(id);
  }
  const where = { assetId: assetIds };
  return {
    assetIds,
    propertyIds,
    entries: (await device.list('serviceEntry', { where })).length,
    documents: (await device.list('document', { where })).length,
  };
}
