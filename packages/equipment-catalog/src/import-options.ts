import type { RowCatalog } from '@home-equipment/data/csv/read-row';

import { describeModel } from './describe-model';
import { findEquipmentType } from './equipment-types';
import { dateBySerial } from './serial-narrowing';

/** What the catalogue adds to an import of assets. */
export const CATALOG_IMPORT_OPTIONS: RowCatalog = {
  moduleOfEquipment: text => findEquipmentType(text)?.module,
  moduleOfModel: (brand, model) => describeModel({ brand, model }).module,
  complete(asset, today) {
    const { brand, model, module } = asset;
    const named = findEquipmentType(asset.name);
    const given =
      asset.systemType || (named?.module === module ? named.name : '');
    const known = describeModel({ brand, model, type: given });
    const fits = !known.module || known.module === module;
    const type = given || (fits && known.type?.name) || '';
    const made =
      !asset.mfgDate && dateBySerial({ ...asset, type, today }).settled;
    return {
      ...asset,
      systemType: type,
      capacity: asset.capacity || (fits && known.capacity) || '',
      ...(made && { mfgDate: made.date, mfgDateSource: 'serial' }),
    };
  },
};
