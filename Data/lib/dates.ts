import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** `YYYY-MM-DD`. It names a day on the calendar, so it never passes through a time zone. */
export type CalendarDate = string;
/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`: as precise as is known. */
export type PartialDate = string;

const CALENDAR_FORMAT = 'YYYY-MM-DD';
const FORMAT_BY_LENGTH: Record<number, string> = {
  4: 'YYYY',
  7: 'MMM YYYY',
  10: 'MMM D, YYYY',
};

/** The day that it is on this device. */
export function today(now: Date = new Date()): CalendarDate {
  return dayjs(now).format(CALENDAR_FORMAT);
}

/** The day that it is in another place: for the server, which follows each owner's time zone. */
export function todayIn(timeZone: string, now: Date): CalendarDate {
  const parts = dayFormatIn(timeZone).formatToParts(now);
  return ['year', 'month', 'day']
    .map(type => parts.find(part => part.type === type)?.value)
    .join('-');
}

// Making a format costs far more than using one.
const dayFormats = new Map<string, Intl.DateTimeFormat>();

function dayFormatIn(timeZone: string): Intl.DateTimeFormat {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormats.set(timeZone, format);
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    dayFormatIn(name);
    return true;
  } catch {
    return false;
  }
}

function numbersOf(date: PartialDate): [number, number, number] {
  return [
    +date.slice(0, 4),
    +(date.slice(5, 7) || 1),
    +(date.slice(8, 10) || 1),
  ];
}

const padded = (number: number, length = 2): string =>
  String(number).padStart(length, '0');

/** The library's `add` and `format` are too slow for a fleet's due dates. */
export function addDays(date: PartialDate, days: number): CalendarDate {
  const [year, month, day] = numbersOf(date);
  const sum = new Date(Date.UTC(year, month - 1, day + days));
  return `${padded(sum.getUTCFullYear(), 4)}-${padded(sum.getUTCMonth() + 1)}-${padded(sum.getUTCDate())}`;
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** Whole months. The last day of a short month completes one. The library's `diff` is too slow for a fleet's ages. */
export function monthsBetween(from: PartialDate, to: CalendarDate): number {
  const [fromYear, fromMonth, fromDay] = numbersOf(from);
  const [year, month, day] = numbersOf(to);
  const months = (year - fromYear) * 12 + month - fromMonth;
  const isShort =
    day < fromDay && day < new Date(Date.UTC(year, month, 0)).getUTCDate();
  return isShort ? months - 1 : months;
}

export function formatDate(date: PartialDate): string {
  return dayjs.utc(date).format(FORMAT_BY_LENGTH[date.length]);
}
