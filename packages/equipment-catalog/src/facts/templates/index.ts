import type { PartSlotFact } from '../shapes';

import { APPLIANCES_TEMPLATES } from './appliances';
import { HVAC_TEMPLATES } from './hvac';
import { OUTDOORS_TEMPLATES } from './outdoors';
import { PLUMBING_TEMPLATES } from './plumbing';

/** By type id. Which parts a type has is general knowledge. */
export const TEMPLATE_FACTS: Record<string, PartSlotFact[]> = {
  ...HVAC_TEMPLATES,
  ...PLUMBING_TEMPLATES,
  ...APPLIANCES_TEMPLATES,
  ...OUTDOORS_TEMPLATES,
};
