import { z } from 'zod';

import { calendarDate, cents, id, orNull, requiredText, text } from '../fields';

import { declareEntity, ON_ASSET } from './declare';

export const TAX_CATEGORIES = [
  'repairs',
  'supplies',
  'cleaning_maintenance',
  'utilities',
  'other',
] as const;
export type TaxCategory = (typeof TAX_CATEGORIES)[number];

export const TAX_CATEGORY_NAMES: Record<TaxCategory, string> = {
  repairs: 'Repairs',
  supplies: 'Supplies',
  cleaning_maintenance: 'Cleaning and maintenance',
  utilities: 'Utilities',
  other: 'Other',
};

export const receipt = declareEntity({
  plural: 'receipts',
  fields: {
    propertyId: id,
    assetId: orNull(id),
    documentId: orNull(id),
    serviceEntryId: orNull(id),
    vendor: requiredText('Enter the vendor'),
    date: calendarDate,
    /** Negative for a refund. */
    totalCents: cents,
    taxCategory: z.enum(TAX_CATEGORIES).default('other'),
    isImprovement: z.boolean().default(false),
    notes: text(2000).default(''),
  },
  serverFields: {
    /** The name of the asset that it was for, once that asset is deleted or has moved. */
    formerAssetName: orNull(z.string()),
    /** What it was linked to when its asset moved to another property, and is linked to again if that returns. */
    formerAssetId: orNull(id),
    formerEntryId: orNull(id),
    /** Who added it, as they were then called. */
    byName: orNull(z.string()),
    /** Saved while the owner's plan had the tax ledger. */
    inLedger: z.boolean().default(false),
  },
  references: {
    ...ON_ASSET,
    documentId: {
      to: 'document',
      onDelete: 'clear',
      holds: { kind: 'receipt' },
    },
    serviceEntryId: { to: 'serviceEntry', onDelete: 'clear' },
  },
  fixed: ['propertyId'],
});

export type Receipt = z.infer<typeof receipt.record>;
