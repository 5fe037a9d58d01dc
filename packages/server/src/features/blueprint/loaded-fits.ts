import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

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

interface Model {
  brand: string;
  model: string;
}

const familyOf = ({ brand, model }: Model): [string, string] => [
  brandKey(brand),
  modelStem(model),
];

/** Gives the fits of any of these models, from one query. */
export async function findLoadedFits(
  db: Database,
  models: Model[],
): Promise<(one: Model) => ListedFit[]> {
  const families = models.map(familyOf).filter(keys => keys.every(Boolean));
  const rows = await db
    .select()
    .from(catalogFits)
    .where(
      sql`(${catalogFits.brandKey}, ${catalogFits.modelStem}) in
        (select family->>0, family->>1 from jsonb_array_elements(${asJson(families)}) as family)`,
    )
    .orderBy(catalogFits.modelKey, catalogFits.slot, catalogFits.partNumber);
  const rowsOf = groupBy(rows, row => [row.brandKey, row.modelStem].join());
  return one =>
    (rowsOf[familyOf(one).join()] ?? []).map(row => ({
      slot: row.slot,
      maker: row.maker,
      partNumber: row.partNumber,
      size: row.size,
      fit: row.modelKey === modelKey(one.model) ? 'exact' : 'likely',
      listedModel: row.listedModel,
      replaces: [],
      source: { title: row.source },
    }));
}
