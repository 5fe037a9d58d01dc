import { needsReview } from '@home-equipment/data/readings';
import {
  findEquipmentType,
  typeLineage,
} from '@home-equipment/equipment-catalog';
import { describeModel } from '@home-equipment/equipment-catalog/describe-model';

import type { TextLine } from '../ocr/read-text';

import { DISPUTED, MAX_ALTERNATIVES } from './evidence';
import { placement } from './placement';
import {
  bestOf,
  type Finding,
  NOT_FOUND,
  patchOf,
  type Span,
  spansMatching,
  weakestChar,
  withZeros,
} from './plate-line';

interface Measure {
  unit: string;
  /** The unit as plates print it. */
  printed: string;
  /** A heading under or beside which the bare figure may stand. */
  heading?: RegExp;
  range: [number, number];
  /** The equipment types and modules that are sized in this unit. */
  sizes: RegExp;
}

const TANK = '(?!.*tankless).*(?:water-heater|tank|hot-tub)';

/** In order of preference, where a plate gives several. */
const MEASURES: Measure[] = [
  {
    unit: 'gal',
    printed: '\\(? ?(?:U\\.? ?S\\.? ?)?GAL(?:LONS?|S)?(?![A-Z]| ?/| PER)',
    heading: /CAPACITY|U\.? ?S\.? ?GAL\w*/g,
    range: [2, 1000],
    sizes: new RegExp(`^${TANK}`),
  },
  { unit: 'tons', printed: '-? ?TONS?\\b', range: [1, 25], sizes: /hvac/ },
  {
    unit: 'BTU/h',
    printed: 'BTU',
    heading: /INPUT|BTU ?\/? ?HR?|COOLING CAPACITY/g,
    range: [5000, 999_000],
    sizes: new RegExp(`^(?!${TANK}).*(?:hvac|heater)`),
  },
  {
    unit: 'cu ft',
    printed: 'CU\\.? ?F(?:EE)?T|CUBIC ?F',
    range: [0.5, 35],
    sizes: /appliances/,
  },
  { unit: 'kg', printed: 'KG', range: [3, 25], sizes: /\b(?:washer|dryer)/ },
  { unit: 'lb', printed: 'LBS?', range: [8, 50], sizes: /\b(?:washer|dryer)/ },
  {
    unit: 'HP',
    printed: 'T?H\\.? ?P\\b',
    heading: /\bT?H\.?P(?![A-Z])/g,
    range: [0.1, 500],
    sizes: /pump|motor|disposal|opener|compressor|^$/,
  },
  {
    unit: 'kW',
    printed: 'KW(?!H)',
    heading: /\bKW\b/g,
    range: [0.1, 200],
    sizes: /solar|generator|electric-furnace|tankless|charger|^$/,
  },
  {
    unit: 'A',
    printed: 'A(?:MPS?|MPERES?)?\\b',
    heading: /MAINS? RATING|\bAMPS\b/g,
    range: [30, 800],
    sizes: /^(?!.*generator).*electrical/,
  },
  {
    unit: 'W',
    printed: 'W(?:ATTS|P)?\\b',
    range: [100, 30_000],
    sizes: /solar|generator/,
  },
];
const FIGURE =
  '(?<![\\d,/-]|(?<![A-Z])\\.)(\\d{1,3}[,. ]\\d{3}|[1-4]/(?:10|[2-8])|\\d+(?:[.,]\\d{1,2})?)(?![\\d/])';
const PREFERRED = /NPUT|ENTREE|CAP|NOM|RATED|MAIN|TOTAL|COOLING/;
const SECONDARY = /MIN|FIRST|RECOVERY|WEIGHT|CHARGE|LOW/;
/** What a burner gives out, where its size is what it takes in. */
const HEAT_OUTPUT = /OUTPUT|SORTIE|HEATING ?CAP|\bNET/;
const CAPTION = /NPUT|OUTPUT|CAPACITY|COOLING|RECOVERY/g;
/** How surely a figure is in a unit: with the unit after it, or only by a heading. */
const FIT = { withUnit: 0.92, byHeading: 0.8 };
/** Factors for a figure's caption. */
const CAPTIONED = { preferred: 1, none: 0.85, secondary: 0.6 };
/** How well a figure must be placed to have a heading, and to own a unit in a box of its own. */
const PLACED = { heading: 0.5, unit: 0.9 };
const MIN_SCORE = 0.4;
/** Of equals the largest wins: input over output, high fire over low. */
const PER_SIZE = 0.01;
/** A size that is both printed and coded in the model, and one that is only coded. */
const AGREED = 0.97;
const CODED = 0.85;

function amountOf(figure: string): number {
  const [whole = '', parts = '1'] = figure
    .replace(/[,. ](?=\d{3}$)/, '')
    .replace(',', '.')
    .split('/');
  return Number(whole) / Number(parts);
}

