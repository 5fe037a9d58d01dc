import type { TaskFact } from '../shapes';

import { APPLIANCES_TASKS } from './appliances';
import { HVAC_TASKS } from './hvac';
import { OUTDOORS_TASKS } from './outdoors';
import { PLUMBING_TASKS } from './plumbing';
import { POOL_TASKS } from './pool';
import { POWER_TASKS } from './power';
import { SAFETY_TASKS } from './safety';

/** Of rows with one key, the first for the unit’s model or brand wins, else the first of all. */
export const TASK_FACTS: TaskFact[] = [
  ...APPLIANCES_TASKS,
  ...HVAC_TASKS,
  ...OUTDOORS_TASKS,
  ...PLUMBING_TASKS,
  ...POOL_TASKS,
  ...POWER_TASKS,
  ...SAFETY_TASKS,
];
