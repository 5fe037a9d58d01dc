import type { Citation } from '../citation';

import { type CheckTable, GENERAL } from './shapes';

const DRYERS: Citation = [
  'trade',
  'ManualBarn',
  'https://manualbarn.com/guides/troubleshooting/dryers',
];
const WASHERS: Citation = [
  'trade',
  'Glastonbury Appliance Repairs',
  'https://glastonbury-appliance-repairs.co.uk/tag/common-washing-machine-problem',
];
const SHAKING: Citation = [
  'trade',
  'Universal Appliance Repair',
  'https://universalappliancerepair.com/how-to-deal-with-common-washing-machine-problems',
];
const FILLING: Citation = [
  'trade',
  'ApplianceIQ',
  'https://www.appliance-iq.com/blog/lg-washer-error-codes.html',
];
const DISHWASHERS: Citation = [
  'trade',
  'Dishwasher USA',
  'https://dishwasherusa.com/common-dishwasher-problems-2',
];
const DISH_LEAK: Citation = [
  'trade',
  'HowStuffWorks',
  'https://home.howstuffworks.com/how-to-diagnose-dishwasher-problems.htm',
];
const DISH_TIPS: Citation = [
  'trade',
  'Dishwasher Tips',
  'https://dishwasher-tips.com/troubleshooting/dishwasher-issue',
];
const FRIDGES: Citation = [
  'trade',
  'ManualBarn',
  'https://manualbarn.com/guides/troubleshooting/refrigerators',
];
const LOUD_FRIDGE: Citation = [
  'trade',
  'Sharper Service Solutions',
  'https://www.sharperservicesolutions.com/blog/common-refrigerator-failures/',
];
const BURNERS: Citation = [
  'weak',
  'Fix Appliance',
  'https://www.fix-appliance.space/oven.html',
];
const OVENS: Citation = [
  'trade',
  'The Spruce',
  'https://www.thespruce.com/why-your-oven-wont-heat-up-1152246',
];
const MICROWAVES: Citation = [
  'trade',
  'Guifix',
  'https://guifix.com/blog/microwave-not-heating',
];

