import { plainWords } from '../words';

export interface NamedProperty {
  id: string;
  name: string;
  address?: string;
}

const SHORT_FORMS = new Map(
  Object.entries({
    STREET: 'ST',
    AVENUE: 'AVE',
    AV: 'AVE',
    ROAD: 'RD',
    DRIVE: 'DR',
    COURT: 'CT',
    LANE: 'LN',
    PLACE: 'PL',
    BOULEVARD: 'BLVD',
    CIRCLE: 'CIR',
    TERRACE: 'TER',
    PARKWAY: 'PKWY',
    HIGHWAY: 'HWY',
    NORTH: 'N',
    SOUTH: 'S',
    EAST: 'E',
    WEST: 'W',
  }),
);

/** Equal for "12 Oak Street" and "12 oak st." */
export function propertyKey(text: string): string {
  return plainWords(text)
    .map(word => SHORT_FORMS.get(word) ?? word)
    .join(' ');
}

const STREET_WORDS = new Set([...SHORT_FORMS.values(), 'WAY']);

/** A number, a name and a word for a street: "12 Oak St", but not "50 gal heater". */
export function looksLikeAddress(text: string): boolean {
  const [number = '', , ...rest] = propertyKey(text).split(' ');
  return /^\d/.test(number) && rest.some(word => STREET_WORDS.has(word));
}

/** The one property that a cell names, by its name or address or the start of either. */
export function matchProperty(
  text: string,
  properties: readonly NamedProperty[],
): NamedProperty | undefined {
  const key = propertyKey(text);
  const keysOf = ({ name, address = '' }: NamedProperty): string[] =>
    [name, address].map(propertyKey);
  const tests = [
    ({ name }: NamedProperty) => name === text,
    (one: NamedProperty) => keysOf(one).includes(key),
    (one: NamedProperty) => keysOf(one).some(is => is.startsWith(`${key} `)),
  ];
  for (const test of key ? tests : tests.slice(0, 1)) {
    const [match, another] = properties.filter(test);
    if (match) return another ? undefined : match;
  }
}

const TRAILING_UNIT =
  /[\s,]((?:apt|apartment|unit|suite)\b\.? ?#?|#) ?(\w{1,5})$/i;

/** "12 Oak St, Apt 2" as a building and a unit in it. */
export function splitAddress(text: string): [building: string, unit?: string] {
  const match = TRAILING_UNIT.exec(text);
  if (!match) return [text];
  return [text.slice(0, match.index).trim().replace(/,$/, ''), match[2]];
}
