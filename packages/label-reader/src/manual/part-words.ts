export type PartKind = 'filter' | 'wear' | 'critical' | 'accessory';

const FILTER = 'filter|cartridge|strainer|media|air cleaner|membrane';
const WEAR =
  'wick|gasket|o-?ring|seal|belt|anode|fuse|bulb|lamp|battery|batteries|spark plug|pad|water panel|ignit[eo]r|brush|blade|bearing|hose|liner|rope|bag|flame sensor|canister|cylinder|electrode|diaphragm|nozzle';
const CRITICAL =
  'motor|blower|fan|pump|compressor|capacitor|contactor|relay|board|pcb|control|controller|valve|switch|sensor|thermostat|thermocouple|thermistor|transformer|element|burner|exchanger|inducer|impeller|solenoid|regulator|harness|snap disc|tank|coil|piston|injector|timer|pilot|carburet[eo]r|cell|module';
const ACCESSORY =
  'kit|assembly|assy|adapt[eo]r|accessory|cover|door|handle|knob|bracket|grille?|tray|panel|screw|nut|bolt|washer|clamp|clip|cap|lid|basket|housing|cord|cable|remote|tube|pipe|plate|spring|gauge|fitting|connector|flange|rack|shelf|cleaner|screen|wheel|pedestal|plug|orifice|probe|extension|diffuser';

/** Any word that names a part, as the source of a pattern. */
export const PART_NOUN = `(?:${[FILTER, WEAR, CRITICAL, ACCESSORY].join('|')})(?:e?s)?`;

const nouns = (words: string): RegExp =>
  new RegExp(`\\b(?:${words})(?:e?s)?\\b`, 'gi');
const NOUNS_BY_KIND: [PartKind, RegExp][] = [
  ['filter', nouns(FILTER)],
  ['wear', nouns(WEAR)],
  ['critical', nouns(CRITICAL)],
  ['accessory', nouns(ACCESSORY.replace('kit|assembly|assy|', ''))],
];
const ANY_NOUN = new RegExp(PART_NOUN + '\\b', 'i');

export function namesPart(text: string): boolean {
  return ANY_NOUN.test(text);
}

/** The noun that ends the name decides: a "filter door" is no filter, and a "Gasket, blower" is a gasket. */
export function kindOf(description: string): PartKind {
  for (const name of [
    description.split(/,|\(| for | with | w\/| - /i)[0]!,
    description,
  ]) {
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

const NOT_A_PART = [
  /^[\d.]+(?:V|VAC|A|W|HZ)(?:[-/][\d.]+(?:V|VAC|A|W|HZ))+$/i,
  /^\d+(?:[.\-/]\d+)*-?(?:V|VAC|VDC|W|KW|A|AMPS?|MA|AH|HZ|HP|RPM|PSIG?|KPA|BTUH?|CFM|GP[MH]|GAL|MM|CM|M|IN|INCH|FT|LBS?|KG|OZ|ML|L|UF|MFD|AWG|F|C|K|TH|ND|ST|PIN|WAY|WIRE|VOLTS?|WATTS?|YEARS?|DAYS?|HOURS?|PACK)$/i,
  /^(?:1[-.])?\d{3}[-.]\d{3}[-.]\d{4}$|^1-8\d\d-/,
  /^(?:19|20)\d\d(?:-(?:19|20)\d\d)?$|^\d\d?[/-]\d\d?[/-](?:\d\d|(?:19|20)\d\d)$/,
  /^[\d./-]+(?:X[\d./-]+)+$|^\d+\.\d+$|^\d{1,3}\/\d{1,3}$|^\d\d?-\d\d?(?:\/\d+)?$|^\d+\/\d+\//i,
  /^(?:ANSI|UL|CSA|NFPA|NSF|ISO|IEC|ASTM|ASME|NEMA|SAE|MERV|REV|FIG)[-./]?\d|^Z\d+\.\d|^RS-?(?:232|485)$|^R-?(?:22|32|134A|290|410A|454B|600A)$|^\d+W-?\d0$|^IP\d\d$/i,
];

/** Could be a part number, where something else says that it is one. */
export function isCode(word: string): boolean {
  return (
    /^(?=.*\d)[A-Z\d][A-Z\d./-]{2,22}[A-Z\d]$/.test(word) &&
    !NOT_A_PART.some(pattern => pattern.test(word))
  );
}

/** Too long to be a quantity, a step or a terminal's name. */
export function isDistinctCode(word: string): boolean {
  return (
    isCode(word) &&
    word.replace(/\D/g, '').length >= 4 &&
    word.length >= 6 &&
    !/^\d{1,3}000$/.test(word)
  );
}

export function trimCode(word: string): string {
  return word.replace(/^[^A-Za-z\d]+|[^A-Za-z\d]+$/g, '');
}
