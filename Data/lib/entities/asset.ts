import { z } from 'zod';

import {
  calendarDate,
  cents,
  id,
  orNull,
  partialDate,
  requiredText,
  text,
} from '../fields';
import { HOME_MODULES } from '../modules';

import { declareEntity, IN_PROPERTY } from './declare';

/** The brand or model of a thing that has none, such as a roof. Recall and part matching skip it. */
export const UNKNOWN = 'Unknown';

/** In the order in which they follow from one another. */
export const WORKED_OUT_FIELDS = [
  'brand',
  'systemType',
  'module',
  'capacity',
  'mfgDate',
] as const;

export const asset = declareEntity({
  plural: 'assets',
  fields: {
    propertyId: id,
    module: z.enum(HOME_MODULES, 'Choose a module'),
    name: text().default(''),
    brand: requiredText('Enter the brand'),
    model: requiredText('Enter the model'),
    serial: text().default(''),
    systemType: text().default(''),
    capacity: text().default(''),
    mfgDate: orNull(partialDate),
    /** Null where the date was typed or imported. */
    mfgDateSource: orNull(z.enum(['printed', 'serial'])),
    /** The values that were worked out from the model or the serial. A field follows them while it still holds its value here. */
    workedOut: orNull(z.partialRecord(z.enum(WORKED_OUT_FIELDS), text())),
    installDate: orNull(partialDate),
    /** A retired unit keeps its record, and has no reminders or recall warnings. */
    retiredOn: orNull(calendarDate),
    priceCents: orNull(cents),
    seller: text().default(''),
    /** The end of the warranty on parts. */
    warrantyEndDate: orNull(calendarDate),
    laborWarrantyEndDate: orNull(calendarDate),
    warrantyContact: text().default(''),
    warrantyDocumentId: orNull(id),
    /** The keys of the catalogue's tasks that are not to be offered again. */
    declinedTasks: z.array(text()).max(200).default([]),
    place: text().default(''),
    notes: text(10_000).default(''),
    nameplatePhotoId: orNull(id),
    partnerId: orNull(id),
    /** The unit that this one took over from. */
    replacesId: orNull(id),
    /** The scan that filled this asset in. An unused one makes it an AI asset, while a slot is free. */
    scanId: orNull(id),
    /** The batch that added this asset, by which it can be undone. */
    importId: orNull(id),
    /** Stands for its row in a spreadsheet, so that the row is known again after the asset is edited. */
    importKey: orNull(id),
  },
  serverFields: {
    aiAsset: z.boolean().default(false),
    /** The catalogue's type that `systemType` named when it was written. */
    typeKey: orNull(z.string()),
    /** The properties that it has been moved from. */
    formerPropertyIds: z.array(id).default([]),
  },
  references: {
    ...IN_PROPERTY,
    nameplatePhotoId: { to: 'document', onDelete: 'clear' },
    warrantyDocumentId: { to: 'document', onDelete: 'clear' },
    partnerId: { to: 'partner', onDelete: 'clear' },
    replacesId: { to: 'asset', onDelete: 'clear', onlyWith: 'retiredOn' },
  },
  fixed: ['propertyId'],
  usedOnce: ['scanId'],
});

export type Asset = z.infer<typeof asset.record>;

export function assetTitle(
  unit: Pick<Asset, 'name' | 'brand' | 'model' | 'systemType'>,
): string {
  const words = [unit.brand, unit.systemType || unit.model];
  return (
    unit.name ||
    words.filter(word => word !== UNKNOWN).join(' ') ||
    'Unnamed equipment'
  );
}
