import { addDays, type CalendarDate } from '@home-equipment/data/dates';
import { NUMBER_WORDS } from '@home-equipment/data/words';

import { listOf } from './words';

export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

/** "In March" lies ahead for what is due, and behind for what was done. */
export interface Periods {
  ahead: Period;
  behind: Period;
}

const MONTHS = listOf(
  'january february march april may june july august september october november december',
);
const SEASON_STARTS: Record<string, number> = {
  spring: 3,
  summer: 6,
  fall: 9,
  autumn: 9,
  winter: 12,
};
const DAYS_IN: Record<string, number> = {
  day: 1,
  week: 7,
  weekend: 7,
  month: 30.5,
  year: 365.25,
};
const COUNTS: Record<string, number> = {
  couple: 2,
  few: 3,
  ...Object.fromEntries(NUMBER_WORDS.map((word, at) => [word, at + 1])),
};
const SHIFTS: Record<string, number> = { last: -1, next: 1 };

const YEAR = '(?:19[5-9]|20[0-4])\\d';
const NAMED = [
  ...MONTHS,
  ...Object.keys(SEASON_STARTS),
  'jan|feb|apr|aug|sept?|oct|nov|dec',
].join('|');
const LEAD =
  '(?:(?<lead>in|during|for|from|since|before|by|over|within) )?(?:the )?(?:(?:end|rest) of (?:the )?)?';

export const PERIOD_WORDS = [
  ...MONTHS,
  ...Object.keys({ ...SEASON_STARTS, ...DAYS_IN, ...COUNTS }),
  ...listOf('today tomorrow yesterday soon recently lately during within'),
];

const FORMS = [
  `(?<which>last|past|next|coming) (?:a )?(?<count>\\d{1,3}|${Object.keys(COUNTS).join('|')}) (?:of )?(?<span>day|week|month|year)s?`,
  `(?:(?<which>this|last|past|next|coming)|(?<=of the )) ?(?<span>weekend|week|month|year)`,
  `(?:(?<which>this|last|next) )?(?<named>(?:(?<=(?:in|since|by|last|this) )may|(?!may)(?:${NAMED})))(?: (?:of )?(?<year>${YEAR}))?`,
  `(?<year>${YEAR})`,
  `(?<near>today|tomorrow|yesterday|soon|recently|lately|ytd|year to date)`,
].map(form => new RegExp(`\\b${LEAD}${form}\\b`));

/** `month` may run past either end of the year. */
function monthsFrom(year: number, month: number, count: number): Period {
  const dayOf = (index: number, day: number): string =>
    new Date(Date.UTC(year, index - 1, day)).toISOString().slice(0, 10);
  return { from: dayOf(month, 1), to: dayOf(month + count, 0) };
}

const either = (period: Period): Periods => ({ ahead: period, behind: period });

function periodsOf(
  {
    which = '',
    count,
    span,
    named,
    year,
    near,
  }: Record<string, string | undefined>,
  today: CalendarDate,
): Periods {
  const [thisYear, thisMonth] = today.split('-').map(Number) as [
    number,
    number,
  ];
  const around = (days: number): Periods => ({
    ahead: { from: today, to: addDays(today, days) },
    behind: { from: addDays(today, -days), to: today },
  });
  if (near?.startsWith('y') && near !== 'yesterday')
    return either(monthsFrom(thisYear, 1, 12));
  if (near)
    return around(
      { today: 0, tomorrow: 1, yesterday: 1, soon: 30 }[near] ?? 90,
    );
  if (named) {
    const start =
      SEASON_STARTS[named] ??
      MONTHS.findIndex(month => month.startsWith(named)) + 1;
    const inYear = (one: number): Period =>
      monthsFrom(one, start, named in SEASON_STARTS ? 3 : 1);
    if (year) return either(inYear(Number(year)));
    const all = [-2, -1, 0, 1].map(shift => inYear(thisYear + shift));
    return {
      ahead: all.find(one =>
        which === 'next' ? one.from > today : one.to >= today,
      ) as Period,
      behind: all
        .filter(one => (which === 'last' ? one.to < today : one.from <= today))
        .pop() as Period,
    };
  }
  if (!span) return either(monthsFrom(Number(year), 1, 12));
  const shift = SHIFTS[which] ?? 0;
  if (!count && which !== 'past') {
    if (span === 'year') return either(monthsFrom(thisYear + shift, 1, 12));
    if (span === 'month')
      return either(monthsFrom(thisYear, thisMonth + shift, 1));
  }
  const times = count ? (COUNTS[count] ?? Number(count)) : 1 + Math.abs(shift);
  return around(Math.floor(times * (DAYS_IN[span] as number)));
}

/** The first period that the words name, and the words with WHEN in its place. */
export function findPeriod(
  words: string[],
  today: CalendarDate,
): { words: string[]; periods?: Periods } {
  const text = words.join(' ');
  const match = FORMS.map(form => form.exec(text)).find(Boolean);
  if (!match?.groups) return { words };
  const { lead, count } = match.groups;
  // "In the last year" is twelve months, where "last year" is a calendar year.
  const isRolling = /\bthe (last|next)\b/.test(match[0]);
  const { ahead, behind } = periodsOf(
    { ...match.groups, count: count ?? (isRolling ? '1' : undefined) },
    today,
  );
  return {
    words: listOf(text.replace(match[0], ' WHEN ')),
    periods: {
      ahead:
        lead === 'before' || lead === 'by'
          ? {
              from: today,
              to:
                lead === 'before' && ahead.from > today ? ahead.from : ahead.to,
            }
          : ahead,
      behind: lead === 'since' ? { from: behind.from, to: today } : behind,
    },
  };
}

export const isWithin = (date: CalendarDate, period?: Period): boolean =>
  !period || (date >= period.from && date <= period.to);
