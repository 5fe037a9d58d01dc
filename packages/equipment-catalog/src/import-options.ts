import type { RowOptions } from '@home-equipment/data/csv/read-row';

import { findEquipmentType } from './equipment-types';
import { decodeSerial } from './serial-dates';

/** What the catalogue adds to an import of assets. */
export const CATALOG_IMPORT_OPTIONS: Pick<
  RowOptions,
  'moduleOfEquipment' | 'complete'
> = {
  moduleOfEquipment: text => findEquipmentType(text)?.module,
  complete(asset, today) {
    const named = findEquipmentType(asset.name);
    const type =
      asset.systemType || (named?.module === asset.module ? named.name : '');
    // A unit is made before it is installed, which can settle a year code that repeats.
    const [made, another] = asset.mfgDate
      ? []
      : decodeSerial({ ...asset, type, today: asset.installDate ?? today });
    return {
      ...asset,
      systemType: type,
      ...(made && !another && { mfgDate: made.date, mfgDateSource: 'serial' }),
    };
  },
};
