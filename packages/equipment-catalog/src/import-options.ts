import { memoize } from 'es-toolkit';

import type { RowCatalog } from '@home-equipment/data/csv/read-row';

import { describeModel } from './describe-model';
import { findEquipmentType } from './equipment-types';
import { dateBySerial } from './serial-narrowing';
import { guessWorkedOut } from './work-out';

// A list names the same few types and models again and again, and is previewed anew at each choice.
const typeOf = memoize((text: string) => findEquipmentType(text));
const describe = memoize(
  ([brand, model, type]: [string, string, string?]) =>
    describeModel({ brand, model, type: type && (typeOf(type) ?? type) }),
  { getCacheKey: JSON.stringify },
);

/** What the catalogue adds to an import of assets. */
export const CATALOG_IMPORT_OPTIONS: RowCatalog = {
  moduleOfEquipment: text => typeOf(text)?.module,
  moduleOfModel: (brand, model) => describe([brand, model]).module,
  complete(asset, today) {
    const { brand, model, module } = asset;
    const named = typeOf(asset.name);
    const given =
      asset.systemType || (named?.module === module ? named.name : '');
    const known = describe([brand, model, given]);
    const fits = !known.module || known.module === module;
    const type = given || (fits && known.type?.name) || '';
    const made =
      asset.serial &&
      !asset.mfgDate &&
      dateBySerial({ ...asset, type: typeOf(type), today }).settled;
    const unit: typeof asset = {
      ...asset,
      systemType: type,
      capacity: asset.capacity || (fits && known.capacity) || '',
      ...(made && { mfgDate: made.date, mfgDateSource: 'serial' }),
    };
    if (given || !type) return unit;
    // Nothing else tells that the type came from the model, and so should follow it.
    const workedOut = { ...guessWorkedOut(unit, today), systemType: type };
    return { ...unit, workedOut };
  },
};
