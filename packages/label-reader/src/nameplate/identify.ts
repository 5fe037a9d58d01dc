import { needsReview } from '@home-equipment/data/readings';

import type { Raster } from '../image/raster';
import type { TextLine } from '../ocr/read-text';

import { readKnownBrand } from './brand';
import { chooseCodes, layOut } from './candidates';
import { readEquipmentType } from './equipment-type';
import { textOf } from './plate-line';
import { type CodeContext, type CodeFinding, readCode } from './read-code';

export interface Identity {
  model: CodeFinding;
  serial: CodeFinding;
}

/** What a plate's lines say about its maker and kind, given its model. */
export function contextOf(
  lines: TextLine[],
  model: string | null,
  today: string,
): CodeContext {
  const { value: brand } = readKnownBrand(lines, model);
  const { systemType } = readEquipmentType(lines, brand, model);
  return {
    brand,
    type: needsReview(systemType) ? null : systemType.value,
    today,
  };
}

/** Finds and settles the model, and then the serial, whose format depends on the brand and type. */
export async function identify(
  image: Raster,
  seen: TextLine[],
  today: string,
  earlier: TextLine[] = [],
): Promise<Identity> {
  const layout = layOut(seen);
  const lines = [...seen, ...earlier];
  const [likelyModel] = chooseCodes(layout, null).model;
  const likely = readKnownBrand(
    lines,
    likelyModel ? textOf(likelyModel) : null,
  );
  // A brand that is only inferred from a code cannot vouch for that code.
  const printed = readKnownBrand(lines, null).value ? likely.value : null;
  const model = await readCode(
    'model',
    image,
    chooseCodes(layout, printed).model,
    { brand: printed, type: null, today },
    layout.codes,
  );
  const context = contextOf(lines, model.value, today);
  const serials = chooseCodes(layout, context.brand).serial;
  return {
    model,
    serial: await readCode('serial', image, serials, context, layout.codes),
  };
}
