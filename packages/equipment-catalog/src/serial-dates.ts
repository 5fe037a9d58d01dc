import { plainCode } from '@home-equipment/data/words';

import { SERIAL_RULE_FACTS } from './facts/serials';
import type { SerialRuleFact } from './facts/shapes';
import { type Source, sourceOf } from './facts/sources';
import { factsForLine, type SerialQuery } from './serial-lines';

export interface SerialDate {
  year: number;
  /** 1–12. A week also gives the month in which it starts. */
  month?: number;
  week?: number;
  day?: number;
  /** YYYY, YYYY-MM or YYYY-MM-DD: as precise as the serial is. */
  date: string;
  /** How the serial was read, in words for the owner. */
  layout: string;
  source: Source;
}

type Codes = Partial<
  Record<'year' | 'yearEnd' | 'month' | 'week' | 'day', string>
>;

function yearsOf(
  rule: SerialRuleFact,
  { year = '', yearEnd = '' }: Codes,
  thisYear: number,
): number[] {
  const { from, until = thisYear, yearCodes, repeats, yearOffset = 0 } = rule;
  const code = year + yearEnd;
  const isCoded = (candidate: number): boolean => {
    if (!yearCodes)
      return (candidate - yearOffset) % 10 ** code.length === Number(code);
    const position = candidate - from;
    return yearCodes[repeats ? position % yearCodes.length : position] === code;
  };
  const years: number[] = [];
  for (let candidate = from; candidate <= until; candidate++) {
    if (isCoded(candidate)) years.push(candidate);
  }
  return years;
}

/** Undefined when the codes name no real week, month or day. */
function dateIn(
  year: number,
  rule: SerialRuleFact,
  codes: Codes,
): Pick<SerialDate, 'month' | 'week' | 'day'> | undefined {
  if (codes.week) {
    const week = Number(codes.week);
    if (week < 1 || week > 53) return undefined;
    return {
      month: new Date(Date.UTC(year, 0, week * 7 - 6)).getUTCMonth() + 1,
      week,
    };
  }
  if (!codes.month) return {};
  const month = rule.monthCodes
    ? rule.monthCodes.indexOf(codes.month) + 1
    : Number(codes.month);
  if (month < 1 || month > 12) return undefined;
  if (!codes.day) return { month };
  const day = Number(codes.day);
  return new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day
    ? { month, day }
    : undefined;
}

/**
 * The dates of manufacture that a serial can stand for, newest first. There are several where a code
 * repeats, and none where no rule is known. `today` is YYYY-MM-DD; later dates are left out.
 */
export function decodeSerial(
  query: SerialQuery & { today: string },
): SerialDate[] {
  const key = plainCode(query.serial);
  const byDate = new Map<string, SerialDate>();
  for (const rule of factsForLine(SERIAL_RULE_FACTS, query)) {
    const codes: Codes | undefined = rule.pattern.exec(key)?.groups;
    if (!codes) continue;
    for (const year of yearsOf(rule, codes, Number(query.today.slice(0, 4)))) {
      const within = dateIn(year, rule, codes);
      if (!within) continue;
      const date = [year, within.month, within.day]
        .filter(Boolean)
        .map(part => String(part).padStart(2, '0'))
        .join('-');
      if (date > query.today || byDate.has(date)) continue;
      byDate.set(date, {
        year,
        ...within,
        date,
        layout: rule.layout,
        source: sourceOf(rule.source),
      });
    }
  }
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? 1 : -1));
}
