export type PartKind = 'filter' | 'wear' | 'critical' | 'accessory';

/** For a number whose page does not say what it is. */
export const UNNAMED = 'Replacement part';

const FILTER =
  'filter element|air cleaner element|filter|cartridge|strainer|media|air cleaner|membrane';
const WEAR =
  'wick|gasket|o-?ring|seal|belt|anode|fuse|bulb|lamp|battery|batteries|spark plug|pad|water panel|ignit[eo]r|brush|blade|bearing|hose|liner|rope|bag|flame sensor|canister|cylinder|electrode|diaphragm|nozzle|packing|flame rod|light ?bulb|sanding disc|chain|roller|bushing|gear|sleeve|resin|lubricant|descaler';
const CRITICAL =
  'motor|blower|fan|pump|compressor|capacitor|contactor|relay|board|pcb|control|controller|valve|switch|sensor|thermostat|thermocouple|thermistor|transformer|element|burner|exchanger|inducer|impeller|solenoid|regulator|harness|snap disc|tank|coil|piston|injector|timer|pilot|carburet[eo]r|cell|module|heater|heat strip|drier|damper|actuator|inverter|alternator|starter|magnetron|ice ?maker|firepot|auger|rectifier|breaker|freezestat|humidistat|stator|rotor|armature|clutch|transmission|gearbox';
const ACCESSORY =
  'kit|assembly|assy|adapt[eo]r|accessory|cover|door|handle|knob|bracket|grille?|tray|panel|screw|nut|bolt|washer|clamp|clip|cap|lid|basket|housing|cord|cable|remote|tube|pipe|plate|spring|gauge|fitting|connector|flange|rack|shelf|cleaner|screen|wheel|pedestal|plug|orifice|probe|extension|diffuser|base|subbase|stand|guard|shield|pin|shaft|pulley|spacer|ring|frame|foot|feet|leg|hinge|latch|lock|lever|rod|arm|holder|support|mount|coupling|elbow|trap|baffle|insulation|glass|lens|drawer|bin|tub|drum|agitator|tubing|wire|manifold|union|collar|plunger|retainer|rivet|grommet|guide|rail|duct|hood|curb|float|pan|spray|coating|dispenser|button|cabinet|casing|line set';

const NOUNS = [FILTER, WEAR, CRITICAL, ACCESSORY].join('|');

/** Any word that names a part, as the source of a pattern. */
export const PART_NOUN = `(?:${NOUNS})(?:e?s)?`;

const nouns = (words: string): RegExp =>
  new RegExp(`\\b(?:${words})(?:e?s)?\\b`, 'gi');
const NOUNS_BY_KIND: [PartKind, RegExp][] = [
  ['filter', nouns(FILTER)],
  ['wear', nouns(WEAR)],
  ['critical', nouns(CRITICAL)],
  ['accessory', nouns(ACCESSORY.replace('kit|assembly|assy|', ''))],
];
/** OCR drops spaces, so a long noun also counts inside a word. */
const ANY_NOUN = new RegExp(
  `\\b${PART_NOUN}\\b|${NOUNS.split('|')
    .filter(noun => noun.length > 5)
    .join('|')}`,
  'i',
);

export function namesPart(text: string): boolean {
  return ANY_NOUN.test(text);
}

