import { and, eq, sql } from 'drizzle-orm';

import type { CatalogRow } from '@home-equipment/data/api/blueprint';
import type { ListedFit } from '@home-equipment/data/rules/blueprint';
import {
  brandKey,
  modelKey,
  modelStem,
} from '@home-equipment/equipment-catalog';

import type { Database } from '../../database/open';
import { asJson } from '../../database/sql';

import { catalogFits } from './tables';

/** A row that is already there stays as it is. */
export async function storeFits(
  db: Database,
  rows: CatalogRow[],
): Promise<void> {
  const records = rows.map(
    ({ brand, model, part, partNumber, maker, size, source }) => ({
      brand_key: brandKey(brand),
      model_stem: modelStem(model),
      model_key: modelKey(model),
      slot: part.toLowerCase().replace(/[\s_]+/g, '-'),
      part_number: partNumber,
      listed_model: model,
      maker: maker || brand,
      size,
      source,
    }),
  );
  await db.execute(sql`
    insert into catalog_fits
    select * from jsonb_populate_recordset(null::catalog_fits, ${asJson(records)})
    on conflict do nothing`);
}

export async function findLoadedFits(
  db: Database,
  { brand, model }: { brand: string; model: string },
): Promise<ListedFit[]> {
  if (!brandKey(brand) || !modelKey(model)) return [];
  const rows = await db
    .select()
    .from(catalogFits)
    .where(
      and(
        eq(catalogFits.brandKey, brandKey(brand)),
        eq(catalogFits.modelStem, modelStem(model)),
      ),
    )
    .orderBy(catalogFits.modelKey, catalogFits.slot, catalogFits.partNumber);
  return rows.map(row => ({
    slot: row.slot,
    maker: row.maker,
    partNumber: row.partNumber,
    size: row.size,
    fit: row.modelKey === modelKey(model) ? 'exact' : 'likely',
    listedModel: row.listedModel,
    replaces: [],
    source: { title: row.source },
  }));
}
