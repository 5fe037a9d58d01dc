import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** The operator's parts catalogue. Its key also serves the lookup by brand and model stem. */
export const catalogFits = pgTable(
  'catalog_fits',
  {
    brandKey: text().notNull(),
    modelStem: text().notNull(),
    modelKey: text().notNull(),
    slot: text().notNull(),
    partNumber: text().notNull(),
    listedModel: text().notNull(),
    maker: text().notNull(),
    size: text().notNull(),
    source: text().notNull(),
  },
  ({ brandKey, modelStem, modelKey, slot, partNumber }) => [
    primaryKey({
      name: 'catalog_fits_key',
      columns: [brandKey, modelStem, modelKey, slot, partNumber],
    }),
  ],
);