/** The noun that ends the name decides: a "filter door" is no filter, and a "Gasket, blower" is a gasket. */
export function kindOf(description: string): PartKind {
  const [head = ''] = description.split(/,|\(| for | with | w\/| - /i);
  for (const name of /\bkit$/i.test(head) ? [head] : [head, description]) {
    const ends = NOUNS_BY_KIND.flatMap(([kind, pattern]) =>
      [...name.matchAll(pattern)].map(match => ({
        kind,
        end: match.index + match[0].length,
      })),
    );
    const last = ends.sort((a, b) => b.end - a.end)[0];
    if (last) return last.kind;
  }
  return 'accessory';
}

export const isConsumable = (name: string): boolean =>
  ['filter', 'wear'].includes(kindOf(name));

const NOT_A_PART = [
  // A range, a length with its fraction, a fuse's rating, two terminals and a section's number.
  /^\d*[01]-\d{1,3}00$|^0-\d+$|AL?\d{3}V$|^\d\d?-+\d\d?\/\d+$|^\d0{4,}$|[-.A-Z]\.|^T\d+\.\d+A|^[A-Z]{1,3}\d\/[A-Z]{1,3}\d$|^\d\d?(?:\.\d\d?)+$/,
  // A screw's thread, a slogan that OCR ran together, and a connector on a circuit board.
  /^(?:M|ST)[\d.]+X[\d.X]+$|EVERY\d|\d(?:MONTHS?|GALLONS?|MICRONS?)$|^(?:SW|TB|CN|JP)\d{1,4}[A-Z]?$/i,
  /^[\d.]+(?:V|VAC|A|W|HZ)(?:[-/][\d.]+(?:V|VAC|A|W|HZ))+$/i,
  /^\d+(?:[.\-/]\d+)*-?(?:V|VAC|VDC|W|KW|A|AMPS?|MA|AH|HZ|HP|RPM|PSIG?|KPA|BTUH?|CFM|GP[MH]|GAL|MM|CM|M|IN|INCH|FT|LBS?|KG|OZ|ML|L|UF|MFD|AWG|F|C|K|TH|ND|ST|PIN|WAY|WIRE|VOLTS?|WATTS?|YEARS?|DAYS?|HOURS?|PACK)$/i,
  /^(?:1[-.])?\d{3}[-.]\d{3}[-.]\d{4}$|^1-8\d\d-/,
  /^(?:19|20)\d\d(?:-(?:19|20)\d\d)?$|^\d\d?[/-]\d\d?[/-](?:\d\d|(?:19|20)\d\d)$/,
  /^[\d./-]+(?:X[\d./-]+)+$|^\d+\.\d+$|^\d{1,3}\/\d{1,3}$|^\d\d?-\d\d?(?:\/\d+)?$|^\d+\/\d+\//i,
  /^(?:(?:ANSI|ULC?|CSA|CAN|NFPA|NSF|ISO|IEC|ASTM|ASME|NEMA|SAE|DIN|MERV|REV|FIG)[-./]?)+[A-Z]?\d|^(?:EN|BS)-?\d{3,5}(?:[-/].*)?$|^Z\d+\.\d|^RS-?(?:232|485)$|^(?:R|HC?FC)-?(?:22|32|134A|290|410A|454B|600A)$|^(?:[12]?[05])W-?[2-6]0$|^IP\d\d$/i,
];

/** Could be a part number, where something else says that it is one. */
export function isCode(word: string): boolean {
  return (
    /^(?=.*\d)[A-Z\d][A-Z\d./-]{2,28}[A-Z\d]$/.test(word) &&
    !NOT_A_PART.some(pattern => pattern.test(word))
  );
}

const ABBREVIATION =
  /^(?:AND|THE|FOR|NOT|NOTE|USE|ONLY|WITH|PART|NUMBER|MODEL|TYPE|SIZE|LED|OEM|USA|NSF|ANSI|CSA|HEPA|MERV|PVC|N\/A|P\/N|TBD|NONE|REF|QTY|NLA)$/;

/** Could be a filter's name, such as "MWF" or "HAF-QIN". It takes far more evidence than a number does. */
export function isLettersCode(word: string): boolean {
  return (
    /^(?=.{3,14}$)[A-Z]{2,}(?:[-/][A-Z]{2,})*$/.test(word) &&
    !ABBREVIATION.test(word) &&
    !namesPart(word)
  );
}

/** Too long or too mixed to be a quantity, a step or a terminal's name. */
export function isDistinctCode(word: string): boolean {
  const digits = word.replace(/\D/g, '').length;
  return (
    isCode(word) &&
    !/^\d{1,3}000$/.test(word) &&
    (/[A-Z]/.test(word)
      ? (digits >= 4 && word.length >= 5) ||
        (digits >= 2 && word.length >= 6) ||
        word.length >= 10
      : digits >= 4 && word.length >= 6)
  );
}

/** A number's format, which a maker keeps to: "W10295370" and "W11256135" both give "A99999999". */
export function shapeOf(code: string): string {
  return code.replace(/[A-Z]/g, 'A').replace(/\d/g, '9');
}

/** "CO-106/302900" is two numbers, and "812-0380/10" is one. */
export function splitPair(word: string): string[] {
  const halves = word.split('/');
  return halves.every(half => half.length > 4 && isCode(half))
    ? halves
    : [word];
}

/** A parts list puts the noun first: "Sensor, Flame (2)" is a "Flame Sensor (2)". */
export function inSpokenOrder(name: string): string {
  const [, noun = '', kind = '', rest = ''] =
    /^([a-z-]+), ?([a-z][a-z -]*[a-z])((?: ?[(,].*)?)$/i.exec(name) ?? [];
  return namesPart(noun) && !/\b(?:for|with|and|only|each|not)\b/i.test(kind)
    ? `${kind} ${noun}${rest}`
    : name;
}

export function trimCode(word: string): string {
  return word.replace(/^[^A-Za-z\d]+|[^A-Za-z\d]+$/g, '');
}
