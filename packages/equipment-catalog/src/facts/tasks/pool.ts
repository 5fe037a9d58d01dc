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
];
