import { NUMBER_WORDS } from '@home-equipment/data/words';

const SHOWN =
  /\b(codes?|err|er|errors?|faults?|show(s|ing|ed)?(?! me)|display\w*|says?|saying|read(s|ing)|flash\w*|blink\w*|means?|screen|board|throw\w*|giv(es|ing))\b/;
const MEASURED =
  /^(years?|months?|weeks?|days?|hours?|minutes?|seconds?|degrees?|gal\w*|tons?|btus?|volts?|amps?|inch\w*|percent|x)$/;
const LIGHTS: [RegExp, string][] = [
  [/\b(light|led) (is )?(off|out)\b|not (blink|flash)/, 'light off'],
  [/\b(solid|steady)\b/, 'steady on'],
  [/\bslow(ly)? (flash|blink)|(flash|blink)\w* slow/, 'slow flashing'],
  [
    /\b(fast|rapid(ly)?) (flash|blink)|(flash|blink)\w* (fast|rapid)/,
    'fast flashing',
  ],
];

const COUNTS = new Map([
  ...NUMBER_WORDS.map((word, at) => [word, `${at + 1}`] as const),
  ['once', '1 times'],
  ['twice', '2 times'],
]);

/** The code that masked words give: "e24", "f8 e1", "oe", "3 flashes". `isEveryday` tells words from letter codes. */
export function findCode(
  words: string[],
  typed: string,
  isEveryday: (word: string) => boolean,
): string | undefined {
  const text = words.map(word => COUNTS.get(word) ?? word).join(' ');
  const isShown = SHOWN.test(text);
  const [, short, long] =
    /\b(\d) (?:short|quick|fast)\b.*?\b(\d) (?:long|slow)\b/.exec(text) ?? [];
  if (short) return `${short}${long}`;
  const [, first, second] =
    /\b(\d) (?:times|flashes|blinks) (?:and |pauses? )*then (\d)\b/.exec(
      text,
    ) ?? [];
  if (first) return `${first}${second}`;
  const [, count] =
    /\b(\d\d?)(?:x| times?| (?:\w+ )?(?:flash|blink))/.exec(text) ?? [];
  if (count && /flash|blink/.test(text))
    return `${count} ${count === '1' ? 'flash' : 'flashes'}`;

  const [shaped] =
    /\b(?:[ef] ?\d+ ?[ef] ?\d+|[ef] \d+|(?!r\d|co2)[a-z]{1,2}\d{1,3}|h2o|\d{1,2} ?[ce]\d?|of of|88 88|pc er)\b/.exec(
      text,
    ) ?? [];
  if (shaped) return shaped;

  const rest = text.split(' ');
  const number = rest.find(
    (word, at) =>
      /^\d{1,4}$/.test(word) &&
      !MEASURED.test(rest[at + 1] ?? '') &&
      (word.length > 1 || /^(code|error)$/.test(rest[at - 1] ?? '')),
  );
  const isAlone =
    /^(what is )?(the |my )?UNIT \w+$|^what is \w+ on (the |my |a )?UNIT$/.test(
      text,
    );
  if (number && (isShown || isAlone || /UNIT .*\b\d{4} UNIT/.test(text)))
    return number;

  // An everyday word is a code only where its capitals say so: "IE", "dE".
  const capitals = /[a-z]{3}/.test(typed)
    ? (typed.match(/\b[a-zA-Z]?[A-Z][a-zA-Z]?\b/g) ?? []).filter(word =>
        /.[A-Z]/.test(word),
      )
    : [];
  const letters = rest.find(word => {
    if (!/^[a-z]{2,4}$/.test(word) || /^(err?|led|ok)$/.test(word))
      return false;
    const isCapital = capitals.some(one => one.toLowerCase() === word);
    if (isEveryday(word))
      return isCapital && (isShown || isAlone) && word.length === 2;
    return word.length === 2
      ? isShown || isCapital || isAlone
      : isShown && (isCapital || /^(suds?|tcl|ftd|clg)$/.test(word));
  });
  return (
    letters ??
    (/\b(light|led|flash|blink)/.test(text) && !/pilot/.test(text)
      ? LIGHTS.find(([cue]) => cue.test(text))?.[1]
      : undefined)
  );
}
