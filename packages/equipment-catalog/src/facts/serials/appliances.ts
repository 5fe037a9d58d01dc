import type { SerialRuleFact } from '../shapes';

import { BOSCH, FRIGIDAIRE, GE, WHIRLPOOL } from './shared';

export const APPLIANCE_AND_POOL_RULES: SerialRuleFact[] = [
  {
    brands: WHIRLPOOL,
    kinds: ['appliance'],
    pattern: /^[A-Z]{1,2}(?<year>[A-Z\d])(?<week>\d{2})\d{5}$/,
    layout: 'After the plant letters come a code for the year, and the week.',
    from: 1990,
    yearCodes: 'XABCDEFGHJKLMPRSTUWY0123456789',

    source: 'whirlpoolSerials',
  },
  // No page confirms that the codes restarted in 2020. Without this row, a new unit would pass for a 1990s one.
  {
    brands: WHIRLPOOL,
    kinds: ['appliance'],
    pattern: /^[A-Z]{1,2}(?<year>[A-Z])(?<week>\d{2})\d{5}$/,
    layout:
      'After the plant letters come a letter for the year, and the week. The letters are thought to have restarted in 2020.',
    from: 2020,
    yearCodes: 'XABCDEFGH',
    source: 'general',
  },
  {
    brands: GE,
    kinds: ['appliance'],
    pattern: /^(?<month>[A-Z])(?<year>[A-Z])\d{6}[A-Z]?$/,
    layout:
      'The first letter is the month and the second the year. Year letters repeat every 12 years.',
    from: 1977,
    yearCodes: 'ADFGHLMRSTVZ',
    repeats: true,
    monthCodes: 'ADFGHLMRSTVZ',
    source: 'geSerials',
  },
  {
    brands: FRIGIDAIRE,
    kinds: ['appliance'],
    pattern: /^[A-Z\d][A-Z](?<year>\d)(?<week>\d{2})\d{5}$/,
    layout: 'After the plant code come the year’s last digit and the week.',
    from: 1990,
    source: 'serialDecoder',
  },
  {
    brands: ['LG'],
    kinds: ['appliance'],
    pattern: /^(?<year>\d)(?<month>\d{2})[A-Z]{2}[A-Z\d]{5,9}$/,
    layout: 'The year’s last digit, then the month.',
    from: 2000,
    source: 'serialDecoder',
  },
  {
    brands: BOSCH,
    kinds: ['appliance'],
    pattern: /^FD(?<year>\d{2})(?<month>\d{2})\d{0,6}$/,
    layout: 'After FD come the years since 1920 and the month.',
    from: 1980,
    yearOffset: 1920,
    source: 'boschFd',
  },
  {
    brands: BOSCH,
    kinds: ['appliance'],
    pattern: /^\d{2}(?<year>\d)(?<month>\d{2})\d{12,13}$/,
    layout: 'Digit 3 is the year’s last digit, and 4–5 are the month.',
    from: 2000,
    source: 'boschFactory',
  },
  {
    brands: ['Hayward'],
    kinds: ['pool'],
    pattern: /^21\d{2}(?<year>\d{2})(?<month>\d{2})\d{9}$/,
    layout: 'Digits 5–6 are the year and 7–8 the month.',
    from: 2010,
    until: 2015,
    source: 'haywardSerials',
  },
];
