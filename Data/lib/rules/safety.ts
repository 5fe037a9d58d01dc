const ALARM_SOUNDS =
  /going off|went off|goes off|sound|beep|\bring|blar|alarming|triggered|won.?t stop/;

// A hazard applies when every one of its patterns is found. A needless warning is the lesser harm.
const HAZARDS: { when: RegExp[][]; steps: string }[] = [
  {
    when: [
      [
        /\b(gas|propane|sul(f|ph)ur)\b/,
        /smell|odou?r|leak|hiss|stink|fumes|whiff/,
      ],
      [/rotten.eggs?/],
    ],
    steps:
      'Leave the building now, with everyone in it. Do not use switches, flames or phones inside. From outside, call 911 or your gas supplier, and stay out until they say that it is safe.',
  },
  {
    when: [
      [/\bco2?\b|carbon.monoxide/, ALARM_SOUNDS],
      [/carbon.monoxide(?! (alarm|detector))/],
      [/dizzy|nause|light.?headed|headache/],
    ],
    steps:
      'Get everyone out into fresh air now, as this may be carbon monoxide. Call 911 from outside, and stay out until responders say that it is safe.',
  },
  {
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
];

/** What to do first, where a message describes gas, carbon monoxide or fire. */
export function safetySteps(message: string): string | null {
  const text = message.toLowerCase();
  const found = HAZARDS.filter(({ when }) =>
    when.some(patterns => patterns.every(pattern => pattern.test(text))),
  );
  return found.map(hazard => hazard.steps).join('\n\n') || null;
}
