import {
  type NameplateReading,
  needsReview,
  type PlatePhoto,
  type ReadField,
} from '@home-equipment/data/readings';
import { plainKey } from '@home-equipment/equipment-catalog';

import { loadImage } from '../image/open-image';
import type { Raster } from '../image/raster';
import { readBarcodes } from '../ocr/barcodes';
import type { TextLine } from '../ocr/read-text';

import { applyBarcodes } from './barcode-values';
import { brandBySerial, readBrand } from './brand';
import { layOut } from './candidates';
import { readCapacity } from './capacity';
import { describePhoto, findProblem } from './describe-photo';
import { readEquipmentType } from './equipment-type';
import { DISPUTED } from './evidence';
import { contextOf, identify, type Identity } from './identify';
import { isClear } from './labels';
import { readMadeDate } from './made-date';
import { type FieldName, mergeField, mergeReadings } from './merge-readings';
import { bestOf, type Finding, NOT_FOUND } from './plate-line';
import type { CodeFinding } from './read-code';
import { similarity } from './similarity';
import { boxAround, glance, lookCloser, type Survey, viewOf } from './survey';
import { toField } from './to-field';

export interface NameplateRequest {
  path: string;
  /** Add to each field the strip of photo that it was read from. */
  strips?: boolean;
}

export interface ScanRequest extends NameplateRequest {
  /** The reading of an earlier photo of the same plate, to merge this one into. */
  earlier?: NameplateReading;
}

export interface PlateScan {
  fields: NameplateReading;
  photo: PlatePhoto;
  /** The fields whose value and box come from this photo, and not from the earlier one. */
  fromThisPhoto: FieldName[];
}

/** The longer side of the copy that lines are read from. */
const READ_SIDE = 2048;
const MAINS = /[56]0 ?HZ|\d ?VAC|VOLTS|\d{3} ?V\b/;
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
  first: Survey,
  today: string,
): Promise<Identity & { lines: TextLine[] }> {
  const read = await identify(image, first.lines, today);
  if (!CODE_KINDS.some(kind => needsReview(read[kind])))
    return { ...read, lines: first.lines };

  const { view } = await viewOf(
    image,
    boxAround(
      image,
      first.lines.map(({ patch }) => patch),
    ),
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

/** Reads a photo of a nameplate, and says where things are on it. With no plate in it, every value is null. */
export async function scanNameplate({
  path,
  strips = false,
  earlier,
}: ScanRequest): Promise<PlateScan> {
  const today = new Date().toISOString().slice(0, 10);
  const image = await loadImage(path, READ_SIDE);
  const survey = await glance(image);
  const { model, serial, lines } = await examine(image, survey, today);
  // A close-up may show only the serial, which the earlier photo's brand and model then date.
  const known = (name: FieldName, finding: Finding) =>
    earlier
      ? mergeField<ReadField>(earlier[name], finding).value
      : finding.value;
  const knownModel = known('model', model);
  const printed = readBrand(lines, model.value);
  const { systemType, module } = readEquipmentType(
    lines,
    known('brand', printed),
    knownModel,
  );
  const brand = bestOf(
    [printed, brandBySerial(serial.value, module.value)],
    ({ confidence }) => confidence,
  )!;
  const [knownBrand, knownType] = [
    known('brand', brand),
    known('systemType', systemType),
  ];
  const layout = layOut(lines);
  const date = readMadeDate(layout, serial, {
    brand: knownBrand,
    model: knownModel,
    type: earlier || !needsReview(systemType) ? knownType : null,
    today,
  });
  const capacity = readCapacity(lines, knownBrand, model, knownType);
  // Any text has words and numbers that could pass for a brand or a code.
  const isPlate =
    layout.labels.some(
      label => /model|serial/.test(label.kind) && isClear(label),
    ) ||
    lines.some(({ text }) => MAINS.test(text)) ||
    [model, serial, systemType].some(finding => !needsReview(finding));

  const report = <Value>(finding: Finding<Value>) =>
    toField<Value>(image, isPlate ? finding : NOT_FOUND, strips);
  const read: NameplateReading = {
    brand: await toField(
      image,
      isPlate || !needsReview(brand) ? brand : NOT_FOUND,
      strips,
    ),
    model: await report(model),
    serial: await report(serial),
    mfgDate: {
      ...(await report(date)),
      ...(isPlate && date.source && { source: date.source }),
    },
    capacity: await report(capacity),
    systemType: await report(systemType),
    module: await report(module),
  };
  const merged = mergeReadings(earlier ?? read, read);

  const placesOf = (findings: Finding[]) =>
    isPlate ? findings.flatMap(({ patch }) => patch ?? []) : [];
  const doubts = [model, serial].filter((_, i) =>
    needsReview(merged.fields[CODE_KINDS[i]!]),
  );
  const doubtful = placesOf(doubts);
  const problem =
    doubts.length > 0 &&
    findProblem(
      image,
      doubtful.length > 0
        ? doubtful
        : [...survey.lines.map(({ patch }) => patch), ...survey.unread],
    );
  const codes = placesOf([model, serial]);
  return {
    ...merged,
    photo: {
      ...describePhoto(
        image,
        survey,
        codes.length > 0 ? codes : placesOf([brand, systemType]),
      ),
      ...(problem && { problem }),
    },
  };
}

/** The fields of a photo of a nameplate. */
export async function readNameplate(
  request: NameplateRequest,
): Promise<NameplateReading> {
  return (await scanNameplate(request)).fields;
}
