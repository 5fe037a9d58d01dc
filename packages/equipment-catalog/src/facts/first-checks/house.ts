import type { Citation } from '../citation';

import { type CheckTable, GENERAL } from './shapes';

const ALARMS: Citation = [
  'trade',
  'Life123',
  'https://www.life123.com/home-garden/common-causes-false-alarms-chirping-first-alert-smoke-detectors',
];
const OPENERS: Citation = [
  'trade',
  'We Fix Garage Boston',
  'https://wefixgarageboston.com/nex-garage-door-boston/articles/opener-not-working.html',
];
const GENERATORS: Citation = [
  'trade',
  'Rhema Electric',
  'https://www.rhemaelectric.com/about/blog/what-to-do-when-your-backup-generator-wont-start',
];
const ROOFS: Citation = [
  'trade',
  'Maycon',
  'https://callmaycon.com/2024/02/27/what-to-do-if-your-roof-starts-to-leak/',
];

export const HOUSE_CHECKS: CheckTable[] = [
  {
    types: ['smoke-alarm', 'co-alarm'],
    checks: [
      {
        symptoms: ['chirp', 'noise', 'broken', 'noStart', 'runsOn'],
        steps:
          'A single chirp every minute or so most often means a low battery. Put in a new one, hold the test button, and vacuum the dust from its vents. If it still chirps, it may have reached the end of its life: check the date on its back, and replace it.',
        whenToCall:
          'at once if it sounds a full alarm and not a chirp: get out, and dial 911',
        slots: ['battery'],
        source: ALARMS,
      },
    ],
  },
  {
    types: ['garage-door-opener'],
    checks: [
      {
        symptoms: ['door', 'broken', 'noStart', 'cutsOut'],
        steps:
          'Try the wall button: if that works, change the remote’s battery. Check the outlet and its GFCI, and that the red release cord has not been pulled. If it will not close, clear, wipe and line up the two sensors near the floor.',
        whenToCall:
          'if a spring or a cable is broken, or the door is very heavy. Never work on those yourself',
        slots: ['safety-sensors'],
        source: OPENERS,
      },
      {
        symptoms: ['noise'],
        steps:
          'Tighten loose bolts on the tracks, and lubricate the hinges and rollers.',
        whenToCall: 'after a loud bang, which can be a broken spring',
        slots: ['belt'],
        source: GENERAL,
      },
      {
        symptoms: ['chirp'],
        steps: 'An opener that beeps most often has a low backup battery.',
        whenToCall: 'if a new battery does not stop it',
        slots: ['battery'],
        source: GENERAL,
      },
    ],
  },
  {
    types: ['standby-generator', 'portable-generator'],
    checks: [
      {
        symptoms: ['broken', 'noStart', 'cutsOut'],
        steps:
          'Check the battery and its terminals, the oil level, the fuel and its valve, and the generator’s own breaker. A standby unit must be set to Auto. Run a portable one only outdoors.',
        whenToCall: 'if it shows a fault, or you smell fuel',
        slots: ['battery', 'spark-plug'],
        source: GENERATORS,
      },
    ],
  },
  {
    types: ['shingle-roof', 'metal-roof', 'flat-roof', 'skylight'],
    checks: [
      {
        symptoms: ['leak', 'broken'],
        steps:
          'Catch the water in buckets, and move or cover what is under it. If the ceiling bulges, put a bucket below and pierce the bulge. Stay off a wet roof.',
        whenToCall: 'today, and take photos for your insurer',
        slots: ['vent-boot'],
        source: ROOFS,
      },
    ],
  },
  {
    types: ['any'],
    checks: [
      {
        symptoms: ['leak'],
        steps:
          'Shut off its water, or the house’s main valve, and switch off its power if you can do so from a dry spot.',
        whenToCall: 'if you cannot see and mend the cause',
        source: GENERAL,
      },
      {
        symptoms: ['trips'],
        steps:
          'Unplug or switch off what is on that circuit, and reset the breaker once.',
        whenToCall: 'if it trips again, and leave it off until then',
        source: GENERAL,
      },
      {
        symptoms: ['noStart'],
        steps: 'Check its plug, its switch, any GFCI outlet and its breaker.',
        whenToCall: 'if it has power and still does not run',
        source: GENERAL,
      },
    ],
  },
];
