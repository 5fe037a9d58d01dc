import type { TaskFact } from '../shapes';

export const POWER_TASKS: TaskFact[] = [
  {
    types: ['standby-generator'],
    key: 'change-oil',
    title: 'Change the oil and filter (or after 200 running hours)',
    howTo:
      'Warm the engine, then shut the generator down as its manual says, so that it cannot start. Drain the oil, fit a new filter with an oiled gasket, and refill to the dipstick’s mark. Check for leaks and set it back to Auto.',
    intervalDays: 730,
    slot: 'oil-filter',
    replacesPart: true,
    statedBy: 'Generac',
    source: 'generacManual',
  },
  {
    types: ['standby-generator'],
    key: 'check-oil',
    title: 'Check the oil level and fuel lines',
    howTo:
      'Set the generator to Off and let it cool. Wipe the dipstick, push it home and read it; top up without overfilling. Look over the fuel lines, then set it back to Auto.',
    intervalDays: 30,
    statedBy: 'Generac',
    source: 'generacManual',
  },
  {
    types: ['standby-generator'],
    key: 'check-battery',
    title: 'Check the battery’s terminals and charge',
    howTo:
      'Shut the generator down as its manual says. Look for corrosion, loose cables and a swollen case, and have the charge tested. Set it back to Auto.',
    intervalDays: 365,
    statedBy: 'Generac',
    source: 'generacManual',
  },
];
