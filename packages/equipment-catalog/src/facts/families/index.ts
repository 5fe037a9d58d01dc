import type { ModelFamilyFact } from '../shapes';

import { APPLIANCES_FAMILIES } from './appliances';
import { HVAC_FAMILIES } from './hvac';
import { OUTDOORS_FAMILIES } from './outdoors';
import { PLUMBING_FAMILIES } from './plumbing';

export const MODEL_FAMILY_FACTS: ModelFamilyFact[] = [
  ...HVAC_FAMILIES,
  ...PLUMBING_FAMILIES,
  ...APPLIANCES_FAMILIES,
  ...OUTDOORS_FAMILIES,
];
