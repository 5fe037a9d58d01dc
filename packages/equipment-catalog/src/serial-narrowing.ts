import { sortBy } from 'es-toolkit';

import { describeModel } from './describe-model';
import { decodeSerial, type SerialDate } from './serial-dates';
import type { SerialQuery } from './serial-lines';

export interface SerialDatingQuery extends SerialQuery {
  model?: string | null;
  /** YYYY, YYYY-MM or YYYY-MM-DD. */
  installDate?: string | null;
  today: string;
}

export interface SerialDating {
  /** The dates to offer, likeliest first. */
  candidates: SerialDate[];
  /** The date, where the serial and the model's years leave only one. Otherwise the user picks. */
  settled?: SerialDate;
  /** Which years were ruled out, and why, in words for the owner. */
  note?: string;
}

/** A list gives the date of a model's latest certificate, and the model may have been sold for some years before. */
const EARLIER_THAN_LISTED = 6;

const isAfter = (date: string, limit: string) =>
  date.slice(0, limit.length) > limit;

/**
 * Dates a unit by its serial. Where the code repeats, years before the model existed are dropped. The install date
 * only orders the rest: it may be a guess, so it never settles the matter.
 */
export function dateBySerial(query: SerialDatingQuery): SerialDating {
  const { model, installDate, brand, type } = query;
  const coded = decodeSerial(query);
  const since = model ? describeModel({ brand, model, type }).since : undefined;
  const isTooEarly = ({ year }: SerialDate) =>
    since !== undefined && year < since - EARLIER_THAN_LISTED;
  const possible = coded.filter(date => !isTooEarly(date));
  // A serial that fits none of the model's years was misread, or the list is wrong.
  if (possible.length === 0) return { candidates: coded };

  const near = installDate ? Number(installDate.slice(0, 4)) : since;
  const isLate = ({ date }: SerialDate) =>
    Boolean(installDate && isAfter(date, installDate));
  const candidates = sortBy(possible, [
    date => Number(isLate(date)),
    ({ year }) => (near ? Math.abs(year - near) : 0),
  ]);
  const dropped = coded.filter(isTooEarly).map(({ year }) => year);
  const [first, ...others] = candidates;
  return {
    candidates,
    settled: others.length === 0 && !isLate(first!) ? first : undefined,
    note:
      dropped.length > 0
        ? `The serial also fits ${dropped.join(' and ')}, but this model came out around ${since}.`
        : undefined,
  };
}