export const APPLIANCES_CHECKS: CheckTable[] = [
  {
    types: ['dryer'],
    checks: [
      {
        symptoms: ['noHeat', 'noFlame'],
        steps:
          'Check that it is not on an air-only cycle. Clean the lint screen and the whole vent, since a blocked vent blows the thermal fuse. On an electric dryer, switch the breaker off and on; on a gas one, check that the gas is on.',
        whenToCall: 'if there is still no heat',
        slots: ['thermal-fuse', 'heating-element', 'igniter'],
        source: DRYERS,
      },
      {
        symptoms: ['notDry', 'cutsOut'],
        steps:
          'Clean the lint screen, then the whole duct to the hood outside, and check that the duct is not crushed. A blocked vent is a fire risk.',
        whenToCall: 'if it stays slow with a clear vent',
        slots: ['lint-screen'],
        source: DRYERS,
      },
      {
        symptoms: ['broken', 'noStart', 'door'],
        steps:
          'Check the plug and the breaker, shut the door firmly, and turn off any control lock.',
        whenToCall:
          'if it stays dead: the door switch or the thermal fuse may have failed',
        slots: ['thermal-fuse'],
        source: DRYERS,
      },
      {
        symptoms: ['noSpin'],
        steps:
          'If the motor runs but the drum stands still, the belt has most likely snapped. Unplug it and stop using it.',
        whenToCall: 'to fit a belt, if you would rather not open it',
        slots: ['belt'],
        source: DRYERS,
      },
      {
        symptoms: ['noise'],
        steps:
          'Look for loose objects in the drum, and check that it stands level. Thumping or squeaking points to worn rollers or the idler pulley.',
        whenToCall: 'if it grinds or keeps squealing',
        slots: ['drum-roller', 'belt'],
        source: DRYERS,
      },
    ],
  },
  {
    types: ['washer'],
    checks: [
      {
        symptoms: ['noDrain'],
        steps:
          'Unplug it. With towels and a pan ready, clean the pump filter, which is often behind a flap at the bottom front. Look for a kink or a clog in the drain hose.',
        whenToCall: 'if both are clear and it still holds water',
        slots: ['drain-pump'],
        source: WASHERS,
      },
      {
        symptoms: ['noSpin', 'notDry'],
        steps:
          'Spread the load out or make it smaller, shut the door or lid firmly, and check that the water has drained.',
        whenToCall: 'if it hums without turning',
        slots: ['door-lock', 'belt'],
        source: WASHERS,
      },
      {
        symptoms: ['leak'],
        steps:
          'Stop it, shut both taps behind it and unplug it. Check the fill hoses and the drain hose for cracks and loose ends, and the door seal for tears.',
        whenToCall: 'if the water comes from underneath',
        slots: ['fill-hose', 'drain-hose'],
        source: WASHERS,
      },
      {
        symptoms: ['noise'],
        steps:
          'Spread the load out. With it empty, rock it, and adjust the feet until all four stand firm.',
        whenToCall: 'if it bangs or grinds when empty',
        source: SHAKING,
      },
      {
        symptoms: ['noFill'],
        steps:
          'Open both taps fully, straighten the hoses, and clean the screens where they join the washer.',
        whenToCall: 'if water reaches it but it does not fill',
        slots: ['inlet-valve'],
        source: FILLING,
      },
      {
        symptoms: ['broken', 'noStart', 'door', 'cutsOut'],
        steps:
          'Check the plug and the breaker, turn off any child lock, and shut the door or lid firmly. The door stays locked while there is water inside. Unplug it for a few minutes to reset it.',
        whenToCall: 'if it still does not run or unlock',
        slots: ['door-lock'],
        source: GENERAL,
      },
      {
        symptoms: ['smell', 'notClean'],
        steps:
          'Run its cleaning cycle empty and hot, wipe the door seal and clean the pump filter. Use less detergent, and leave the door ajar between loads.',
        whenToCall: 'if the smell is of sewage',
        source: GENERAL,
      },
    ],
  },
  {
    types: ['dishwasher'],
    checks: [
      {
        symptoms: ['noDrain'],
        steps:
          'Switch it off. Clean the filter and the sump under it, and look for a kink or a clog in the drain hose and the air gap.',
        whenToCall: 'if the pump runs but the water stays',
        slots: ['sump-filter', 'drain-pump'],
        source: DISHWASHERS,
      },
      {
        symptoms: ['notClean', 'smell', 'noSpin'],
        steps:
          'Clean the filter and the holes in the spray arms, and load it so that the arms can turn. Check the detergent, and that the water arrives hot.',
        whenToCall: 'if the spray sounds weak or the water stays cold',
        slots: ['sump-filter', 'spray-arm'],
        source: DISHWASHERS,
      },
      {
        symptoms: ['broken', 'noStart', 'door', 'cutsOut'],
        steps:
          'Check the breaker, latch the door firmly, and turn off any control lock or delay. Cut its power for two minutes to reset it.',
        whenToCall: 'if the controls stay dead',
        slots: ['door-latch'],
        source: DISHWASHERS,
      },
      {
        symptoms: ['noFill'],
        steps:
          'Open the valve under the sink fully, straighten the hose, and free the float in the tub’s floor.',
        whenToCall: 'if it still does not fill',
        slots: ['inlet-valve'],
        source: DISHWASHERS,
      },
      {
        symptoms: ['leak'],
        steps:
          'Stop it, shut its valve under the sink and switch off its breaker. Check the door seal for cracks and the hoses for loose ends. Too much detergent makes it leak too.',
        whenToCall: 'if the water comes from underneath',
        slots: ['door-gasket'],
        source: DISH_LEAK,
      },
      {
        symptoms: ['notDry', 'noHeat'],
        steps:
          'Fill the rinse aid, choose a heated or extra dry option, and leave room between the dishes.',
        whenToCall: 'if the dishes are cold at the end of a cycle',
        slots: ['heating-element'],
        source: DISH_TIPS,
      },
      {
        symptoms: ['noise'],
        steps:
          'Look for something loose in the tub or the filter, and for dishes in the way of the spray arms.',
        whenToCall: 'if it grinds when empty',
        slots: ['wash-pump'],
        source: DISH_TIPS,
      },
    ],
  },
  {
    types: ['refrigerator', 'freezer'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'noCool', 'runsOn', 'door'],
        steps:
          'Check its power and its temperature setting, and that the doors seal and no food blocks the vents inside. Unplug it and vacuum the coils under or behind it.',
        whenToCall:
          'if it is still warm after that, or no fan runs. Move the food somewhere cold meanwhile',
        slots: ['evaporator-fan', 'condenser-fan', 'door-gasket'],
        source: FRIDGES,
      },
      {
        symptoms: ['leak', 'noDrain'],
        steps:
          'Most leaks are a frozen defrost drain at the back of the freezer: thaw it with warm water. Check that the water filter is seated. If the supply line drips, shut its valve.',
        whenToCall: 'if it keeps leaking',
        slots: ['inlet-valve', 'water-filter'],
        source: FRIDGES,
      },
      {
        symptoms: ['noIce', 'noFill'],
        steps:
          'Check that the ice maker is switched on and the water line’s valve is fully open. Change the water filter if it is old, since a clogged one starves the ice maker and the dispenser.',
        whenToCall: 'if there is still none after a day',
        slots: ['water-filter', 'inlet-valve', 'ice-maker'],
        source: FRIDGES,
      },
      {
        symptoms: ['smell'],
        steps:
          'If the water or ice tastes off, change the water filter, run a few gallons through and throw out the old ice. For a smell, clear out old food and wash the shelves and the door seals.',
        whenToCall: 'if it smells of chemicals and is not cooling',
        slots: ['water-filter'],
        source: GENERAL,
      },
      {
        symptoms: ['frozen'],
        steps:
          'Check the temperature setting and that the doors seal. If the back wall is iced over, unplug it overnight to thaw.',
        whenToCall: 'if the ice returns, as the defrost has failed',
        slots: ['defrost-heater', 'door-gasket'],
        source: FRIDGES,
      },
      {
        symptoms: ['noise'],
        steps:
          'Unplug it, and look for ice or debris against the fan in the freezer and the fan at the back.',
        whenToCall: 'if it clicks on and off without cooling',
        slots: ['evaporator-fan', 'condenser-fan'],
        source: LOUD_FRIDGE,
      },
    ],
  },
  {
    types: ['range', 'wall-oven', 'cooktop'],
    checks: [
      {
        symptoms: ['noFlame', 'noise'],
        steps:
          'With the burner off and cool, clean its ports, dry it and the igniter, and seat the cap flat.',
        whenToCall: 'if it still only clicks',
        slots: ['igniter'],
        source: BURNERS,
      },
      {
        symptoms: ['broken', 'noStart', 'noHeat'],
        steps:
          'Check its breaker, and that no timer or lock is set. In a gas oven the igniter should glow bright orange within seconds; in an electric one the element should glow evenly.',
        whenToCall: 'if it does not, or the temperature stays wrong',
        slots: ['igniter', 'heating-element', 'temperature-sensor'],
        source: OVENS,
      },
    ],
  },
  {
    types: ['microwave'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'noHeat', 'noise', 'noSpin'],
        steps:
          'Check the outlet and the breaker, shut the door firmly, and heat a cup of water for two minutes on full power. Never open its case: it holds a lethal charge even when unplugged.',
        whenToCall: 'if the water stays cold, or replace it',
        source: MICROWAVES,
      },
    ],
  },
];
