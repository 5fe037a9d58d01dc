import {
  decodeCapacity,
  findEquipmentType,
  typeLineage,
} from '@home-equipment/equipment-catalog';

import type { TextLine } from '../ocr/read-text';

import { placement } from './placement';
import {
  bestOf,
  type Finding,
  NOT_FOUND,
  patchOf,
  type Span,
  spansMatching,
  weakestChar,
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

/** In order of preference, where a plate gives several. */
const MEASURES: Measure[] = [
  {
    unit: 'gal',
    printed: '\\(? ?(?:U\\.? ?S\\.? ?)?GAL(?:LONS?|S)?(?![A-Z]| ?/| PER)',
    heading: /CAPACITY|U\.? ?S\.? ?GAL\w*/g,
    range: [2, 1000],
    sizes: /^(?!.*tankless).*(?:water-heater|tank|hot-tub)/,
  },
  { unit: 'tons', printed: '-? ?TONS?\\b', range: [1, 25], sizes: /hvac/ },
  {
    unit: 'BTU/h',
    printed: 'BTU',
    heading: /INPUT|BTU ?\/? ?HR?|COOLING CAPACITY/g,
    range: [5000, 999_000],
    sizes: /hvac|heater/,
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
    heading: /\bT?H\.?P\b/g,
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
  '(?<![\\d.,/-])(\\d{1,3}[,. ]\\d{3}|[1-3]/[2-4]|\\d+(?:[.,]\\d{1,2})?)(?![\\d/])';
const PREFERRED = /INPUT|CAP|NOM|RATED|MAIN|TOTAL/;
const SECONDARY = /OUTPUT|MIN|FIRST|RECOVERY|WEIGHT|CHARGE|LOW/;

function amountOf(figure: string): number {
  const [whole = '', parts = '1'] = figure
    .replace(/[,. ](?=\d{3}$)/, '')
    .replace(',', '.')
    .split('/');
  return Number(whole) / Number(parts);
}

function printedIn(
  lines: TextLine[],
  { unit, printed, heading, range }: Measure,
): Finding | undefined {
  const figures = (suffix: string) => {
    const pattern = new RegExp(FIGURE + suffix, 'g');
    return lines.flatMap(line => spansMatching(line, pattern));
  };
  const headings = heading
    ? lines.flatMap(line => spansMatching(line, heading))
    : [];
  const wording = ({ line }: Span) =>
    PREFERRED.test(line.text) ? 1 : SECONDARY.test(line.text) ? 0.6 : 0.85;
  const found = [
    ...figures(` ?(?:${printed})`).map(span => ({
      span,
      score: 0.92 * wording(span),
    })),
    ...figures('(?! ?[A-Z])').map(span => ({
      span,
      score:
        0.8 *
        Math.max(
          0,
          ...headings.map(
            label => placement(label, span, lines) * wording(label),
          ),
        ),
    })),
  ]
    .map(({ span, score }) => ({
      span,
      score,
      amount: amountOf(span.match[1]!),
    }))
    .filter(
      ({ score, amount }) =>
        score >= 0.4 && amount >= range[0] && amount <= range[1],
    );
  // Of equals the largest wins: input over output, high fire over low.
  const best = bestOf(
    found,
    ({ score, amount }) => score + amount / range[1] / 100,
  );
  return (
    best && {
      value: `${best.amount.toLocaleString('en-US', { maximumFractionDigits: 2 })} ${unit}`,
      confidence: best.score * Math.sqrt(weakestChar(best.span)),
      patch: patchOf(best.span),
    }
  );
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
    .map(measure => printedIn(lines, measure))
    .find(Boolean);
  const coded = model.value
    ? decodeCapacity({ brand, model: model.value, type })?.text
    : undefined;
  if (!coded) return printed ?? NOT_FOUND;
  if (printed?.value === coded) return { ...printed, confidence: 0.97 };
  const fromModel = {
    value: coded,
    confidence: Math.min(0.85, model.confidence),
    patch: model.patch,
  };
  if (!printed) return fromModel;
  return printed.confidence >= 0.6
    ? { ...printed, alternatives: [coded] }
    : { ...fromModel, alternatives: [printed.value!] };
}
