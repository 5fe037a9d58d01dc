import { groupBy } from 'es-toolkit';

import type { HomeModule } from '@home-equipment/data/modules';
import {
  BRANDS,
  findBrand,
  settleSerial,
} from '@home-equipment/equipment-catalog';

import type { TextLine } from '../ocr/read-text';

import { sightBrands, type Sighting } from './brand-sightings';
import { DISPUTED, either, MAX_ALTERNATIVES, TIE } from './evidence';
import { recogniseModel } from './known-model';
import { type Finding, NOT_FOUND } from './plate-line';
import { readUnknownMaker } from './unknown-maker';

/** How far a model's numbering proves a brand. */
const BY_MODEL = {
  /** The brand is printed too. */
  backing: 0.7,
  /** Only its maker is printed, and the model is this brand's alone. */
  sister: 0.93,
  /** Nothing of it is printed. A long match with one brand's numbering is the better guess. */
  telling: 0.56,
  guess: 0.4,
};
const BY_SERIAL = 0.4;
/** A sighting this good is the plate's own logo, which no model overrules. */
const LOGO = 0.9;
/** A maker's name recurs in addresses and legal lines, so a second sighting counts for this much less. */
const REPEAT_DISCOUNT = 0.4;
const MIN_SCORE = 0.38;
const MIN_ALTERNATIVE = 0.4;

/** A model's numbering backs a printed brand, and tells it from its sister brands. Alone, it is a guess. */
function inferFrom(model: string, printed: Sighting[]): Sighting[] {
  return recogniseModel(model).flatMap(({ brands, isTelling }) =>
    brands.flatMap((name, rank) => {
      const brand = findBrand(name)!;
      const kin = printed.filter(seen => seen.brand.maker === brand.maker);
      const isSole = brands.length === 1;
      if (kin.some(seen => seen.brand === brand))
        return { brand, weight: BY_MODEL.backing };
      const isMakerPrinted =
        kin.some(({ weight }) => weight >= MIN_SCORE) &&
        kin.every(({ weight }) => weight < LOGO);
      if (isSole && isMakerPrinted) return { brand, weight: BY_MODEL.sister };
      const weight = isSole && isTelling ? BY_MODEL.telling : BY_MODEL.guess;
      return { brand, weight: weight / (rank + 1) };
    }),
  );
}

/** The catalogue's brand that is printed on a plate or, given its model, follows from it. */
export function readKnownBrand(
  lines: TextLine[],
  model: string | null,
): Finding {
  const printed = sightBrands(lines);
  const sightings = [
    ...printed,
    ...(model ? inferFrom(model, printed) : []),
  ].sort((a, b) => b.weight - a.weight);
  const [best, ...others] = Object.entries(
    groupBy(sightings, ({ brand }) => brand.name),
  )
    .map(([name, own]) => {
      const [first, second] = own.filter(({ line }) => line);
      const score = either(
        first?.weight ?? 0,
        Math.max(0, (second?.weight ?? 0) - REPEAT_DISCOUNT),
        own.find(({ line }) => !line)?.weight ?? 0,
      );
      return { name, line: first?.line, score };
    })
    .sort((a, b) => b.score - a.score);
  if (!best || best.score < MIN_SCORE) return NOT_FOUND;
  const isContested = others.some(({ score }) => score > best.score - TIE);
  return {
    value: best.name,
    confidence: Math.min(best.score, isContested ? DISPUTED : 1),
    alternatives: others
      .filter(({ score }) => score >= MIN_ALTERNATIVE)
      .slice(0, MAX_ALTERNATIVES)
      .map(({ name }) => name),
    patch: best.line?.patch,
  };
}

/** A doubtful catalogue brand gives way to a maker that is printed more plainly. */
export function readBrand(lines: TextLine[], model: string | null): Finding {
  const known = readKnownBrand(lines, model);
  if (known.confidence > DISPUTED) return known;
  const other = readUnknownMaker(lines);
  return other.confidence > known.confidence
    ? { ...other, alternatives: known.value ? [known.value] : [] }
    : known;
}

/** The brand whose serials alone have this shape, for a plate whose logo could not be read. */
export function brandBySerial(
  serial: string | null,
  module: HomeModule | null,
): Finding {
  if (!serial || !module) return NOT_FOUND;
  const [first, ...others] = BRANDS.filter(
    ({ name }) =>
      settleSerial({ brand: name, serial, module }).format === 'fits',
  );
  if (!first || others.some(({ maker }) => maker !== first.maker))
    return NOT_FOUND;
  return {
    value: first.name,
    confidence: BY_SERIAL,
    alternatives: others.slice(0, MAX_ALTERNATIVES).map(({ name }) => name),
  };
}
