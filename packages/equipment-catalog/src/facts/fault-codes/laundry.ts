import {
  CHILD_LOCK,
  CONTROL,
  type Fault,
  type FaultTable,
  LEAK,
  LG_CODES,
  NO_LINK,
  NOT_DRAINING,
  NOT_FILLING,
  OVERFILLED,
  POWER_CUT,
  SHUT_DOOR,
  STUCK_KEY,
  WHIRLPOOL,
} from './shared';

const CLEAR_VENT =
  'Stop drying until the lint screen and the whole duct to outside are clean.';
const BLOCKED_VENT: Fault = ['The exhaust duct is blocked.', null, CLEAR_VENT];
const DRYER_DOOR: Fault = [
  'The door is open, or its switch has a fault.',
  null,
  SHUT_DOOR,
];
const DRYER_SENSOR: Fault = ['A temperature sensor has a fault.'];
const HALF_POWER: Fault = [
  'The supply’s voltage is wrong.',
  null,
  'Switch its breaker off and on. Call an electrician if the code returns.',
];
const DOOR_OPEN: Fault = [
  'The door is not shut or locked.',
  'door-lock',
  SHUT_DOOR,
];
const UNBALANCED: Fault = [
  'The load is unbalanced.',
  null,
  'Spread the load out, and check that the washer is level.',
];
const SUDS: Fault = [
  'Too many suds.',
  null,
  'Let them clear, and use less detergent, of the HE kind.',
];

