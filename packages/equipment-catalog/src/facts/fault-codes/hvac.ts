import { CHECK_GAS, type FaultTable, NO_LINK } from './shared';

const CHECK_AIRFLOW =
  'Change the air filter if it is dirty, and open all the vents.';
const CLEAR_FLUE =
  'Clear snow and debris from the intake and exhaust pipes outside, and check the condensate drain.';

export const HVAC_FAULTS: FaultTable[] = [
  {
    brands: ['Carrier', 'Bryant', 'Payne'],
    types: ['furnace'],
    source: ['maker', 'Carrier 59TP6A manual, page 89'],
    codes: [
      ['21', 'Gas heating is locked out.'],
      [
        '22',
        'Flame is sensed with the gas valve off, so the valve may be leaking.',
        'gas-valve',
      ],
      ['23', 'The pressure switch did not open.', 'pressure-switch'],
      ['24', 'The low-voltage fuse has blown.'],
      [
        '32',
        'The low-heat pressure switch did not close, or reopened.',
        'pressure-switch',
        CLEAR_FLUE,
      ],
      ['33', 'A limit or rollout switch is open.', 'air-filter', CHECK_AIRFLOW],
    ],
  },
  {
    brands: ['Carrier', 'Bryant', 'Payne'],
    types: ['furnace'],
    source: [
      'trade',
      'Adrian HVAC',
      'https://adrianhvac.ca/furnace-error-code/',
    ],
    codes: [
      ['11', 'No fault is stored.'],
      ['12', 'The blower is running after power-up.'],
      ['13', 'The limit circuit is locked out.', 'air-filter', CHECK_AIRFLOW],
      ['14', 'Ignition is locked out.', 'igniter', CHECK_GAS],
      [
        '31',
        'The pressure switch did not close, or reopened.',
        'pressure-switch',
        CLEAR_FLUE,
      ],
      ['34', 'No flame was proved.', 'flame-sensor', CHECK_GAS],
    ],
  },
  {
    brands: ['Goodman', 'Amana'],
    types: ['furnace'],
    source: [
      'maker',
      'Goodman furnace manual',
      'http://homeappliance.manualsonline.com/manuals/mfg/goodman_mfg_co_lp/gasfired_warm_air_furnace.html?p=43',
    ],
    codes: [
      ['4 flashes', 'The primary limit is open.', 'air-filter', CHECK_AIRFLOW],
      ['6 flashes', 'A rollout switch is open, or the board’s fuse has blown.'],
      ['7 flashes', 'The flame signal is weak.', 'flame-sensor'],
      ['continuous flashing', 'The supply’s polarity is reversed.'],
    ],
  },
  {
    brands: ['Goodman', 'Amana'],
    types: ['furnace'],
    source: [
      'trade',
      'FurnacePrices.ca',
      'https://www.furnaceprices.ca/table/goodman-furnace-error-codes/',
    ],
    codes: [
      ['1 flash', 'Locked out after failed ignition.', 'igniter', CHECK_GAS],
      [
        '2 flashes',
        'The pressure switch circuit is closed or shorted.',
        'pressure-switch',
      ],
      [
        '3 flashes',
        'The pressure switch is open.',
        'pressure-switch',
        CLEAR_FLUE,
      ],
      ['5 flashes', 'Flame is sensed with no call for heat.'],
      ['8 flashes', 'The igniter circuit has a fault.', 'igniter'],
      [
        '9 flashes',
        'The high-stage pressure switch is open.',
        'pressure-switch',
        CLEAR_FLUE,
      ],
      ['steady on', 'Normal on most boards.'],
      ['light off', 'No power.'],
    ],
  },
  {
    brands: ['Trane', 'American Standard'],
    types: ['furnace'],
    source: [
      'maker',
      'Trane furnace manual',
      'https://manualshive.com/en/manual/trane/adh1b040a9h21b/1149947?page=36',
    ],
    codes: [
      ['2 flashes', 'The furnace is locked out.'],
      ['slow flashing', 'Normal, with no call for heat.'],
      ['fast flashing', 'Normal, heating.'],
      ['steady on', 'The control board needs replacing.', 'control-board'],
      ['light off', 'No power.'],
    ],
  },
  {
    brands: ['Trane', 'American Standard'],
    types: ['furnace'],
    source: [
      'trade',
      'Furnace Reviews',
      'http://www.furnacereviews.net/trane-furnace-diagnostic-codes.html',
    ],
    codes: [
      [
        '3 flashes',
        'The pressure switch has a fault.',
        'pressure-switch',
        CLEAR_FLUE,
      ],
      ['4 flashes', 'The high limit is open.', 'air-filter', CHECK_AIRFLOW],
      ['5 flashes', 'Flame is sensed with the gas valve off.'],
      ['6 flashes', 'The supply’s polarity is reversed.'],
      ['7 flashes', 'The gas valve circuit has a fault.', 'gas-valve'],
      ['8 flashes', 'The flame signal is weak.', 'flame-sensor'],
      [
        '9 flashes',
        'The igniter circuit or the grounding has a fault.',
        'igniter',
      ],
    ],
  },
  {
    brands: ['Lennox'],
    types: ['furnace'],
    source: [
      'maker',
      'Lennox furnace manual',
      'https://manualsdump.com/amp/en/manuals/39576/27',
    ],
    codes: [
      ['both slow', 'Normal.'],
      ['both fast', 'Normal, heating.'],
      [
        'first slow second on',
        'A limit switch is open.',
        'air-filter',
        CHECK_AIRFLOW,
      ],
      [
        'first off second slow',
        'The pressure switch is open.',
        'pressure-switch',
        CLEAR_FLUE,
      ],
    ],
  },
  {
    brands: ['Lennox'],
    types: ['furnace'],
    source: [
      'trade',
      'Smile HVAC',
      'https://smilehvac.ca/blog/lennox-furnace-error-codes/',
    ],
    codes: [
      [
        'E200',
        'The rollout switch is open.',
        null,
        'Leave it off and call a technician: flame may have escaped the burners.',
      ],
      [
        'E201',
        'The board has lost touch with the blower motor.',
        'blower-motor',
      ],
      [
        'E223',
        'The low pressure switch is open.',
        'pressure-switch',
        CLEAR_FLUE,
      ],
    ],
  },
  {
    brands: ['Lennox'],
    types: ['furnace'],
    source: ['weak', 'ErrBase', 'https://errbase.com/lennox'],
    codes: [
      ['E270', 'Locked out after failed ignition.', 'flame-sensor', CHECK_GAS],
    ],
  },
  {
    brands: ['Rheem', 'Ruud'],
    types: ['furnace'],
    source: [
      'trade',
      'Hunker',
      'https://hunker.com/13408835/what-are-codes-for-the-lights-on-a-rheem-furnace',
    ],
    codes: [
      [
        '1 flash',
        'Locked out for an hour, often after failed ignition.',
        'igniter',
        CHECK_GAS,
      ],
      [
        '2 flashes',
        'The pressure switch is open.',
        'pressure-switch',
        CLEAR_FLUE,
      ],
      [
        '3 flashes',
        'The limit switch has tripped.',
        'air-filter',
        CHECK_AIRFLOW,
      ],
    ],
  },
  {
    brands: ['Trane', 'American Standard'],
    types: ['heat-pump', 'air-conditioner'],
    source: [
      'maker',
      'Trane guide ODR-SVN002E-EN, page 27, as tabled in service-tech-ui',
      'https://github.com/Aburcham110/service-tech-ui/blob/009b00eb59c1f6e3d414efc5b76bed672ec8792f/data/error-codes.json',
    ],
    codes: [
      ['F0', ...NO_LINK],
      ['F1', 'The compressor failed to start.', 'compressor'],
      ['F2, LC', 'The compressor drew too much current.', 'compressor'],
      ['F3', 'The compressor’s control has a fault.', 'compressor'],
      ['F4, LF', 'The outdoor fan has a fault.', 'fan-motor'],
      ['F5', 'The drive drew too much current.'],
      ['F6', 'The drive is too hot.'],
      ['F7', 'The supply’s voltage is low.'],
      ['FA, FC, Fd', 'A temperature sensor has a fault.'],
    ],
  },
  {
    brands: ['Fujitsu'],
    types: ['mini-split', 'heat-pump'],
    source: [
      'maker',
      'Fujitsu service manual SR_AS024EF, page 38, as tabled in service-tech-ui',
      'https://github.com/Aburcham110/service-tech-ui/blob/009b00eb59c1f6e3d414efc5b76bed672ec8792f/data/error-codes.json',
    ],
    codes: [
      ['E11', ...NO_LINK],
      ['E32, E62', 'A main board has a fault.', 'control-board'],
      ['E41, E42, E71, E72, E73, E74', 'A temperature sensor has a fault.'],
      ['E51', 'The indoor fan has a fault.', 'fan-motor'],
      ['E63, E64, E65', 'The inverter has a fault.', 'control-board'],
      ['E95', 'The compressor’s control has a fault.', 'compressor'],
      ['E97', 'The outdoor fan has a fault.', 'fan-motor'],
    ],
  },
  {
    brands: ['Daikin'],
    types: ['mini-split', 'heat-pump'],
    source: [
      'trade',
      'Sky Blue Aircon',
      'https://skyblueaircon.com/blog/aircon-error-codes-explained',
    ],
    codes: [
      ['U4', ...NO_LINK],
      ['U0', 'Refrigerant is low.'],
    ],
  },
  {
    brands: ['Gree'],
    types: ['mini-split', 'heat-pump'],
    source: [
      'maker',
      'Gree GUD50PS manual, page 4',
      'https://www.easymanua.ls/gree/gud50ps-a-t/manual/1045094?p=4',
    ],
    codes: [
      ['E1', 'The refrigerant’s pressure is too high.'],
      ['E2', 'The indoor coil is close to freezing.'],
      ['E3', 'The refrigerant’s pressure is too low.'],
      ['E4', 'The compressor’s discharge is too hot.'],
      ['E6', ...NO_LINK],
      ['E8', 'The indoor fan has a fault.', 'fan-motor'],
      ['E9', 'Condensate is overflowing.'],
    ],
  },
];
