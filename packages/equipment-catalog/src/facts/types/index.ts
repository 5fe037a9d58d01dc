import type { EquipmentTypeFact } from '../shapes';

import { APPLIANCES_TYPES } from './appliances';
import { HVAC_TYPES } from './hvac';
import { OUTDOORS_TYPES } from './outdoors';
import { PLUMBING_TYPES } from './plumbing';
import { POOL_TYPES } from './pool';
import { POWER_TYPES } from './power';

export const TYPE_FACTS: EquipmentTypeFact[] = [
  ...HVAC_TYPES,
  ...PLUMBING_TYPES,
  ...POWER_TYPES,
  ...APPLIANCES_TYPES,
  ...POOL_TYPES,
  ...OUTDOORS_TYPES,
];
