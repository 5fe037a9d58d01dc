import { HVAC_FAULTS } from './hvac';
import { KITCHEN_FAULTS } from './kitchen';
import { LAUNDRY_FAULTS } from './laundry';
import { UTILITIES_FAULTS } from './utilities';

export const FAULT_TABLES = [
  ...LAUNDRY_FAULTS,
  ...KITCHEN_FAULTS,
  ...HVAC_FAULTS,
  ...UTILITIES_FAULTS,
];
