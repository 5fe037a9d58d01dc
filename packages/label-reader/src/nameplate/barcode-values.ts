import {
  findModelFamilies,
  plainKey,
  settleSerial,
} from '@home-equipment/equipment-catalog';

import type { Barcode } from '../ocr/barcodes';

import type { CodeKind } from './candidates';
import { bestOf } from './plate-line';
import type { CodeContext, CodeFinding } from './read-code';
import { similarity } from './similarity';

const KEYS: Record<CodeKind, RegExp> = {
  model:
    /(?:^|[?&;,\s])(?:M|MN|MOD|MODEL\w*)[=:] ?([A-Z\d][A-Z\d ./-]{2,25})(?![A-Z\d=:])/,
  serial:
    /(?:^|[?&;,\s])(?:S|SN|S\/N|SER|SERIAL\w*)[=:] ?([A-Z\d][A-Z\d-]{3,25})(?![A-Z\d=:])/,
};

/** A value that only a barcode gives, with nothing to say which field it is. */
const UNCONFIRMED = 0.55;

/** The separate values in a barcode. Retail codes name a product, not a unit, and are left out. */
function valuesIn({ text, format }: Barcode): string[] {
  if (/EAN|UPC/i.test(format)) return [];
  return text
    .toUpperCase()
    .split(/<[A-Z]{2,3}>|[^A-Z\d ./-]/)
    .flatMap(field => [field.replace(/ /g, ''), ...field.split(/[ /]/)])
    .filter(value => /\d/.test(value) && value.length >= 4);
}

function isFamiliar(
  kind: CodeKind,
  value: string,
  context: CodeContext,
): boolean {
  return kind === 'serial'
    ? settleSerial({ ...context, serial: value }).format === 'fits'
    : findModelFamilies(value).some(
        ({ brands }) => !context.brand || brands.includes(context.brand),
      );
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
    const key = plainKey(read.value);
    // A barcode proves the characters, but a part number has one too.
    const confirmed = {
      ...read,
      confidence: Math.min(0.99, read.placed + 0.15),
      alternatives: [],
    };
    if (values.some(value => plainKey(value) === key)) return confirmed;
    // Some barcodes hold only part of what is printed, or add a prefix to it.
    const nearest = bestOf(values, value => similarity(value, key));
    const lengthGap = nearest
      ? Math.abs(plainKey(nearest).length - key.length)
      : Infinity;
    if (nearest && lengthGap <= 1 && similarity(nearest, key) >= 0.65) {
      return lengthGap === 0 || isFamiliar(kind, nearest, context)
        ? { ...confirmed, value: nearest }
        : { ...read, alternatives: [nearest, ...(read.alternatives ?? [])] };
    }
    const embedded = [read.value, ...(read.alternatives ?? [])].find(
      text =>
        text.length >= 7 &&
        values.some(value => plainKey(value).includes(plainKey(text))),
    );
    if (embedded)
      return {
        ...read,
        value: embedded,
        confidence: Math.min(read.placed, Math.max(read.confidence, 0.7)),
        alternatives: [],
      };
    if (read.confidence > UNCONFIRMED) return read;
  }
  const named = barcodes
    .map(({ text }) => KEYS[kind].exec(text.toUpperCase())?.[1]?.trim())
    .find(Boolean);
  const familiar = [named ?? [], values]
    .flat()
    .find(value => isFamiliar(kind, value, context));
  if (familiar)
    return instead(familiar, familiar === named ? 0.9 : UNCONFIRMED);
  return named && !read.value ? instead(named, UNCONFIRMED) : read;
}
