import { plainCode } from '@home-equipment/data/words';
import {
  type Brand,
  type BrandMention,
  BRANDS,
  findBrandsInText,
} from '@home-equipment/equipment-catalog';

import { usualThickness } from '../image/patch';
import type { TextLine } from '../ocr/read-text';

import { lineAfter } from './placement';
import { perLine } from './plate-line';
import { editDistance } from './similarity';
import { isWording } from './wording';

export interface Sighting {
  brand: Brand;
  line?: TextLine;
  weight: number;
}

/** How far each way of seeing a catalogue brand proves it. */
const WEIGHT = {
  alone: 0.95,
  inText: 0.8,
  /** A company or web address may be that of a sister brand's maker. */
  company: 0.75,
  shortAlone: 0.75,
  wordAlone: 0.5,
  /** A short name or an ordinary word that opens a line, and one further in. */
  opening: 0.37,
  inPassing: 0.15,
  /** Large lettering makes a logo of a fair sighting. */
  logo: 0.8,
  barelyMisread: 0.7,
  misread: 0.45,
  /** Many words are one letter from a short name, so it counts only in large lettering or beside its model. */
  shortMisread: 0.3,
  /** A logo at the plate's edge can lose its end, and an emblem before a short name is often read as a letter. */
  cutOff: 0.5,
  afterEmblem: 0.4,
  /** A factor, where the line is about a component, a licensor or a compatible product. */
  aboutAnother: 0.5,
};
const SHORT_NAME = 4;
/** Letters that a name needs for each misread one, or ordinary words would pass for it. */
const DISTINCTIVE = 8;
/** A line with no more than this many other characters holds only the name. */
const STRAY_CHARS = 2;
/** One letter in so many may be misread: in a name alone on its line, in one within text, and in one that is as good as exact. */
const LETTERS_PER_ERROR = { alone: 4.5, inText: 12, barely: 9 };
const SHORTEST_CUT_OFF = 10;
/** Times the plate's usual line. */
export const LARGE = 1.3;

const ABOUT_ANOTHER =
  /COMPRESSOR|BURNER|VALVE|MOTOR|CUSTOMER|TRADEMARK|LICEN[SC]E|USE (?:ONLY|WITH)|(?:POWERED|CONTROLLED) BY/;
export const COMPANY_SUFFIX =
  'INC|CORP(?:ORATION)?|COMPANY|LLC|LTD|LIMITED|PTY|GMBH|MANUFACTURING|INDUSTRIES|INTERNAT';
const OPENS_WITH_SUFFIX = new RegExp(`^(?:${COMPANY_SUFFIX})`);

const SPELLINGS = BRANDS.filter(brand => !brand.ordinaryWord)
  .flatMap(brand =>
    [brand.name, ...brand.aliases].map(name => ({
      brand,
      key: plainCode(name),
    })),
  )
  .filter(({ key }) => !isWording(key, 1));

function misreadWeight(key: string, text: string): number {
  if (key.length <= SHORT_NAME)
    return text.slice(1) === key && key.length > 2 ? WEIGHT.afterEmblem : 0;
  if (text.length < key.length - STRAY_CHARS)
    return text.length >= SHORTEST_CUT_OFF &&
      editDistance(text, key.slice(0, text.length + 1), true) <= 1
      ? WEIGHT.cutOff
      : 0;
  const isAlone = text.length <= key.length + STRAY_CHARS;
  const allowed = Math.floor(
    key.length / LETTERS_PER_ERROR[isAlone ? 'alone' : 'inText'],
  );
  // With so few errors, one of these pieces is whole: a far cheaper test than the distance.
  const piece = Math.floor(key.length / (allowed + 1));
  let hasPiece = false;
  for (let i = 0; i <= allowed && allowed > 0; i++)
    hasPiece ||= text.includes(key.slice(i * piece, (i + 1) * piece));
  if (!hasPiece) return 0;
  const errors = editDistance(key, text, key.length > DISTINCTIVE);
  if (errors > allowed) return 0;
  if (key.length < DISTINCTIVE * errors) return WEIGHT.shortMisread;
  return errors <= key.length / LETTERS_PER_ERROR.barely
    ? WEIGHT.barelyMisread
    : WEIGHT.misread;
}

/** Logos are drawn, not typeset, so a name is often read with a letter or two wrong. */
function misreadNames(line: TextLine): Sighting[] {
  const text = plainCode(line.text.replace(/0/g, 'O'));
  if (isWording(line.text)) return [];
  return SPELLINGS.flatMap(({ brand, key }) => {
    const weight = misreadWeight(key, text);
    return weight > 0 ? { brand, line, weight } : [];
  });
}

function mentionWeight(
  { matched, via, ordinaryWord }: BrandMention,
  lineText: string,
): number {
  if (via !== 'name') return WEIGHT.company;
  const [text, name] = [plainCode(lineText), plainCode(matched)];
  const isAlone = text.length <= name.length + STRAY_CHARS;
  if (OPENS_WITH_SUFFIX.test(text.slice(text.indexOf(name) + name.length)))
    return WEIGHT.inText;
  // "WATTS" and "AIR TEMP" are on plates of every make.
  if (isWording(matched, 1) && (ordinaryWord || !isAlone))
    return WEIGHT.inPassing;
  if (!ordinaryWord && name.length > SHORT_NAME)
    return isAlone ? WEIGHT.alone : WEIGHT.inText;
  if (isAlone) return ordinaryWord ? WEIGHT.wordAlone : WEIGHT.shortAlone;
  return text.startsWith(name) ? WEIGHT.opening : WEIGHT.inPassing;
}

function namesIn(text: string, line: TextLine): Sighting[] {
  const share = ABOUT_ANOTHER.test(text) ? WEIGHT.aboutAnother : 1;
  return findBrandsInText(text).map(mention => ({
    brand: mention.brand,
    line,
    weight: mentionWeight(mention, text) * share,
  }));
}

const sightingsOn = perLine(line => {
  const exact = namesIn(line.text, line);
  return exact.length > 0 ? exact : misreadNames(line);
});

function asLogo(weight: number): number {
  if (weight === WEIGHT.shortMisread) return WEIGHT.misread;
  return weight >= WEIGHT.wordAlone ? Math.max(WEIGHT.logo, weight) : weight;
}

/** The catalogue's brands that are printed on a plate. */
export function sightBrands(lines: TextLine[]): Sighting[] {
  const usual = usualThickness(lines.map(({ patch }) => patch));
  return lines.flatMap(line => {
    const own = sightingsOn(line);
    // A name can run over two lines, and be another's for it: "Mitsubishi", "Heavy Industries".
    const next = own.length > 0 && lineAfter(line, lines);
    const longer = next
      ? namesIn(`${line.text} ${next.text}`, line).filter(
          ({ brand }) =>
            ![...own, ...namesIn(next.text, next)].some(
              seen => seen.brand === brand,
            ),
        )
      : [];
    const isLarge = line.patch.thickness > LARGE * usual;
    return (longer.length > 0 ? longer : own).map(seen =>
      isLarge ? { ...seen, weight: asLogo(seen.weight) } : seen,
    );
  });
}
