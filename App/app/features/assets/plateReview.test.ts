import { EQUIPMENT_TYPES } from '@home-equipment/equipment-catalog';
import { workOut } from '@home-equipment/equipment-catalog/work-out';

import { TYPE_GLYPHS } from '@app/assetLook';

import { boxBetween, moved, onStage, placeOnPlate } from './plateGeometry';
import { doubtsOf, withReading } from './plateReview';

const TODAY = '2026-05-01';
const box = y => ({ x: 0.1, y, width: 0.5, height: 0.1 });
const none = { value: null, confidence: 0 };
const read = (value, y?, confidence = 0.9) => ({
  value,
  confidence,
  box: y && box(y),
});
const PLATE = {
  brand: read('Goodman'),
  model: read('GSX130361EB', 0.2, 0.4),
  serial: read('1903456782', 0.3),
  mfgDate: { ...read('2019-03', 0.3), source: 'serial' },
  capacity: read('3 tons', 0.2, 0.4),
  systemType: read('Air conditioner'),
  module: read('hvac'),
};

test('what the reader took from a code follows its correction, and is not marked besides', () => {
  const unit = withReading({}, PLATE, TODAY);
  expect(unit).toMatchObject({
    capacity: '3 tons',
    mfgDate: '2019-03',
    module: 'hvac',
  });
  expect(doubtsOf(unit, PLATE)).toEqual(['model']);
  const corrected = workOut(
    { ...unit, model: 'GSX130241EB', serial: '2003456782' },
    ['model', 'serial'],
    TODAY,
  );
  expect(corrected).toMatchObject({
    brand: 'Goodman',
    capacity: '2 tons',
    mfgDate: '2020-03',
  });
  expect(doubtsOf(corrected, PLATE)).toEqual([]);
});

test("a printed date replaces the serial's, but not a typed one", () => {
  const typed = workOut(
    { brand: 'Goodman', model: 'GSX130361EB', serial: '1903456782' },
    ['brand', 'model', 'serial'],
    TODAY,
  );
  const plate = {
    ...PLATE,
    serial: none,
    mfgDate: { ...read('2019-05', 0.5), source: 'printed' },
  };
  expect(typed.mfgDate).toBe('2019-03');
  expect(withReading(typed, plate, TODAY)).toMatchObject({
    mfgDate: '2019-05',
    mfgDateSource: 'printed',
  });
  expect(withReading({ ...typed, mfgDate: '2018' }, plate, TODAY).mfgDate).toBe(
    '2018',
  );
});

test.each([0, 90, 180, 270])(
  'a photo turned by %d shows its whole plate, and a box drawn on it is found again',
  turn => {
    const stage = { width: 390, height: 500 };
    const plate = { x: 0.55, y: 0.1, width: 0.3, height: 0.2 };
    const placed = placeOnPlate({ plate, turn, aspect: 4 / 3 }, stage);
    const shown = onStage(plate, placed, turn);
    expect(Math.min(shown.left, shown.top)).toBeCloseTo(0);
    expect(shown.left + shown.width).toBeLessThan(stage.width + 0.01);
    expect(shown.top + shown.height).toBeLessThan(stage.height + 0.01);

    const zoomed = moved(placed, stage, {
      scale: 2,
      from: { x: 90, y: 90 },
      to: { x: 120, y: 60 },
    });
    const { left: x, top: y, width, height } = onStage(plate, zoomed, turn);
    const found = boxBetween(
      { x: x + width, y: y + height },
      { x, y },
      zoomed,
      turn,
    );
    for (const side in plate) expect(found[side]).toBeCloseTo(plate[side]);
  },
);

test('every type has a glyph', () => {
  expect(Object.keys(TYPE_GLYPHS).sort()).toEqual(
    EQUIPMENT_TYPES.map(type => type.id).sort(),
  );
});