export const LAUNDRY_FAULTS: FaultTable[] = [
  {
    brands: ['LG'],
    types: ['washer'],
    source: [
      'trade',
      'Barton Appliance Repair',
      'https://bartonappliancerepair.com/lg-samsung-washing-machine-error-codes/',
    ],
    codes: [
      ['OE', ...NOT_DRAINING],
      ['IE', ...NOT_FILLING],
      ['UE', ...UNBALANCED],
      ['dE', ...DOOR_OPEN],
      ['dE1', ...DOOR_OPEN],
      ['SUdS', ...SUDS],
      ['LE', 'The motor has a fault.'],
      ['CE', 'The motor has a fault.'],
    ],
  },
  {
    brands: ['Samsung'],
    types: ['washer'],
    source: [
      'trade',
      'Barton Appliance Repair',
      'https://bartonappliancerepair.com/lg-samsung-washing-machine-error-codes/',
    ],
    codes: [
      ['5C', ...NOT_DRAINING],
      ['5E', ...NOT_DRAINING],
      ['4C', ...NOT_FILLING],
      ['4E', ...NOT_FILLING],
      ['UE', ...UNBALANCED],
      ['Ub', ...UNBALANCED],
      ['dC', ...DOOR_OPEN],
      ['dE', ...DOOR_OPEN],
      ['Sud', ...SUDS],
      ['LC', ...LEAK],
      ['LC1', ...LEAK],
      ['3C', 'The motor has a fault.'],
      ['3E', 'The motor has a fault.'],
      ['OC', ...OVERFILLED],
      ['OE', ...OVERFILLED],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['washer'],
    source: ['maker', 'Maytag technical manual W11663204'],
    codes: [
      ['F0E2', ...SUDS],
      ['F0E4', 'The rinse water is too hot.'],
      ['F0E5', ...UNBALANCED],
      ['F1E1', 'The main control has a fault.'],
      ['F1E2', 'The motor control has a fault.'],
      ['F2E1', 'A key is stuck.'],
      ['F2E3', 'The control and the panel do not match.'],
      ['F3E1', 'The pressure sensor has a fault.'],
      ['F3E2', 'The inlet temperature reading has a fault.'],
      ['F5E1', 'The lid switch has a fault.'],
      ['F5E2', 'The lid will not lock.', 'door-lock'],
      ['F5E3', 'The lid will not unlock.', 'door-lock'],
      ['F5E4', 'The lid was not opened between cycles.'],
      ['F7E1', 'The basket speed sensor has a fault.'],
      ['F7E5', 'The shifter has a fault.'],
      ['F7E6', 'The motor has a fault.'],
    ],
  },
  {
    brands: ['LG'],
    types: ['washer'],
    source: [
      'trade',
      'Guifix',
      'https://guifix.com/blog/lg-washer-error-codes',
    ],
    codes: [
      ['dE2, dL', ...DOOR_OPEN],
      ['FE', ...OVERFILLED],
      ['PE', 'The water level sensor has a fault.'],
      ['tE', 'The temperature sensor has a fault.'],
      ['AE, E1', ...LEAK],
      ['Sud', ...SUDS],
      ['PF', ...POWER_CUT],
      [
        'FF',
        'Water in the washer has frozen.',
        null,
        'Let it thaw before you run it.',
      ],
      ['CL', ...CHILD_LOCK],
      ['EE', ...CONTROL],
      ['vS', 'The vibration sensor has a fault.'],
    ],
  },
  {
    brands: ['LG'],
    types: ['washer'],
    source: LG_CODES,
    codes: [
      ['tCL', 'A reminder, not a fault.', null, 'Run the Tub Clean cycle.'],
      ['E6', 'The clutch of a top loader has a fault.'],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['washer'],
    source: [
      'trade',
      'ApplianceIQ',
      'https://www.appliance-iq.com/blog/whirlpool-washer-error-codes.html',
    ],
    codes: [
      ['F9E1, LD', ...NOT_DRAINING],
      ['F8E1', ...NOT_FILLING],
      ['F8E3', ...OVERFILLED],
      ['Sd', ...SUDS],
      ['UL', ...UNBALANCED],
    ],
  },
  {
    brands: ['LG'],
    types: ['dryer'],
    source: ['trade', 'Guifix', 'https://guifix.com/blog/lg-dryer-error-codes'],
    codes: [
      ['d80, d90, d95', ...BLOCKED_VENT],
      ['dE, dE4', ...DRYER_DOOR],
      ['tE1, tE2', ...DRYER_SENSOR],
      ['PS', ...HALF_POWER],
      ['PF', ...POWER_CUT],
      ['CL', ...CHILD_LOCK],
      ['EE', ...CONTROL],
    ],
  },
  {
    brands: ['LG'],
    types: ['dryer'],
    source: LG_CODES,
    codes: [
      ['tE3, tE4', ...DRYER_SENSOR],
      ['nP', ...HALF_POWER],
    ],
  },
  {
    brands: ['Samsung'],
    types: ['dryer'],
    source: [
      'trade',
      'N Appliance Repair',
      'https://nappliancerepair.ca/blog/samsung-dryer-error-codes',
    ],
    codes: [
      [
        'HE, HC',
        'The heat is out of range, most often from overheating.',
        null,
        CLEAR_VENT,
      ],
      ['tE, tC, tO, tS', ...DRYER_SENSOR],
      ['dF, do', ...DRYER_DOOR],
      ['bE, bC', ...STUCK_KEY],
      ['FE', 'The supply’s frequency is out of range.'],
      ['AE, AC', ...NO_LINK],
    ],
  },
  {
    brands: ['Samsung'],
    types: ['dryer'],
    source: [
      'trade',
      'EasyBear Appliance Repair',
      'https://easybear-appliancerepair.com/blog/samsung-dryer-error-code-displayed',
    ],
    codes: [
      ['dC, dE', ...DRYER_DOOR],
      ['9C1, 9E1', ...HALF_POWER],
      ['Clg', ...BLOCKED_VENT],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['dryer'],
    source: [
      'trade',
      'Advantage Supply',
      'http://www.advantagesupplyfl.com/WhirlpoolDryerFaultCodes.html',
    ],
    codes: [
      ['PF', ...POWER_CUT],
      ['E1, E2, F22, F23', ...DRYER_SENSOR],
      ['F01', ...CONTROL],
      ['F02', ...STUCK_KEY],
      ['F26', 'The motor’s drive has failed.', 'motor'],
      ['F28, F29', 'The moisture sensor has a fault.'],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['dryer'],
    source: [
      'trade',
      'EasyBear Appliance Repair',
      'https://easybear-appliancerepair.com/blog/whirlpool-dryer-error-code-displayed',
    ],
    codes: [
      ['F1E1', ...CONTROL],
      ['F2E1', ...STUCK_KEY],
      ['F3E1, F3E2', ...DRYER_SENSOR],
      ['F6E1, F6E2', ...NO_LINK],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['dryer'],
    source: [
      'weak',
      'Fix It Fast',
      'https://fix-it-fast-ai.madethis.ai/fixes/whirlpool-dryer-error-codes',
    ],
    codes: [
      ['F30, F31', ...BLOCKED_VENT],
      ['L2', ...HALF_POWER],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['dryer'],
    source: ['weak', 'ErrBase', 'https://errbase.com/whirlpool/dryer'],
    codes: [['AF', ...BLOCKED_VENT]],
  },
];
