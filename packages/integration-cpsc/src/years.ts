export interface UnitDates {
  mfgDate?: string | null;
  installDate?: string | null;
  /** When it was recorded, and so was still in use. */
  createdAt?: string;
}

/** A notice can be widened for a while after its date, and a unit can wait in a warehouse. */
const MARGIN_YEARS = 1;
/** How far a notice that gives no years is taken to reach back, and a unit with no date to be old. */
const REACH_YEARS = 15;

const yearOf = (date: string): number => Number(date.slice(0, 4));

/** The first and last years that the passages name, up to the recall's own. */
export function yearsIn(
  passages: string[],
  recallDate: string,
): [number, number] | undefined {
  const years = (
    passages.join(' ').match(/(?<![\w$,-])(?:19[5-9]|20\d)\d(?![\w-])/g) ?? []
  )
    .map(Number)
    .filter(year => year <= yearOf(recallDate));
  return years.length ? [Math.min(...years), Math.max(...years)] : undefined;
}

/** Makers use a model's prefix for decades. An install date proves nothing, as a unit may be bought used. */
export function isMadeAfter(
  { mfgDate }: UnitDates,
  recallDate: string,
): boolean {
  return Boolean(
    mfgDate && yearOf(mfgDate) > yearOf(recallDate) + MARGIN_YEARS,
  );
}

export function yearsFit(
  { mfgDate, installDate, createdAt }: UnitDates,
  { date, years }: { date: string; years?: [number, number] },
): boolean {
  const [first, last] = years ?? [yearOf(date) - REACH_YEARS, yearOf(date)];
  const since = mfgDate ?? installDate;
  if (!since) return !createdAt || yearOf(createdAt) - last <= REACH_YEARS;
  return (
    yearOf(since) >= first - MARGIN_YEARS &&
    yearOf(since) <= last + MARGIN_YEARS
  );
}
