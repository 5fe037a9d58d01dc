import { countBy, maxBy, medianBy, uniq } from 'es-toolkit';

import { plainCode } from '@home-equipment/data/words';
import {
  type Brand,
  findBrand,
  findBrandsInText,
  findModelFamilies,
  modelKey,
} from '@home-equipment/equipment-catalog';

import type { PageText } from './page-text';
import { isCode, trimCode } from './part-words';

export interface Unit {
  brand?: string | null;
  model?: string | null;
}

/** What a manual names in place of the asset's brand or model. */
export interface WrittenFor {
  brand?: string;
  models: string[];
}

const MODEL_LIST =
  /\bmodels?\b(?: ?(?:nos?\b\.?|numbers?|names?|#))?[\s:]*((?:[A-Z\d*][A-Z\d*./-]{3,}(?:[\s,&]|and\b)*){1,40})/gi;
const FAMILY_LETTERS = 3;
const SERIES_LETTERS = 5;
const DOCUMENT_NUMBER = /(?:-.+){3}|^\d+-/;
const TITLE_SIZE = 1.4;
const MAX_MODELS_NAMED = 6;
const PAGES_AT_EACH_END = 3;

/** A heading such as "060", "GF80-060" or "GF80*" fits the models that hold it. */
export function fitsModel(heading: string, model: string): boolean {
  const key = plainCode(model);
  return heading.split(/[\s,/&]+/).some(name => {
    const printed = plainCode(name);
    return (
      /\d/.test(printed) &&
      printed.length > 1 &&
      (key.includes(printed) || (key.length > 3 && printed.startsWith(key)))
    );
  });
}

/** The models on a cover: those after the word "model", in a title's large type, in a family, or known to the catalogue. */
export function coverModels({ text, runs }: PageText): string[] {
  const codesIn = (words: string): string[] =>
    uniq(
      words
        .replace(/(?<=[A-Z]) - (?=\d)/g, '-')
        .split(/[\s,]+/)
        .map(trimCode),
    ).filter(word => isCode(word) && /[A-Z]/.test(word));
  const codes = codesIn(text);
  const familyOf = (code: string): string => code.slice(0, FAMILY_LETTERS);
  const usualHeight = medianBy(runs, run => run[4]);
  const families = countBy(codes, familyOf);
  return uniq([
    ...[...text.matchAll(MODEL_LIST)].flatMap(match => codesIn(match[1]!)),
    ...runs.flatMap(([title, , , , height]) =>
      height > usualHeight * TITLE_SIZE &&
      /^\S+$/.test(title) &&
      !DOCUMENT_NUMBER.test(title)
        ? codesIn(title)
        : [],
    ),
    ...codes.filter(
      code =>
        families[familyOf(code)]! > 2 || findModelFamilies(code).length > 0,
    ),
  ]);
}

/** How the models on a cover begin: "G12" for the G12R-110, "MUZF" for the MUZ-FS06NA. */
export function coverSeries({ text }: PageText): string[] {
  const models = text.match(/\b[A-Z][A-Z-]{0,7}\d\d[A-Z\d-]*/g) ?? [];
  return uniq(models.map(model => plainCode(model).slice(0, SERIES_LETTERS)));
}

/** A manual shortens models to a series, or puts stars for the letters that vary. */
function namesModel(text: string, model: string): boolean {
  const key = modelKey(model);
  return (
    text.replaceAll(' - ', '-').match(/[A-Z\d*][A-Z\d*./-]{2,30}/g) ?? []
  ).some(word => {
    const printed = word.replace(/[./-]/g, '');
    const start = printed.slice(0, Math.min(key.length, SERIES_LETTERS));
    return (
      /[A-Z\d]{3}/.test(start) &&
      (/\d/.test(start) || start.length > FAMILY_LETTERS) &&
      [...start].every((char, at) => char === '*' || char === key[at])
    );
  });
}

/** A logo is often a picture, so a brand's absence shows nothing: another must be named in its place. */
function otherBrand(pages: PageText[], brand: string): Brand | undefined {
  const key = modelKey(brand);
  const ends = uniq([
    ...pages.slice(0, PAGES_AT_EACH_END),
    ...pages.slice(-PAGES_AT_EACH_END),
  ]);
  if (!key || ends.some(({ text }) => plainCode(text).includes(key)))
    return undefined;
  const mentions = ends.flatMap(({ text }, at) =>
    findBrandsInText(text).map(mention => ({ ...mention, isCover: at === 0 })),
  );
  const maker = findBrand(brand)?.maker;
  if (mentions.some(mention => mention.brand.maker === maker)) return undefined;
  const named = mentions.filter(({ ordinaryWord }) => !ordinaryWord);
  const counts = countBy(named, mention => mention.brand.name);
  const weigh = ({
    brand: { name },
    isCover,
    via,
  }: (typeof named)[number]): number =>
    counts[name]! + Number(isCover || via !== 'name');
  const likeliest = maxBy(named, weigh);
  return likeliest && weigh(likeliest) > 1 ? likeliest.brand : undefined;
}

/** Undefined unless the manual names another brand than the unit's, or only other models. */
export function findWrittenFor(
  pages: PageText[],
  { brand, model }: Unit,
): WrittenFor | undefined {
  if (!pages[0]) return undefined;
  // A manual that names the model is its manual, whoever put a badge on it.
  if (
    modelKey(model ?? '') &&
    pages.some(({ text }) => namesModel(text, model!))
  )
    return undefined;
  const other = otherBrand(pages, brand ?? '');
  const models = other || modelKey(model ?? '') ? coverModels(pages[0]) : [];
  return other || models.length > 0
    ? { brand: other?.name, models: models.slice(0, MAX_MODELS_NAMED) }
    : undefined;
}
