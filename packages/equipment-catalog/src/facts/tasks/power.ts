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
  {
    types: ['electrical-panel'],
    key: 'test-ground-fault',
    title: 'Test the ground-fault breakers and outlets',
    howTo:
      'Press Test on each breaker and outlet that has the button: the power should go off. Then reset it. Call an electrician for any that does not trip. Leave the panel’s inner cover on.',
    intervalDays: 30,
    source: 'monthlyChores',
  },
  {
    types: ['standby-generator'],
    key: 'replace-air-filter',
    title: 'Replace the air filter (or after 400 running hours)',
    howTo:
      'Shut the generator down as its manual says, and let it cool. Open the air box, wipe it out and fit the new filter. Set it back to Auto.',
    intervalDays: 1460,
    slot: 'engine-air-filter',
    replacesPart: true,
    statedBy: 'Generac',
    source: 'generacSchedule',
  },
  {
    types: ['standby-generator'],
    key: 'replace-spark-plugs',
    title: 'Replace the spark plugs (or after 400 running hours)',
    howTo:
      'Shut the generator down as its manual says, and let it cool. Set each new plug’s gap and tighten it to the manual’s figures. Ask a dealer whether the valves need adjusting too. Set it back to Auto.',
    intervalDays: 1460,
    slot: 'spark-plug',
    replacesPart: true,
    statedBy: 'Generac',
    source: 'generacSchedule',
  },
  {
    types: ['portable-generator'],
    key: 'test-run',
    title: 'Run it before the storm season',
    howTo:
      'Take it outdoors, far from doors and windows: its exhaust kills. Check the oil, start it on fresh fuel, and run a lamp or heater from it. Let it cool before you refuel or store it.',
    intervalDays: 365,
    months: [10],
    source: 'inspectorChores',
  },
  {
    types: ['solar-panel'],
    key: 'check-panels',
    title: 'Look the panels over',
    howTo:
      'From the ground, look for dirt, leaves, cracks, loose cables and new shade. If they are dirty, hose them early in the morning, as cold water can crack hot glass. Leave roof work to an installer.',
    intervalDays: 180,
    source: 'solarCare',
  },
  {
    types: ['solar-inverter'],
    key: 'clear-airflow',
    title: 'Clear the inverter’s cooling fins',
    howTo:
      'Without opening it, brush dust, leaves and nests from its fins and vents. Look for a fault on its display and for damaged cables. Leave any wiring to an electrician: the panels’ cables are live in daylight.',
    intervalDays: 182,
    source: 'inverterCare',
  },
];
