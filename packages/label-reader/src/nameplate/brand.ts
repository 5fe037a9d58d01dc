import type { HomeModule } from '@home-equipment/data/modules';
import {
  type Brand,
  BRANDS,
  findBrand,
  findBrandsInText,
  findModelFamilies,
  findTypesInPlateText,
  plainKey,
  settleSerial,
} from '@home-equipment/equipment-catalog';

import { usualThickness } from '../image/patch';
import type { TextLine } from '../ocr/read-text';

import { bestOf, type Finding, NOT_FOUND, perLine } from './plate-line';
import { editDistance } from './similarity';

interface Sighting {
  brand: Brand;
  line?: TextLine;
  weight: number;
}

const COMPANY =
  /^([A-Z][A-Z&' .-]{2,28}?),? ?(?:INC|CORP(?:ORATION)?|CO(?:MPANY)?|LLC|LTD|GMBH|MFG|MANUFACTURING|INDUSTRIES)(?![A-Z])/;
const PLATE_WORD =
  /LABORATOR|UNDERWR|INTERTEK|TESTING|ASSOCIATION|LISTED|CERTIF|WARN|DANGER|CAUTION|NOTICE|ATTENTION|AVERTISS|ENERG|GUIDE|MODEL|SERIAL|MADE|HOUSEHOLD|ELECTRIC\b|AHRI|IMPORTANT|HEAVY/;
/** Words after which a brand is that of a component, a licensor or a compatible product. */
const ABOUT_ANOTHER =
  /COMPRESSOR|BURNER|VALVE|TRADEMARK|LICEN[SC]E|USE (?:ONLY|WITH)|POWERED BY/;

const spellings = BRANDS.flatMap(brand =>
  [brand.name, ...brand.aliases].map(name => ({ brand, key: plainKey(name) })),
).filter(({ brand }) => !brand.ordinaryWord);

/** Logos are drawn, not typeset, so a name is often read with a letter or two wrong. */
function nearMisses(line: TextLine): Sighting[] {
  const text = plainKey(line.text.replace(/0/g, 'O'));
  return spellings.flatMap(({ brand, key }) => {
    // An emblem before a short name is often read as a letter.
    if (key.length < 5)
      return text.slice(1) === key ? [{ brand, line, weight: 0.4 }] : [];
    const standsAlone = Math.abs(text.length - key.length) <= 2;
    // A logo at the plate's edge can lose its end.
    if (
      text.length >= 10 &&
      key.length > text.length &&
      editDistance(text, key, true) <= 1
    )
      return [{ brand, line, weight: 0.5 }];
    if (!standsAlone && (key.length < 8 || text.length < key.length)) return [];
    const errors = editDistance(key, text, key.length > 5);
    const allowed = Math.floor(key.length / (standsAlone ? 4.5 : 6));
    if (errors > allowed) return [];
    return [{ brand, line, weight: errors <= key.length / 8 ? 0.7 : 0.45 }];
  });
}

const sightingsOn = perLine((line): Sighting[] => {
  const length = plainKey(line.text).length;
  const exact = findBrandsInText(line.text).map(
    ({ brand, matched, via, ordinaryWord }) => {
      const { length: own } = plainKey(matched);
      const standsAlone = length <= own + 2;
      const isSlight = ordinaryWord || own <= 4;
      const opens = plainKey(line.text).startsWith(plainKey(matched));
      const named = standsAlone
        ? ordinaryWord
          ? 0.5
          : isSlight
            ? 0.75
            : 0.95
        : isSlight
          ? opens
            ? 0.37
            : 0.15
          : 0.8;
      const weight = via === 'name' ? named : 0.75;
      return {
        brand,
        line,
        weight: weight * (ABOUT_ANOTHER.test(line.text) ? 0.5 : 1),
      };
    },
  );
  return exact.length > 0 ? exact : nearMisses(line);
});

function sightingsIn(lines: TextLine[]): Sighting[] {
  const usual = usualThickness(lines.map(({ patch }) => patch));
  return lines.flatMap(line => {
    // Large lettering makes a logo of what could be an ordinary word.
    const isLarge = line.patch.thickness > 1.3 * usual;
    return sightingsOn(line).map(seen =>
      isLarge && seen.weight >= 0.5
        ? { ...seen, weight: Math.max(0.8, seen.weight) }
        : seen,
    );
  });
}

/** A model's numbering backs a printed brand, and tells it from its sister brands. Alone, it is a guess. */
function familySightings(model: string, printed: Sighting[]): Sighting[] {
  return findModelFamilies(model).flatMap(({ brands, matchedLength }) =>
    brands.flatMap((name, rank) => {
      const brand = findBrand(name);
      if (!brand) return [];
      const own = printed.some(seen => seen.brand === brand);
      const kin = printed.filter(seen => seen.brand.maker === brand.maker);
      if (own) return [{ brand, weight: 0.7 }];
      const isSole = brands.length === 1;
      if (isSole && kin.length > 0 && kin.every(({ weight }) => weight < 0.9))
        return [{ brand, weight: 0.93 }];
      return [
        {
          brand,
          weight: (isSole && matchedLength >= 6 ? 0.56 : 0.4) / (rank + 1),
        },
      ];
    }),
  );
}

export const titleCase = (text: string): string =>
  text.toLowerCase().replace(/\b[a-z]/g, letter => letter.toUpperCase());

/** A logo is the largest lettering on a plate that is not one of the plate's usual words. */
function logoLine(lines: TextLine[]): TextLine | undefined {
  const usual = usualThickness(lines.map(({ patch }) => patch));
  const names = lines.filter(
    ({ text, confidence, patch }) =>
      /^[A-Z][A-Z&' -]{2,19}[A-Z]$/.test(text.replace(/[®™]/g, '')) &&
      confidence > 0.85 &&
      patch.thickness > 1.2 * usual &&
      !PLATE_WORD.test(text) &&
      findTypesInPlateText(text).length === 0,
  );
  return bestOf(names, ({ patch }) => patch.thickness);
}

/** For a maker that the catalogue lacks: the name before "Inc." or the like, or the logo. Always for review. */
function unknownMaker(lines: TextLine[]): Finding {
  for (const line of lines) {
    const name = COMPANY.exec(
      line.text.replace(/^.*\b(?:BY|FOR)\b:? /, ''),
    )?.[1];
    if (name && !PLATE_WORD.test(name) && line.confidence > 0.9) {
      return {
        value: titleCase(name.trim()),
        confidence: 0.4,
        patch: line.patch,
      };
    }
  }
  const logo = logoLine(lines);
  return logo
    ? {
        value: titleCase(logo.text.replace(/[®™]/g, '')),
        confidence: 0.3,
        patch: logo.patch,
      }
    : NOT_FOUND;
}

/** The brand whose serials alone have this shape, for a plate whose logo could not be read. */
export function brandBySerial(
  serial: string | null,
  module: HomeModule | null,
): Finding | undefined {
  if (!serial || !module) return undefined;
  const fitting = BRANDS.filter(
    ({ name }) =>
      settleSerial({ brand: name, serial, module }).format === 'fits',
  );
  const [first, ...others] = fitting;
  if (!first || others.some(({ maker }) => maker !== first.maker))
    return undefined;
  return {
    value: first.name,
    confidence: 0.4,
    alternatives: others.slice(0, 3).map(({ name }) => name),
  };
}

export function readBrand(lines: TextLine[], model: string | null): Finding {
  const printed = sightingsIn(lines);
  const sightings = [
    ...printed,
    ...(model ? familySightings(model, printed) : []),
  ];
  const ranked = [...new Set(sightings.map(({ brand }) => brand))]
    .map(brand => {
      const own = sightings.filter(seen => seen.brand === brand);
      const seen = own
        .filter(({ line }) => line)
        .sort((a, b) => b.weight - a.weight);
      const inferred = bestOf(
        own.filter(({ line }) => !line),
        ({ weight }) => weight,
      );
      // Repeats add little: a maker's name recurs in addresses and legal lines.
      const doubt =
        (1 - (seen[0]?.weight ?? 0)) *
        (1 - Math.max(0, (seen[1]?.weight ?? 0) - 0.4)) *
        (1 - (inferred?.weight ?? 0));
      return { brand, line: seen[0]?.line, score: 1 - doubt };
    })
    .sort((a, b) => b.score - a.score);
  const [best, second] = ranked;
  if (!best || best.score < 0.38) return unknownMaker(lines);
  const isContested =
    second && second.score > best.score - 0.04 && second.score > 0.5;
  return {
    value: best.brand.name,
    confidence: isContested ? Math.min(0.5, best.score) : best.score,
    alternatives: ranked
      .slice(1, 3)
      .filter(({ score }) => score >= 0.2)
      .map(({ brand }) => brand.name),
    patch: best.line?.patch,
  };
}
