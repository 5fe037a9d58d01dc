import { plainCode } from '@home-equipment/data/words';
import { settleSerial } from '@home-equipment/equipment-catalog';

import type { Barcode } from '../ocr/barcodes';

import type { CodeKind } from './candidates';
import { CERTAIN, DISPUTED } from './evidence';
import { isModelOf, recogniseModel } from './known-model';
import { bestOf } from './plate-line';
import type { CodeContext, CodeFinding } from './read-code';
import { similarity } from './similarity';

const KEYS: Record<CodeKind, RegExp> = {
  model:
    /(?:^|[?&;,\s])(?:M|MN|MOD|MODEL\w*)[=:] ?([A-Z\d][A-Z\d ./-]{2,25})(?![A-Z\d=:])/,
  serial:
    /(?:^|[?&;,\s])(?:S|SN|S\/N|SER|SERIAL\w*)[=:] ?([A-Z\d][A-Z\d-]{3,25})(?![A-Z\d=:])/,
};

/** Confidence in a value that only a barcode gives: with nothing to say which field it is, and with a key that does. */
const UNCONFIRMED = DISPUTED;
const NAMED = 0.9;
/** A barcode proves the characters, but a part number has one too, so it adds only this to the value's place. */
const CONFIRMATION = 0.15;
const SAME_VALUE = 0.65;
const SHORTEST = 4;

/** The separate values in a barcode. Retail codes name a product, not a unit, and are left out. */
function valuesIn({ text, format }: Barcode): string[] {
  if (/EAN|UPC/i.test(format)) return [];
  return text
    .toUpperCase()
    .split(/<[A-Z]{2,3}>|[^A-Z\d ./-]/)
    .flatMap(field => [field.replace(/ /g, ''), ...field.split(/[ /]/)])
    .filter(value => /\d/.test(value) && value.length >= SHORTEST);
}

function isFamiliar(
  kind: CodeKind,
  value: string,
  context: CodeContext,
): boolean {
  if (kind === 'serial')
    return settleSerial({ ...context, serial: value }).format === 'fits';
  return context.brand
    ? isModelOf(value, context.brand)
    : recogniseModel(value).length > 0;
}

/** Confirms, corrects or supplies a model or serial from the plate's barcodes. */
export function applyBarcodes(
  kind: CodeKind,
  read: CodeFinding,
  barcodes: Barcode[],
  context: CodeContext,
): CodeFinding {
  const values = barcodes.flatMap(valuesIn);
  const instead = (value: string, confidence: number): CodeFinding => ({
    value,
    confidence,
    placed: confidence,
    alternatives: read.value ? [read.value] : [],
  });
  if (read.value) {
    const key = plainCode(read.value);
    const confirmed = {
      ...read,
      confidence: Math.min(CERTAIN, read.placed + CONFIRMATION),
      alternatives: [],
    };
    if (values.some(value => plainCode(value) === key)) return confirmed;
    // Some barcodes hold only part of what is printed, or add a prefix to it.
    const nearest = bestOf(values, value => similarity(value, key));
    const lengthGap = nearest
      ? Math.abs(plainCode(nearest).length - key.length)
      : Infinity;
    if (nearest && lengthGap <= 1 && similarity(nearest, key) >= SAME_VALUE) {
      return lengthGap === 0 || isFamiliar(kind, nearest, context)
        ? { ...confirmed, value: nearest }
        : { ...read, alternatives: [nearest, ...(read.alternatives ?? [])] };
    }
    if (read.confidence > UNCONFIRMED) return read;
  }
  const named = barcodes
    .map(({ text }) => KEYS[kind].exec(text.toUpperCase())?.[1]?.trim())
    .find(Boolean);
  const familiar = [named ?? [], values]
    .flat()
    .find(value => isFamiliar(kind, value, context));
  if (familiar)
    return instead(familiar, familiar === named ? NAMED : UNCONFIRMED);
  return named && !read.value ? instead(named, UNCONFIRMED) : read;
}
