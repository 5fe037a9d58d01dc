import type { Raster } from '../image/raster';
import type { TextLine } from '../ocr/read-text';

import { readBrand } from './brand';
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
  const { value: brand } = readBrand(lines, model);
  const { systemType } = readEquipmentType(lines, brand, model);
  return {
    brand,
    type: systemType.confidence >= 0.6 ? systemType.value : null,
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
  const likelyBrand = readBrand(
    lines,
    likelyModel ? textOf(likelyModel) : null,
  );
  const codes = chooseCodes(layout, likelyBrand.value);
  // A brand that is only inferred from the model cannot vouch for that model's spelling.
  const printedBrand = readBrand(lines, null).value ? likelyBrand.value : null;
  const model = await readCode('model', image, codes.model, {
    brand: printedBrand,
    type: null,
    today,
  });
  const serial = await readCode(
    'serial',
    image,
    codes.serial,
    contextOf(lines, model.value, today),
  );
  return { model, serial };
}
