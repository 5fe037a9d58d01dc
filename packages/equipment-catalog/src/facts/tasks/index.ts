import type { TaskFact } from '../shapes';

import { APPLIANCES_TASKS } from './appliances';
import { HVAC_TASKS } from './hvac';
import { PLUMBING_TASKS } from './plumbing';
import { POOL_TASKS } from './pool';
import { POWER_TASKS } from './power';

/** Of rows with one key, the first for the unit’s model or brand wins, else the first of all. */
export const TASK_FACTS: TaskFact[] = [
  ...HVAC_TASKS,
  ...PLUMBING_TASKS,
  ...POWER_TASKS,
  ...POOL_TASKS,
  ...APPLIANCES_TASKS,
];
