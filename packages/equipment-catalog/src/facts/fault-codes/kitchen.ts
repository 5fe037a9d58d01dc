import type { Citation } from '../citation';

import {
  CHILD_LOCK,
  CLEAR_DRAIN,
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
  SHUT_OFF_WATER,
  STUCK_KEY,
  WHIRLPOOL,
} from './shared';

const THAW = 'Unplug it with the doors open until any ice inside has melted.';
const UNLATCHED: Fault = ['The door is not latched.', 'door-latch', SHUT_DOOR];
const HEATER: Fault = [
  'The heater or its sensor has a fault.',
  'heating-element',
];
const FRIDGE_SENSOR: Fault = [
  'A temperature sensor has a fault.',
  'temperature-sensor',
];
const FRIDGE_FAN: Fault = [
  'A fan inside is not turning, often because of ice.',
  'evaporator-fan',
  THAW,
];
const DEFROST: Fault = ['The defrost has failed.', 'defrost-heater', THAW];
const WHIRLPOOL_CODES: Citation = [
  'weak',
  'whirlpoolappliance.co',
  'https://www.whirlpoolappliance.co/error-codes/',
];

export const KITCHEN_FAULTS: FaultTable[] = [
  {
    brands: ['Bosch'],
    types: ['dishwasher'],
    source: [
      'trade',
      'FixitBay',
      'https://fixitbay.net/blog/bosch-dishwasher-error-codes',
    ],
    codes: [
      ['E09', 'The heater has a fault.', 'heating-element'],
      ['E15', 'There is water in the base pan.', null, SHUT_OFF_WATER],
      ['E22', 'The filter is clogged.', 'sump-filter', CLEAR_DRAIN],
      ['E24', ...NOT_DRAINING],
      ['E25', 'The drain pump is blocked.', 'drain-pump', CLEAR_DRAIN],
    ],
  },
  {
    brands: ['Bosch'],
    types: ['dishwasher'],
    source: [
      'trade',
      'Witgoed WSN',
      'https://witgoedwsn.nl/bosch-vaatwasser-foutcodes.en.html',
    ],
    codes: [
      ['E20', 'The circulation pump has a fault.', 'wash-pump'],
      ['E27', 'The supply’s voltage is low.'],
      ['E28', 'The turbidity sensor has a fault.'],
    ],
  },
  {
    brands: ['Bosch'],
    types: ['dishwasher'],
    source: [
      'trade',
      'Appliance Faults',
      'https://appliancefaults.co.uk/bosch/dishwasher/',
    ],
    codes: [
      ['E01, E02, E03', ...CONTROL],
      ['E23', ...NOT_DRAINING],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['dishwasher'],
    source: [
      'trade',
      'Whirlpool Repair Guide',
      'https://whirlpoolrepairguide.com/error-codes/dishwasher/',
    ],
    codes: [
      ['F1E1', ...CONTROL],
      ['F2E1', ...STUCK_KEY],
      ['F3E1', 'The water temperature sensor has a fault.'],
      ['F5E1', ...UNLATCHED],
      ['F6E1', ...NOT_FILLING],
      ['F6E4', ...LEAK],
      ['F7E1', ...HEATER],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['dishwasher'],
    source: [
      'weak',
      'Appliance Error Codes',
      'https://appliance-error-codes.pages.dev/kitchenaid-dishwasher-error-codes/',
    ],
    codes: [
      ['F8E4', 'The overflow float has tripped.', null, SHUT_OFF_WATER],
      ['F9E1', ...NOT_DRAINING],
    ],
  },
  {
    brands: ['Samsung'],
    types: ['dishwasher'],
    source: [
      'trade',
      'Dishwasher Ratings',
      'https://dishwasher-ratings.com/samsung-dishwasher-error-codes/',
    ],
    codes: [
      ['3C', 'The pump’s motor has a fault.', 'wash-pump'],
      ['4C, 4E', ...NOT_FILLING],
      ['5C, 5E, SC, SE', ...NOT_DRAINING],
      ['7E', 'The WaterWall reflector is blocked or out of place.'],
      ['9E', 'The water level is low.'],
      ['bE', ...STUCK_KEY],
      ['HC', 'The water is too hot.'],
      ['HE, tE', ...HEATER],
      ['LC, LE', ...LEAK],
    ],
  },
  {
    brands: ['LG'],
    types: ['dishwasher'],
    source: LG_CODES,
    codes: [
      ['IE', ...NOT_FILLING],
      ['OE', ...NOT_DRAINING],
      ['FE', ...OVERFILLED],
      ['LE, CE', 'The wash motor has a fault.', 'wash-pump'],
    ],
  },
  {
    brands: ['LG'],
    types: ['dishwasher'],
    source: [
      'weak',
      'Washer Error Codes',
      'https://washererrorcodes.space/understanding-your-lg-dishwasher-error-codes',
    ],
    codes: [
      ['AE', ...LEAK],
      ['CL', ...CHILD_LOCK],
      ['dE', ...UNLATCHED],
      ['HE', ...HEATER],
    ],
  },
  {
    brands: ['GE'],
    types: ['dishwasher'],
    source: [
      'trade',
      'Appliance Codes',
      'https://www.appliancecodes.xyz/codes',
    ],
    codes: [
      ['C1, C2, C3, FTD', ...NOT_DRAINING],
      ['C4', ...OVERFILLED],
      ['C5', ...NOT_FILLING],
      [
        'C6, C7',
        'The water’s temperature is low, or cannot be read.',
        'heating-element',
      ],
      ['C8', 'The detergent cup is blocked.'],
      ['PF', ...POWER_CUT],
    ],
  },
  {
    brands: ['GE'],
    types: ['dishwasher'],
    source: [
      'weak',
      'ErrBase',
      'https://errbase.com/ge/dishwasher/ge-dishwasher-all-error-codes',
    ],
    codes: [
      ['H2O', ...NOT_FILLING],
      ['888', ...CONTROL],
    ],
  },
  {
    brands: ['Frigidaire', 'Electrolux'],
    types: ['dishwasher'],
    source: [
      'weak',
      'Fix It Fast',
      'https://fix-it-fast-ai.madethis.ai/fixes/frigidaire-dishwasher-error-codes',
    ],
    codes: [
      ['i10', ...NOT_FILLING],
      ['i20', ...NOT_DRAINING],
      ['i30', ...LEAK],
      ['i50', 'The wash motor has a fault.', 'wash-pump'],
      ['i60', ...HEATER],
      ['PF', ...POWER_CUT],
    ],
  },
  {
    brands: ['Samsung'],
    types: ['refrigerator'],
    source: [
      'trade',
      'ApplianceIQ',
      'https://www.appliance-iq.com/blog/samsung-refrigerator-error-codes',
    ],
    codes: [
      ['1E, 1C, 2E, 2C', ...FRIDGE_SENSOR],
      ['22E, 22C', ...FRIDGE_FAN],
      ['24E, 24C', ...DEFROST],
      [
        'OF OF',
        'It is in demo mode, with cooling off. That is a setting, not a fault.',
      ],
      ['PC ER', ...NO_LINK],
      ['88 88', 'The display is testing itself after power-up.'],
    ],
  },
  {
    brands: ['Samsung'],
    types: ['refrigerator'],
    source: [
      'weak',
      'Samsung Refrigerator Repair',
      'https://samsungrefrigerator-repair.pages.dev/services/error-code-repair/',
    ],
    codes: [
      ['5E, 5C, 8E, 8C', ...FRIDGE_SENSOR],
      ['21E, 21C', ...FRIDGE_FAN],
      ['41C', ...NO_LINK],
      ['84C', 'The compressor failed to start.'],
    ],
  },
  {
    brands: ['LG'],
    types: ['refrigerator'],
    source: [
      'trade',
      'N Appliance Repair',
      'https://nappliancerepair.ca/blog/lg-refrigerator-error-codes/',
    ],
    codes: [
      ['dH', ...DEFROST],
      ['FF', ...FRIDGE_FAN],
      ['FS, IS', ...FRIDGE_SENSOR],
      ['CO', ...NO_LINK],
    ],
  },
  {
    brands: ['LG'],
    types: ['refrigerator'],
    source: [
      'trade',
      'WeHo Appliance Repair',
      'https://wehoappliancerepair.com/appliance-repair-tips/lg-refrigerator-error-codes-west-hollywood/',
    ],
    codes: [
      [
        'CF',
        'The condenser fan is not turning.',
        'condenser-fan',
        'Unplug it and vacuum the coils at the back.',
      ],
    ],
  },
  {
    brands: ['LG'],
    types: ['refrigerator'],
    source: [
      'trade',
      'Texas Temp Masters',
      'https://texastempmasters.com/error-codes/lg-refrigerator-error-codes',
    ],
    codes: [['IF, 1F', 'The ice maker’s fan is not turning.', null, THAW]],
  },
  {
    brands: WHIRLPOOL,
    types: ['refrigerator'],
    source: WHIRLPOOL_CODES,
    codes: [
      ['PO', 'The power went out.'],
      ['dE', ...DEFROST],
      ['CF', ...NO_LINK],
    ],
  },
  {
    brands: WHIRLPOOL,
    types: ['range', 'wall-oven'],
    source: WHIRLPOOL_CODES,
    codes: [
      ['F3E0, F3E1', 'The oven’s sensor has a fault.', 'temperature-sensor'],
      ['F5E0, F5E1', 'The door latch has a fault.'],
      ['F1E0', ...CONTROL],
    ],
  },
];
