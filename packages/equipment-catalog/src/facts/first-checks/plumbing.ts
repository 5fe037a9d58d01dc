import type { Citation } from '../citation';

import { type CheckTable, GENERAL } from './shapes';

const TANK_LEAK: Citation = [
  'trade',
  'QuitCarbon',
  'https://www.quitcarbon.com/help/turn-off-leaking-water-heater',
];
const TANK: Citation = [
  'trade',
  'ER Plumbing & Heating',
  'https://erplumbingheating.com/water-heater-problems/',
];
const SEDIMENT: Citation = [
  'trade',
  'SWE Sewer Solutions',
  'https://swesewersolutions.com/electric-hot-water-heater-repair',
];
const SUMPS: Citation = [
  'trade',
  'Sump Pump Check',
  'https://sumppumpcheck.com/sump-pump-maintenance/how-to-fix-sump-pump-running-constantly',
];
const DISPOSALS: Citation = [
  'trade',
  'SoCal Plumbers',
  'https://socalplumbers.com/troubleshooting-your-garbage-disposal-woes-a-comprehensive-guide/',
];
const SOFTENERS: Citation = [
  'trade',
  'Water Advisor',
  'https://wateradvisor.org/water-softener-not-working/',
];

export const PLUMBING_CHECKS: CheckTable[] = [
  {
    types: ['water-heater', 'tankless-water-heater'],
    checks: [
      {
        symptoms: ['leak'],
        steps:
          'Turn off its heat first: the dial to Off on a gas heater, the breaker on an electric one. Then shut the cold water valve above it, or the house’s main valve. If water keeps coming, run a hose from its drain valve to a drain. The water can scald.',
        whenToCall:
          'now. A valve or a fitting can be mended, but a tank that leaks must be replaced',
        slots: ['relief-valve', 'drain-valve'],
        source: TANK_LEAK,
      },
      {
        symptoms: ['broken', 'noStart', 'noHeat', 'noFlame', 'cutsOut'],
        steps:
          'On a gas heater, check that the gas is on and the pilot is lit, and relight it only as its label says. On an electric one, check the breaker. Check the temperature dial.',
        whenToCall:
          'if the pilot will not stay lit, the breaker trips again or the water stays cold',
        slots: ['thermocouple', 'heating-element', 'thermostat'],
        source: TANK,
      },
      {
        symptoms: ['noise'],
        steps: 'Rumbling or popping is most often sediment. Flush the tank.',
        whenToCall: 'if the noise stays after a flush',
        source: SEDIMENT,
      },
      {
        symptoms: ['smell', 'notClean'],
        steps:
          'Rusty or smelly hot water points to a spent anode rod. Flush the tank and have the rod checked.',
        whenToCall: 'if it stays rusty, as the tank may be corroding',
        slots: ['anode'],
        source: TANK,
      },
    ],
  },
  {
    types: ['sump-pump'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'noDrain', 'leak'],
        steps:
          'Stay out of standing water near outlets. Check that it is plugged in, and reset its GFCI outlet and breaker. With it unplugged, free the float and clear the pit, then plug it in and pour in a bucket of water.',
        whenToCall: 'at once if the water is rising and it will not pump',
        slots: ['float-switch'],
        source: SUMPS,
      },
      {
        symptoms: ['runsOn', 'cutsOut', 'noise'],
        steps:
          'Unplug it, then free the float and clear debris from the pit. Look for a blocked discharge pipe, and for water running back through the check valve.',
        whenToCall: 'if it still will not stop, before the motor burns out',
        slots: ['float-switch', 'check-valve'],
        source: SUMPS,
      },
    ],
  },
  {
    types: ['garbage-disposal'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'noise', 'noSpin', 'noDrain', 'trips'],
        steps:
          'Switch off its power, and never put a hand inside. If it hummed, it is jammed: turn a hex key in the hole underneath until it moves freely. Press the reset button on its base, check the breaker, and try it with the water running.',
        whenToCall: 'if it still only hums, or the sink stays blocked',
        source: DISPOSALS,
      },
      {
        symptoms: ['leak'],
        steps:
          'Switch off its power and stop using the sink. Put a bucket under it, and see whether the water comes from the sink flange or a hose.',
        whenToCall:
          'to reseal it. One that leaks from its body must be replaced',
        source: DISPOSALS,
      },
      {
        symptoms: ['smell'],
        steps:
          'Grind ice and citrus peel with cold water running. With its power off, scrub under the splash guard.',
        whenToCall: 'if the smell is of sewage',
        slots: ['splash-guard'],
        source: GENERAL,
      },
    ],
  },
  {
    types: ['water-softener'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'hardWater', 'notClean'],
        steps:
          'Check that it has power and is not on bypass. Check that there is salt, and break up any crust that has formed over the water. Then run a regeneration.',
        whenToCall: 'if the water is still hard after a few days',
        slots: ['seal-kit'],
        source: SOFTENERS,
      },
      {
        symptoms: ['leak'],
        steps:
          'Turn its valve to bypass and unplug it. The house keeps its water.',
        whenToCall: 'to mend the valve or the tank',
        slots: ['seal-kit'],
        source: GENERAL,
      },
    ],
  },
  {
    types: ['toilet'],
    checks: [
      {
        symptoms: ['runsOn', 'broken', 'noFill'],
        steps:
          'Lift the tank’s lid. Check that the flapper seats, that its chain has a little slack, and that the water stops below the overflow tube.',
        whenToCall: 'if new parts do not stop it',
        slots: ['flapper', 'fill-valve'],
        source: GENERAL,
      },
    ],
  },
  {
    types: ['well-pump'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'noFill', 'cutsOut', 'runsOn'],
        steps:
          'Check its breaker and the tank’s pressure gauge. Switch it off if it runs without building pressure.',
        whenToCall:
          'if there is still no water, or it starts and stops every few seconds',
        slots: ['pressure-switch'],
        source: GENERAL,
      },
    ],
  },
];
