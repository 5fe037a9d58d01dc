import { pickBy } from 'es-toolkit';

import type { CalendarDate } from '@home-equipment/data/dates';
import {
  type Asset,
  WORKED_OUT_FIELDS,
} from '@home-equipment/data/entities/asset';

import { describeModel } from './describe-model';
import { findEquipmentType } from './equipment-types';
import { dateBySerial, type SerialDating } from './serial-narrowing';

export type WorkedOutField = (typeof WORKED_OUT_FIELDS)[number];

export type Unit = Partial<
  Pick<
    Asset,
    | WorkedOutField
    | 'model'
    | 'serial'
    | 'mfgDateSource'
    | 'installDate'
    | 'workedOut'
  >
>;

const IDENTITY = ['model', 'brand', 'systemType'];
const SOURCES: Record<WorkedOutField, string[]> = {
  brand: ['model'],
  systemType: ['model', 'brand'],
  module: IDENTITY,
  capacity: IDENTITY,
  mfgDate: [...IDENTITY, 'module', 'serial'],
};

export function datesOfSerial(unit: Unit, today: CalendarDate): SerialDating {
  const { brand, serial = '', systemType: type } = unit;
  return dateBySerial({ ...unit, brand, serial, type, today });
}

export function isWorkedOut(unit: Unit, field: WorkedOutField): boolean {
  return !!unit[field] && unit[field] === unit.workedOut?.[field];
}

/** What the unit's other fields say that this one is. */
export function impliedValue(
  unit: Unit,
  field: WorkedOutField,
  today: CalendarDate,
): string | undefined {
  if (field === 'mfgDate') return datesOfSerial(unit, today).settled?.date;
  if (field === 'module') return findEquipmentType(unit.systemType)?.module;
  // A value that came from the model is no evidence about the model.
  const given = (name: 'brand' | 'systemType'): string | undefined =>
    name === field || isWorkedOut(unit, name) ? undefined : unit[name];
  const known = describeModel({
    model: unit.model ?? '',
    brand: given('brand'),
    type: given('systemType'),
  });
  return field === 'systemType' ? known.type?.name : known[field];
}

/** For an asset that has no record of it, such as an imported one: a size, module or date that matches its source came from it. */
export function guessWorkedOut(
  unit: Unit,
  today: CalendarDate,
): NonNullable<Asset['workedOut']> {
  const { module, capacity, mfgDate, mfgDateSource } = unit;
  return pickBy(
    {
      module,
      capacity,
      ...(mfgDateSource === 'serial' && mfgDate && { mfgDate }),
    },
    (value, field) => !!value && value === impliedValue(unit, field, today),
  );
}

/**
 * The unit after its `changed` fields were set: empty fields are filled, and values that were worked out follow their
 * sources. Any other value stays. The module is undefined where nothing tells it.
 */
export function workOut(
  given: Unit,
  changed: string[],
  today: CalendarDate,
): Unit {
  const workedOut = pickBy(
    given.workedOut ?? {},
    (_, field) => isWorkedOut(given, field) && !changed.includes(field),
  );
  const unit = { ...given, workedOut };
  for (const field of WORKED_OUT_FIELDS) {
    const isOwn =
      changed.includes(field) || (unit[field] && !isWorkedOut(unit, field));
    if (isOwn || !SOURCES[field].some(name => changed.includes(name))) continue;
    const value = impliedValue(unit, field, today);
    if (value) workedOut[field] = value;
    else delete workedOut[field];
    if (field === 'mfgDate') {
      unit.mfgDate = value ?? null;
      unit.mfgDateSource = value ? 'serial' : null;
    } else if (field === 'module') unit.module = value as Unit['module'];
    else unit[field] = value ?? '';
  }
  return unit;
}
