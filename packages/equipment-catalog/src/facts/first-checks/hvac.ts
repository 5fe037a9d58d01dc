import type { Citation } from '../citation';

import { type CheckTable, GENERAL } from './shapes';

const PEEL: Citation = [
  'trade',
  'Peel HVAC',
  'https://www.peelhvac.ca/service_call_checklist/',
];
const CONSTANT: Citation = [
  'trade',
  'Constant Home Comfort',
  'https://chcl.constanthomecomfort.com/5-common-problems-and-causes-with-a-furnace/',
];
const SOUND: Citation = [
  'trade',
  'Sound Heating',
  'https://www.soundheating.com/blog/heating/dont-ignore-4-heater-sounds/',
];
const COOLING: Citation = [
  'weak',
  'Fix It Fast',
  'https://fix-it-fast-ai.madethis.ai/fixes/central-ac-not-cooling',
];

export const HVAC_CHECKS: CheckTable[] = [
  {
    types: ['furnace', 'oil-furnace', 'electric-furnace', 'air-handler'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'noHeat', 'noFlame'],
        steps:
          'Set the thermostat to Heat, above the room’s temperature, and check its batteries. Check the furnace’s switch and its breaker. Change the air filter if it is dirty, and seat the access panel. Clear snow from the vent pipes outside.',
        whenToCall:
          'if it still gives no heat. Note any code that its light flashes',
        slots: ['air-filter', 'igniter', 'flame-sensor'],
        source: PEEL,
      },
      {
        symptoms: ['cutsOut'],
        steps:
          'Change the air filter if it is dirty and open all the vents, since weak airflow overheats it and shuts it down.',
        whenToCall: 'if it keeps stopping',
        slots: ['air-filter', 'flame-sensor'],
        source: CONSTANT,
      },
      {
        symptoms: ['noise'],
        steps:
          'Switch it off if you hear metal on metal, screeching or a boom as it lights. A light rattle may be only the ducts or a loose panel.',
        whenToCall:
          'for a boom, a screech or a rattle that grows, which can mean a cracked heat exchanger',
        slots: ['blower-motor'],
        source: SOUND,
      },
      {
        symptoms: ['leak'],
        steps:
          'Switch it off, mop up, and look for a clog in the condensate drain.',
        whenToCall: 'if the drain is clear and it still leaks',
        source: CONSTANT,
      },
      {
        symptoms: ['runsOn'],
        steps:
          'Set the thermostat’s fan to Auto, not On. Change the air filter if it is dirty.',
        whenToCall: 'if it runs with the thermostat off',
        slots: ['air-filter'],
        source: GENERAL,
      },
    ],
  },
  {
    types: [
      'air-conditioner',
      'heat-pump',
      'mini-split',
      'packaged-unit',
      'room-air-conditioner',
    ],
    checks: [
      {
        symptoms: [
          'broken',
          'noStart',
          'noCool',
          'noSpin',
          'runsOn',
          'cutsOut',
        ],
        steps:
          'Set the thermostat to Cool, below the room’s temperature, with the fan on Auto. Change the air filter if it is dirty. Check the outdoor unit’s breaker, and clear dirt and leaves from its coil.',
        whenToCall:
          'if the outdoor fan hums without turning, or the air stays warm',
        slots: ['capacitor', 'contactor'],
        source: COOLING,
      },
      {
        symptoms: ['frozen'],
        steps:
          'Switch cooling off and let the ice melt with only the fan running. Change the air filter if it is dirty, and open all the vents.',
        whenToCall: 'if it ices up again, as it may be low on refrigerant',
        source: COOLING,
      },
      {
        symptoms: ['leak', 'noDrain'],
        steps:
          'Switch it off. Look for a clog in the condensate drain, a full drain pan, a dirty air filter or ice on the coil.',
        whenToCall: 'if the drain is clear and it still leaks',
        source: GENERAL,
      },
      {
        symptoms: ['noise'],
        steps:
          'Switch it off, and look for sticks or leaves in the outdoor fan and for loose panels.',
        whenToCall: 'for grinding, screeching or a loud buzz',
        slots: ['fan-motor', 'capacitor'],
        source: GENERAL,
      },
    ],
  },
  {
    types: ['heat-pump', 'mini-split'],
    checks: [
      {
        symptoms: ['noHeat'],
        steps:
          'Set the thermostat to Heat, above the room’s temperature. Check both breakers and the air filter, and clear snow from the outdoor unit.',
        whenToCall:
          'if the air stays cold, or the outdoor unit stays iced over',
        slots: ['capacitor'],
        source: GENERAL,
      },
    ],
  },
  {
    types: ['boiler'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'noHeat', 'noFlame'],
        steps:
          'Turn the thermostat up, and check the boiler’s switch, its breaker and its pressure gauge. Press its reset button no more than once.',
        whenToCall: 'if it does not fire, or the pressure is low',
        slots: ['igniter', 'circulator'],
        source: GENERAL,
      },
    ],
  },
  {
    types: ['thermostat'],
    checks: [
      {
        symptoms: ['broken', 'noStart'],
        steps:
          'Put in new batteries, seat it on its base, and check the furnace’s switch and breaker.',
        whenToCall: 'if its screen stays blank',
        slots: ['battery'],
        source: GENERAL,
      },
    ],
  },
  {
    types: ['dehumidifier'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'frozen', 'noDrain'],
        steps:
          'Empty the bucket and seat it fully, clean the filter, and set the humidity lower. In a cold room, let its coil thaw.',
        whenToCall: 'if it runs for a day and collects no water',
        slots: ['washable-filter'],
        source: GENERAL,
      },
    ],
  },
];
