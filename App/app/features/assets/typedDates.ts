import { readDate } from '@home-equipment/data/csv/read-date';
import {
  type CalendarDate,
  formatDate,
  type PartialDate,
} from '@home-equipment/data/dates';
import { partialDate } from '@home-equipment/data/fields';

type Typed = string | null | undefined;

/** A date as a plate prints it, such as 03/2019 or Mar 2019. Anything else is left for validation. */
export function readTypedDate(text: string, today: CalendarDate): string {
  // Bare digits are a year or a slip, never a spreadsheet's day number.
  const date =
    /\D/.test(text.trim()) &&
    readDate(text, 'month-first', parseInt(today, 10));
  return date || text.trim();
}

export function typedDate(
  text: Typed,
  today: CalendarDate,
): PartialDate | null {
  return partialDate.safeParse(readTypedDate(text ?? '', today)).data ?? null;
}

/** How the text was understood, where that is not plain from the text. */
export function typedDateHint(
  text: Typed,
  today: CalendarDate,
): string | undefined {
  const date = typedDate(text, today);
  return date && date !== text?.trim() ? formatDate(date) : undefined;
}

/** Says so where the unit was installed before it was made. The dates are compared as far as both are known. */
export function dateConflict(
  dates: { mfgDate?: Typed; installDate?: Typed },
  today: CalendarDate,
): string | undefined {
  const made = typedDate(dates.mfgDate, today);
  const installed = typedDate(dates.installDate, today);
  if (!made || !installed || made.slice(0, installed.length) <= installed)
    return undefined;
  return `The install date, ${formatDate(installed)}, is before the manufacture date, ${formatDate(made)}.`;
}
