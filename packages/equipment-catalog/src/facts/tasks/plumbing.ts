import type { TaskFact } from '../shapes';

export const PLUMBING_TASKS: TaskFact[] = [
  {
    types: ['water-heater'],
    key: 'flush-tank',
    title: 'Flush the tank',
    howTo:
      'Turn off the power, or set the gas control to off. Run a hot tap until it is cool, and close the cold inlet. Drain through a hose until the water runs clear. Refill until a hot tap runs steadily before you turn the heat back on.',
    intervalDays: 365,
    statedBy: 'A. O. Smith',
    source: 'hotWaterMath',
  },
  {
    types: ['water-heater'],
    key: 'inspect-anode',
    title: 'Inspect the anode rod',
    howTo:
      'Turn off the heat and the cold inlet, run a hot tap to release the pressure, and drain a few gallons. Unscrew the rod from the top of the tank. Replace it if it is badly eaten away or its core wire shows.',
    intervalDays: 365,
    slot: 'anode',
    statedBy: 'A. O. Smith',
    source: 'hotWaterMath',
  },
  {
    types: ['water-heater'],
    key: 'test-relief-valve',
    title: 'Test the relief valve',
    howTo:
      'Check that its pipe ends at a drain or bucket, and stand clear: the water is hot. Lift the lever briefly and let it go. Call a plumber if no water flows, or if it keeps dripping.',
    intervalDays: 365,
    statedBy: 'A. O. Smith',
    source: 'hotWaterMath',
  },
  {
    types: ['tankless-water-heater'],
    key: 'descale',
    title: 'Flush out the scale',
    howTo:
      'Turn off the power and the gas, and close both water valves. Pump white vinegar through the service ports for about an hour, then rinse with fresh water. Clean the inlet filter before you turn it back on.',
    intervalDays: 365,
    statedBy: 'Rinnai',
    source: 'hotWaterMath',
  },
  {
    types: ['tankless-water-heater'],
    key: 'clean-inlet-filter',
    title: 'Clean the inlet filter',
    howTo:
      'Turn the heater off, close its water valves and let it cool. Unscrew the filter at the cold inlet, rinse it and refit it by hand.',
    intervalDays: 365,
    slot: 'inlet-filter',
    statedBy: 'Rinnai',
    source: 'hotWaterMath',
  },
];
