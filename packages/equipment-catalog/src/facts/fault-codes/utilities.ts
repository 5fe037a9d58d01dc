import { CHECK_GAS, type FaultTable } from './shared';

export const UTILITIES_FAULTS: FaultTable[] = [
  {
    brands: ['Rinnai'],
    types: ['tankless-water-heater'],
    source: [
      'maker',
      'Rinnai troubleshooting manual',
      'https://manualmachine.com/rinnai/bypassservo/20437473-troubleshooting-manual',
    ],
    codes: [
      ['03', 'Power was lost during a bath fill.'],
      ['05', 'The bypass servo has a fault.'],
      ['10', 'The air intake or exhaust is blocked.'],
    ],
  },
  {
    brands: ['Rinnai'],
    types: ['tankless-water-heater'],
    source: [
      'weak',
      'Fix It Fast',
      'https://fix-it-fast-ai.madethis.ai/fixes/rinnai-tankless-water-heater-error-codes',
    ],
    codes: [
      ['11', 'No ignition.', null, CHECK_GAS],
      ['12', 'The flame was lost.'],
      ['14', 'The thermal fuse has a fault.'],
      ['16', 'Overheating.'],
      ['61', 'The combustion fan has a fault.'],
      ['71', 'The gas valve has a fault.'],
    ],
  },
  {
    brands: ['Navien'],
    types: ['tankless-water-heater'],
    source: ['weak', 'ErrBase', 'https://errbase.com/navien/waterheater'],
    codes: [
      ['E003', 'Ignition failed.', null, CHECK_GAS],
      ['E004', 'A false flame was sensed.'],
      ['E012', 'The flame was lost.'],
      ['E016', 'The heat exchanger is overheating.'],
      ['E110', 'The air path is blocked.'],
    ],
  },
  {
    brands: [
      'Rheem',
      'Ruud',
      'Richmond',
      'Bradford White',
      'A. O. Smith',
      'State',
      'Reliance',
      'Whirlpool',
    ],
    types: ['gas-water-heater'],
    source: [
      'trade',
      'PartsAPS, for the Honeywell gas control',
      'https://www.partsaps.com/blog-honeywell-water-heater-troubleshooting',
    ],
    codes: [
      [
        'light off',
        'The pilot is out, or the control is off.',
        'thermocouple',
        'Relight it as the label on the tank says.',
      ],
      ['1 flash', 'Normal.'],
      ['2 flashes', 'The thermopile’s voltage is low.', 'thermocouple'],
      [
        '4 flashes',
        'The water got too hot, and the gas was shut off.',
        'gas-valve',
      ],
      ['5 flashes', 'The temperature sensor has failed.', 'gas-valve'],
      ['7 flashes', 'The gas control valve has failed.', 'gas-valve'],
      ['8 flashes', 'The control did not power off as it should.', 'gas-valve'],
    ],
  },
  {
    brands: ['Generac', 'Honeywell'],
    types: ['standby-generator'],
    source: [
      'trade',
      'genmon’s alarm table',
      'https://github.com/jgyates/genmon/blob/master/data/ALARMS.csv',
    ],
    codes: [
      [
        '1100, 1101',
        'Overcrank: the engine turned but did not start.',
        'spark-plug',
        'Check that the fuel valve is open and that there is fuel.',
      ],
      ['1200, 1204, 1205, 1207', 'The engine ran too fast.'],
      [
        '1300',
        'The oil pressure is low.',
        'oil-filter',
        'Switch it off and check the oil level.',
      ],
      ['1400', 'It is too hot.', null, 'Clear its air intake and outlet.'],
      [
        '1500, 1501, 1505, 1511, 1515',
        'The engine’s speed signal was lost.',
        'battery',
      ],
      ['1600, 1601, 1602, 1603', 'The engine ran too slowly.'],
      ['1800, 1801, 1803', 'The output voltage is too high.'],
      ['1900, 1901, 1902, 1906', 'The output voltage is too low.'],
      ['2098, 2099', 'The wiring is wrong.'],
      [
        '2100, 2101, 2102, 2103, 2299',
        'It is overloaded.',
        null,
        'Switch some loads off.',
      ],
      ['2399', 'The throttle’s stepper motor drew too much current.'],
      ['2400', 'A fuse has a fault.'],
    ],
  },
];
