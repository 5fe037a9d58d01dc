import type { Citation } from '../citation';

/** What it means, the template's part to look at, and what an owner can try first. */
export type Fault = [meaning: string, slot?: string | null, firstStep?: string];

export interface FaultTable {
  brands: string[];
  types: string[];
  source: Citation;
  /** Codes that mean the same are separated by commas. */
  codes: [codes: string, ...Fault][];
}

export const WHIRLPOOL = ['Whirlpool', 'Maytag', 'KitchenAid', 'Amana'];
export const LG_CODES: Citation = [
  'weak',
  'lgappliance.support',
  'https://www.lgappliance.support/error-codes/',
];

export const CHECK_GAS =
  'Check that the gas is turned on, then switch it off and on once.';
export const CLEAR_DRAIN =
  'Switch it off, clean the drain filter, and look for a kink or a clog in the drain hose.';
export const SHUT_DOOR =
  'Clear anything that is caught in the door, and shut it firmly.';
export const SHUT_OFF_WATER =
  'Shut off its water and its power, and do not run it until the cause is found.';

export const NOT_DRAINING: Fault = ['Not draining.', 'drain-pump', CLEAR_DRAIN];
export const NOT_FILLING: Fault = [
  'Not filling.',
  'inlet-valve',
  'Open its water supply fully, and check the hoses for kinks and the inlet screens for grit.',
];
export const OVERFILLED: Fault = ['Overfilled.', 'inlet-valve', SHUT_OFF_WATER];
export const LEAK: Fault = ['A leak was sensed.', null, SHUT_OFF_WATER];
export const POWER_CUT: Fault = [
  'The power failed during a cycle.',
  null,
  'Start the cycle again.',
];
export const CHILD_LOCK: Fault = [
  'The child lock is on. That is a setting, not a fault.',
  null,
  'Hold the child lock button for 3 seconds.',
];
export const STUCK_KEY: Fault = [
  'A key is stuck.',
  null,
  'Dry the panel, and press each key to free it.',
];
export const CONTROL: Fault = ['The control board has a fault.'];
export const NO_LINK: Fault = ['Two of its control boards have lost touch.'];
