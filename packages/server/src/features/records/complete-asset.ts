import { isEqual, pickBy } from 'es-toolkit';

import type { CalendarDate } from '@home-equipment/data/dates';
import type { Fields } from '@home-equipment/data/edits';
import type { Asset } from '@home-equipment/data/entities/asset';
import { invalid } from '@home-equipment/data/refusal';
import {
  guessWorkedOut,
  type Unit,
  workOut,
} from '@home-equipment/equipment-catalog/work-out';

const PAST_DATES = ['mfgDate', 'installDate'];

/** Does for a caller of the API what the form does for a user: it fills in what the model and the serial tell. */
export function completeAsset(
  fields: Fields,
  before: Asset | undefined,
  today: CalendarDate,
): Fields {
  const stored: Fields = before ?? {};
  const isNew = (value: unknown, name: string): boolean =>
    value !== undefined && !isEqual(value, stored[name]);
  const changes = pickBy(fields, isNew);
  const future = PAST_DATES.find(name => String(changes[name] ?? '') > today);
  if (future)
    throw invalid([{ path: [future], message: 'This date is in the future' }]);

  const start: Unit = before
    ? {
        ...before,
        workedOut: before.workedOut ?? guessWorkedOut(before, today),
      }
    : {};
  const unit = workOut(
    // A date that the caller sets is no longer the serial's or the plate's, unless the caller says so.
    {
      ...start,
      ...('mfgDate' in changes && { mfgDateSource: null }),
      ...changes,
    },
    Object.keys(changes),
    today,
  );
  // A record of what was worked out is worth storing only once it holds something.
  if (!before?.workedOut && isEqual(unit.workedOut, start.workedOut ?? {}))
    delete unit.workedOut;
  // An asset cannot be without a brand, so a model that tells none leaves the old one.
  const brand = unit.brand || before?.brand || '';
  return { ...fields, ...pickBy({ ...unit, brand } as Fields, isNew) };
}
