import type { TaskFact } from '../shapes';

export const POOL_TASKS: TaskFact[] = [
  {
    types: ['salt-chlorinator'],
    key: 'inspect-cell',
    title: 'Inspect the salt cell',
    howTo:
      'Turn off the pump and the chlorinator. Undo the cell’s unions and look between its plates. Hose off any white scale; use acid only as the manual directs.',
    intervalDays: 90,
    statedBy: 'Hayward',
    source: 'haywardCell',
  },
  {
    types: ['pool-pump'],
    key: 'empty-basket',
    title: 'Empty the strainer basket',
    howTo:
      'Turn the pump off at its breaker and release the pressure. Take off the lid, empty and rinse the basket, and check the O-ring. Fill the pot with water before you restart it.',
    intervalDays: 7,
    slot: 'basket',
    source: 'poolCare',
  },
  {
    types: ['pool-filter'],
    key: 'clean-filter',
    title: 'Clean or backwash the filter',
    howTo:
      'Turn the pump off and open the air relief valve before you touch the clamp: a tank under pressure can kill. Hose the cartridges, or backwash sand or DE. Close it as its manual says, and note the clean pressure.',
    intervalDays: 90,
    slot: 'element',
    source: 'poolCare',
  },
  {
    types: ['hot-tub'],
    key: 'clean-filter',
    title: 'Clean the filter',
    howTo:
      'Turn the tub off and lift the filter out. Hose between its pleats, soak it in filter cleaner and rinse it well.',
    intervalDays: 28,
    slot: 'water-filter',
    source: 'spaCare',
  },
  {
    types: ['hot-tub'],
    key: 'change-water',
    title: 'Drain and refill',
    howTo:
      'Turn the tub off at its breaker. Drain it, wipe the shell and refill it through the filter well. Turn it on only when it is full, then balance the water.',
    intervalDays: 120,
    source: 'spaCare',
  },
  {
    types: ['hot-tub'],
    key: 'replace-water-filter',
    title: 'Replace the filter',
    howTo:
      'Turn the tub off. Lift or unscrew the old cartridge, clear the well of debris and seat the new one by hand.',
    intervalDays: 365,
    slot: 'water-filter',
    replacesPart: true,
    source: 'spaCare',
  },
  {
    types: ['pool-heater'],
    key: 'service',
    title: 'Have the heater serviced',
    howTo:
      'Clear leaves and plants from its vents and from above its flue. Have a technician clean the burners, remove any nests, and check the heat exchanger and the gas pressure before you first light it.',
    intervalDays: 365,
    source: 'poolHeaterCare',
  },
];
