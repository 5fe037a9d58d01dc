import type { SerialRuleFact } from '../shapes';

import { APPLIANCE_AND_POOL_RULES } from './appliances';
import { HVAC_RULES } from './hvac';
import { WATER_HEATER_RULES } from './water-heaters';

export const SERIAL_RULE_FACTS: SerialRuleFact[] = [
  ...HVAC_RULES,
  ...WATER_HEATER_RULES,
  ...APPLIANCE_AND_POOL_RULES,
];
