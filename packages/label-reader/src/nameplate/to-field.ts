import type { ReadField } from '@home-equipment/data/readings';

import type { Raster } from '../image/raster';
import { locate } from '../ocr/locate';

import { CERTAIN } from './evidence';
import type { Finding } from './plate-line';

/** A finding as the reader reports it, with its place on the photo. */
export async function toField<Value>(
  image: Raster,
  { value, patch, confidence, alternatives }: Finding<Value>,
  withStrip: boolean,
): Promise<ReadField<Value>> {
  return {
    value,
    confidence: Math.floor(Math.min(CERTAIN, confidence) * 100) / 100,
    ...(alternatives?.length ? { alternatives } : {}),
    ...(patch && (await locate(image, patch, withStrip))),
  };
}
