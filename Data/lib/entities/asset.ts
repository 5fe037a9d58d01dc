import { z } from 'zod';

import {
  calendarDate,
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
    installDate: orNull(calendarDate),
    warrantyEndDate: orNull(calendarDate),
    place: text().default(''),
    notes: text(10_000).default(''),
    nameplatePhotoId: orNull(id),
    partnerId: orNull(id),
    /** The scan that filled this asset in. An unused one makes it an AI asset, while a slot is free. */
    scanId: orNull(id),
  },
  serverFields: { aiAsset: z.boolean().default(false) },
  references: {
    ...IN_PROPERTY,
    nameplatePhotoId: { to: 'document', onDelete: 'clear' },
    partnerId: { to: 'partner', onDelete: 'clear' },
  },
  fixed: ['propertyId'],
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
