import {
  type NameplateReading,
  needsReview,
  type ReadField,
} from '@home-equipment/data/readings';
import { plainKey } from '@home-equipment/equipment-catalog';

import { loadImage } from '../image/open-image';
import type { Raster } from '../image/raster';
import { readBarcodes } from '../ocr/barcodes';
import { locate } from '../ocr/locate';
import type { TextLine } from '../ocr/read-text';

import { applyBarcodes } from './barcode-values';
import { brandBySerial, readBrand } from './brand';
import { layOut } from './candidates';
import { readCapacity } from './capacity';
import { readEquipmentType } from './equipment-type';
import { contextOf, identify, type Identity } from './identify';
import { readMadeDate } from './made-date';
import { type Finding, NOT_FOUND } from './plate-line';
import { type CodeFinding, DISPUTED } from './read-code';
import { similarity } from './similarity';
import { glance, lookCloser, viewAround } from './survey';

export interface NameplateRequest {
  path: string;
  /** Add to each field the strip of photo that it was read from. */
  strips?: boolean;
}

/** The longer side of the copy that lines are read from. */
const READ_SIDE = 2048;
const CODE_KINDS = ['model', 'serial'] as const;

function prefersFirst(first: CodeFinding, second: CodeFinding): boolean {
  const [a, b] = [plainKey(first.value ?? ''), plainKey(second.value ?? '')];
  if (similarity(a, b) < 0.4) return first.placed >= second.placed;
  // A look is likelier to clip a character than to invent one.
  if (
    a !== b &&
    (a.includes(b) || b.includes(a)) &&
    Math.min(first.confidence, second.confidence) > 0.3
  )
    return a.length > b.length;
  return first.confidence > second.confidence;
}

/** The surer of two looks at one value, with the other as an alternative. */
function reconcile(first: CodeFinding, second: CodeFinding): CodeFinding {
  const [best, other] = prefersFirst(first, second)
    ? [first, second]
    : [second, first];
  if (!other.value || plainKey(other.value) === plainKey(best.value ?? ''))
    return best;
  return {
    ...best,
    confidence: Math.min(
      best.confidence,
      other.placed >= 0.7 && other.confidence > 0.05 ? DISPUTED : 1,
    ),
    alternatives: [...new Set([other.value, ...(best.alternatives ?? [])])],
  };
}

/** Spends more on a photo only while its model or serial is in doubt. */
async function examine(
  image: Raster,
  today: string,
): Promise<Identity & { lines: TextLine[] }> {
  const first = await glance(image);
  const read = await identify(image, first.lines, today);
  if (!CODE_KINDS.some(kind => needsReview(read[kind])))
    return { ...read, lines: first.lines };

  const { view } = await viewAround(
    image,
    first.lines.map(({ patch }) => patch),
  );
  const barcodes = await readBarcodes(view);
  const checked = ({ model, serial }: Identity, lines: TextLine[]) => {
    const context = contextOf(lines, model.value, today);
    return {
      model: applyBarcodes('model', model, barcodes, context),
      serial: applyBarcodes('serial', serial, barcodes, context),
      lines,
    };
  };
  const result = checked(read, first.lines);
  const doubts = CODE_KINDS.filter(kind => needsReview(result[kind]));
  if (doubts.length === 0) return result;

  const places = doubts.flatMap(
    kind => (read[kind].placed >= 0.5 && read[kind].patch) || [],
  );
  const lines = await lookCloser(
    image,
    first,
    places.length === doubts.length ? places : undefined,
  );
  if (lines.length === 0) return result;
  const again = await identify(image, lines, today, first.lines);
  for (const kind of CODE_KINDS) {
    if (doubts.includes(kind) || again[kind].placed >= read[kind].placed - 0.05)
      read[kind] = reconcile(read[kind], again[kind]);
  }
  return checked(read, [...lines, ...first.lines]);
}

/** Reads a photo of a nameplate. With no plate in it, every value is null. */
export async function readNameplate({
  path,
  strips = false,
}: NameplateRequest): Promise<NameplateReading> {
  const today = new Date().toISOString().slice(0, 10);
  const image = await loadImage(path, READ_SIDE);
  const { model, serial, lines } = await examine(image, today);
  const printed = readBrand(lines, model.value);
  const { systemType, module } = readEquipmentType(
    lines,
    printed.value,
    model.value,
  );
  const brand =
    (printed.confidence < 0.35 && brandBySerial(serial.value, module.value)) ||
    printed;
  const layout = layOut(lines);
  const date = readMadeDate(
    layout,
    serial,
    contextOf(lines, model.value, today),
  );
  // Any text has words and numbers that could pass for a brand or a code.
  const isPlate =
    layout.labels.some(
      ({ kind, strength }) =>
        (kind === 'model' || kind === 'serial') && strength >= 0.8,
    ) ||
    [brand, model, serial, systemType].some(finding => !needsReview(finding));

  async function toField<Value>(
    finding: Finding<Value>,
  ): Promise<ReadField<Value>> {
    if (!isPlate) return NOT_FOUND;
    const { value, patch, confidence, alternatives } = finding;
    return {
      value,
      confidence: Math.floor(Math.min(0.99, confidence) * 100) / 100,
      ...(alternatives?.length ? { alternatives } : {}),
      ...(patch && (await locate(image, patch, strips))),
    };
  }
  return {
    brand: await toField(brand),
    model: await toField(model),
    serial: await toField(serial),
    mfgDate: {
      ...(await toField(date)),
      ...(isPlate && date.source && { source: date.source }),
    },
    capacity: await toField(
      readCapacity(lines, brand.value, model, systemType.value),
    ),
    systemType: await toField(systemType),
    module: await toField(module),
  };
}
