import type { BrandFact } from '../shapes';

import { APPLIANCES_BRANDS } from './appliances';
import { HVAC_BRANDS } from './hvac';
import { OUTDOORS_BRANDS } from './outdoors';
import { PLUMBING_BRANDS } from './plumbing';
import { POOL_BRANDS } from './pool';
import { POWER_BRANDS } from './power';
import { SMALLER_BRANDS } from './smaller';

/** Names, owners and domains are general knowledge: no page was consulted for them. */
export const BRAND_FACTS: BrandFact[] = [
  ...HVAC_BRANDS,
  ...PLUMBING_BRANDS,
  ...POWER_BRANDS,
  ...APPLIANCES_BRANDS,
  ...POOL_BRANDS,
  ...OUTDOORS_BRANDS,
  ...SMALLER_BRANDS,
];
