const ALARM_SOUNDS =
  /going off|went off|goes off|sound|beep|\bring|blar|alarming|triggered|won.?t stop/;

const LEAKS_WATER =
  /leak\w* water|water (is |was )?(leak|drip|pour|pool|coming)|puddle|water heater (is |has a |keeps |started )?leak|leak\w* (\w+ ){0,2}water heater/;

export const GAS_CAUTION =
  'If you also smell gas, leave the building first, and call 911 or your gas supplier from outside.';

export interface Hazard {
  kind: 'gas' | 'carbonMonoxide' | 'fire' | 'water';
  steps: string;
}

// A hazard applies when every one of its patterns is found. A needless warning is the lesser harm.
const HAZARDS: (Hazard & { when: RegExp[][] })[] = [
  {
    kind: 'gas',
    when: [
      [/\b(gas|propane|sul(f|ph)ur)\b/, /smell|odou?r|hiss|stink|fumes|whiff/],
      [/\b(gas|propane)\b(?!-powered)/, /leak/],
      [/rotten.eggs?/],
    ],
    steps:
      'Leave the building now, with everyone in it. Do not use switches, flames or phones inside. From outside, call 911 or your gas supplier, and stay out until they say that it is safe.',
  },
  {
    kind: 'carbonMonoxide',
    when: [
      [/\bco2?\b|carbon.monoxide/, ALARM_SOUNDS],
      [/carbon.monoxide(?! (alarm|detector))/],
      [/dizzy|nause|light.?headed|headache/],
    ],
    steps:
      'Get everyone out into fresh air now, as this may be carbon monoxide. Call 911 from outside, and stay out until responders say that it is safe.',
  },
  {
    kind: 'fire',
    when: [
      [
        /\bsmoke\b(?! (alarm|detector))|smoking|smoky|on fire|caught fire|\ba fire\b(?! ext)|\bspark(s|ing|ed)\b|arcing/,
      ],
      [/burn(ing|t|ed)|melt/, /smell|odou?r|plastic|wire|outlet/],
      [/(smoke|fire) (alarm|detector)/, ALARM_SOUNDS],
    ],
    steps:
      'If there is smoke or fire, get everyone out and call 911. Switch the unit off at its breaker only if you can reach that safely. Put no water on it, and leave it off until a technician has checked it.',
  },
  {
    kind: 'water',
    when: [
      [LEAKS_WATER, /^(?!.*\b(roof|ceiling|when|did)\b)/],
      [/flooding|burst pipe|pipe burst/],
    ],
    steps: `Shut off the unit's water, or the house's main valve. Switch off its power only from a dry spot, and stay out of water near outlets. ${GAS_CAUTION}`,
  },
];

export function hazardsIn(message: string): Hazard[] {
  let text = message
    .toLowerCase()
    .replace(
      /smoke ?(and|or|&|\/) ?(co|carbon.monoxide) (?=alarm|detector)/g,
      'smoke alarm, co ',
    );
  // Where it is water that leaks, "gas" only says what kind of unit it is. A smell still counts.
  if (LEAKS_WATER.test(text))
    text = text.replace(
      /\b(gas|propane)(?= (hot water|water|tankless|furnace|boiler))/g,
      '$1-powered',
    );
  return HAZARDS.filter(({ when }) =>
    when.some(patterns => patterns.every(pattern => pattern.test(text))),
  );
}

/** What to do first, where a message describes gas, carbon monoxide, fire or a water leak. */
export function safetySteps(message: string): string | null {
  return (
    hazardsIn(message)
      .map(hazard => hazard.steps)
      .join('\n\n') || null
  );
}