/** The words that say what a figure is: those before it on its line, or else the heading that it stands by. */
function captionOf(figure: Span, lines: TextLine[]): string {
  const own = wordsAround(figure);
  if ([PREFERRED, SECONDARY, HEAT_OUTPUT].some(words => words.test(own)))
    return own;
  const fit = (heading: Span) => placement(heading, figure);
  const heading = bestOf(
    lines.flatMap(line => spansMatching(line, CAPTION)),
    fit,
  );
  return heading && fit(heading) > PLACED.heading ? wordsAround(heading) : own;
}

/** A line can hold several ratings, so this stops at the figures on either side. */
function wordsAround({ line: { text }, start, end }: Span): string {
  const before = text.slice(0, start).split(/\d/).at(-1)!;
  const after = text.slice(end);
  return before + text.slice(start, end) + (/\d/.test(after) ? '' : after);
}

function printedIn(
  lines: TextLine[],
  { unit, printed, heading, range }: Measure,
): Finding | undefined {
  const figures = (suffix: string) => {
    const pattern = new RegExp(FIGURE + suffix, 'g');
    return lines
      .flatMap(line => spansMatching(line, pattern))
      .map(span => ({ span, amount: amountOf(span.match[1]!) }))
      .filter(({ amount }) => amount >= range[0] && amount <= range[1]);
  };
  const headings = heading
    ? lines.flatMap(line => spansMatching(line, heading))
    : [];
  // A wide space puts a figure and its unit in boxes of their own.
  const loneUnit = new RegExp(`^(?:${printed})\\D{0,4}$`, 'g');
  const units = lines.flatMap(line => spansMatching(line, loneUnit));
  const isNextTo = (figure: Span, span: Span) =>
    unit.length > 1 && placement(figure, span) > PLACED.unit;
  const isHeat = unit === 'BTU/h';
  const wording = (caption: string) => {
    if (SECONDARY.test(caption) || (isHeat && HEAT_OUTPUT.test(caption)))
      return CAPTIONED.secondary;
    return PREFERRED.test(caption) ? CAPTIONED.preferred : CAPTIONED.none;
  };
  const found = [
    ...figures(` ?(?:${printed})`).map(figure => ({
      ...figure,
      fit: FIT.withUnit,
    })),
    ...figures('(?! ?[A-Z])').map(figure => ({
      ...figure,
      fit: units.some(span => isNextTo(figure.span, span))
        ? FIT.withUnit
        : FIT.byHeading *
          Math.max(0, ...headings.map(label => placement(label, figure.span))),
    })),
  ]
    .filter(({ fit }) => fit >= MIN_SCORE)
    .map(figure => {
      const weight = wording(captionOf(figure.span, lines));
      return { ...figure, weight, score: figure.fit * weight };
    })
    .filter(({ score }) => score >= MIN_SCORE);
  const best = bestOf(
    found,
    ({ score, amount }) => score + (PER_SIZE * amount) / range[1],
  );
  if (!best) return undefined;
  const shown = ({ amount }: typeof best) =>
    `${amount.toLocaleString('en-US', { maximumFractionDigits: 2 })} ${unit}`;
  // A burner's plate has several heat ratings, and the one that was read may be any of them.
  const isOpen = isHeat && best.weight < CAPTIONED.preferred;
  const others = found.filter(({ amount }) => isOpen && amount !== best.amount);
  return {
    value: shown(best),
    confidence: Math.min(
      isOpen ? DISPUTED : 1,
      best.score * Math.sqrt(weakestChar(best.span)),
    ),
    alternatives: [...new Set(others.map(shown))].slice(0, MAX_ALTERNATIVES),
    patch: patchOf(best.span),
  };
}

/** The size that matters for this kind of equipment, as printed or as coded in the model. */
export function readCapacity(
  lines: TextLine[],
  brand: string | null,
  model: Finding,
  type: string | null,
): Finding {
  const kinds = [
    ...typeLineage(type),
    findEquipmentType(type)?.module ?? '',
  ].join(' ');
  const printed = MEASURES.filter(({ sizes }) => sizes.test(kinds))
    .map(measure => printedIn(lines.map(withZeros), measure))
    .find(Boolean);
  const coded = model.value
    ? describeModel({ brand, model: model.value, type }).capacity
    : undefined;
  if (!coded) return printed ?? NOT_FOUND;
  if (printed?.value === coded) return { ...printed, confidence: AGREED };
  const fromModel = {
    value: coded,
    confidence: Math.min(CODED, model.confidence),
    patch: model.patch,
  };
  if (!printed) return fromModel;
  return !needsReview(printed)
    ? { ...printed, alternatives: [coded] }
    : { ...fromModel, alternatives: [printed.value!] };
}
