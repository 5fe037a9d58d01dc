import {
  type NameplateReading,
  needsReview,
  type PlatePhoto,
  type ReadField,
} from '@home-equipment/data/readings';

import { brandBySerial, readBrand } from './brand';
import { layOut } from './candidates';
import { readCapacity } from './capacity';
import { describePhoto, findProblem } from './describe-photo';
import { readEquipmentType } from './equipment-type';
import { CODE_KINDS, examine } from './examine';
import { isClear } from './labels';
import { readMadeDate } from './made-date';
import { type FieldName, mergeField, mergeReadings } from './merge-readings';
import { bestOf, type Finding, NOT_FOUND } from './plate-line';
import { patchesOf } from './survey';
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

const MAINS = /[56]0 ?HZ|\d ?VAC|VOLTS|\d{3} ?V\b/;

/** Reads a photo of a nameplate, and says where things are on it. With no plate in it, every value is null. */
export async function scanNameplate({
  path,
  strips = false,
  earlier,
}: ScanRequest): Promise<PlateScan> {
  const today = new Date().toISOString().slice(0, 10);
  const { image, survey, model, serial, lines } = await examine(path, today);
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
    findProblem(image, doubtful.length > 0 ? doubtful : patchesOf(survey));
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
