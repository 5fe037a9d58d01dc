// How the reading of a plate and the values in the form bear on each other.
import { isEqual } from 'es-toolkit';

import type { CalendarDate } from '@home-equipment/data/dates';
import { UNKNOWN } from '@home-equipment/data/entities/asset';
import type { HomeModule } from '@home-equipment/data/modules';
import {
  type NameplateReading,
  needsReview,
  type PlateSpot,
} from '@home-equipment/data/readings';
import { plainCode } from '@home-equipment/data/words';
import { findEquipmentType } from '@home-equipment/equipment-catalog';
import {
  impliedValue,
  isWorkedOut,
  type Unit,
  workOut,
} from '@home-equipment/equipment-catalog/work-out';

export type PlateField = PlateSpot['field'];

export const PLATE_LABELS: Record<PlateField, string> = {
  brand: 'Brand',
  model: 'Model',
  serial: 'Serial',
  mfgDate: 'Manufacture date',
  systemType: 'Type',
  capacity: 'Capacity',
};
const PLATE_FIELDS = Object.keys(PLATE_LABELS) as PlateField[];

/** The confidence of a value that the user has compared with the photo. */
export const CHECKED = 1;

export interface PlateReview {
  reading: NameplateReading;
  confirm(field: PlateField): void;
  /** Opens the photo, to point at the field. */
  point?(field: PlateField): void;
}

const follows = (unit: Unit, field: PlateField): boolean =>
  field !== 'model' && field !== 'serial' && isWorkedOut(unit, field);

/** What the plate itself says. A date or size that the reader took from a code is left to the form, where the code may be corrected. */
export function printedField(
  reading: NameplateReading,
  field: PlateField,
): NameplateReading['brand'] | undefined {
  const { mfgDate, capacity, model } = reading;
  if (field === 'mfgDate' && mfgDate.source !== 'printed') return undefined;
  if (field === 'capacity' && capacity.box && isEqual(capacity.box, model.box))
    return undefined;
  return reading[field].value ? reading[field] : undefined;
}

/** The values that still stand as they were read, in doubt. */
export function doubtsOf(unit: Unit, reading: NameplateReading): PlateField[] {
  return PLATE_FIELDS.filter(field => {
    const read = printedField(reading, field);
    return (
      read &&
      read.value === unit[field] &&
      needsReview(read) &&
      !follows(unit, field)
    );
  });
}

/** The values that the user gave, where the plate seems to say otherwise. */
export function differencesOf(
  unit: Unit,
  reading: NameplateReading,
): PlateField[] {
  return PLATE_FIELDS.filter(field => {
    const read = printedField(reading, field);
    return (
      read &&
      read.confidence !== CHECKED &&
      plainCode(read.value ?? '') !== plainCode(unit[field] ?? '')
    );
  });
}

/** Lays a reading over the fields that are empty, "Unknown" or worked out, and over those that are replaceable. */
export function withReading(
  known: Unit,
  reading: NameplateReading,
  today: CalendarDate,
  isReplaceable: (field: PlateField) => boolean = () => false,
): Unit {
  const taken = PLATE_FIELDS.filter(field => {
    const read = printedField(reading, field);
    if (!read) return false;
    if (follows(known, field)) return !needsReview(read) || field === 'mfgDate';
    return !known[field] || known[field] === UNKNOWN || isReplaceable(field);
  });
  const printed: Unit = Object.fromEntries(
    taken.map(field => [field, reading[field].value]),
  );
  if (printed.mfgDate) printed.mfgDateSource = 'printed';
  const unit = workOut({ ...known, ...printed }, [...taken, 'model'], today);

  const workedOut = { ...unit.workedOut };
  for (const field of ['brand', 'systemType'] as const) {
    // With no place on the photo, the reader may have it from the model.
    const isUnprinted = taken.includes(field) && !reading[field].box;
    if (
      isUnprinted &&
      unit[field] === impliedValue({ ...unit, workedOut }, field, today)
    )
      workedOut[field] = unit[field];
  }
  if (!unit.module && reading.module.value)
    workedOut.module = unit.module = reading.module.value;
  return { ...unit, workedOut };
}

/** The list or the checklist's row that the user came from. */
export interface Origin {
  module?: HomeModule;
  typeKey?: string;
}

/** Fills the type and the module from where the user came from, unless the unit has them. */
export function withOrigin(
  unit: Unit,
  { module, typeKey }: Origin,
  today: CalendarDate,
): Unit {
  const systemType = !unit.systemType && findEquipmentType(typeKey)?.name;
  const typed = systemType
    ? workOut({ ...unit, systemType }, ['systemType'], today)
    : unit;
  return { workedOut: {}, ...typed, module: typed.module ?? module };
}
