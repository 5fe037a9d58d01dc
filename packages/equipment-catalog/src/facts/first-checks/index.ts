import { APPLIANCES_CHECKS } from './appliances';
import { HOUSE_CHECKS } from './house';
import { HVAC_CHECKS } from './hvac';
import { PLUMBING_CHECKS } from './plumbing';

export const CHECK_TABLES = [
  ...HVAC_CHECKS,
  ...PLUMBING_CHECKS,
  ...APPLIANCES_CHECKS,
  ...HOUSE_CHECKS,
];
