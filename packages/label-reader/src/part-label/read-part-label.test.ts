import '../../test/ocr-in-jest';

import { drawPartLabel } from '../../test/draw-part-label';
import { scratchFolder } from '../../test/scratch';

import { findFilterSizes } from './filter-size';
import { findPartLabelFields, readPartLabel } from './read-part-label';

const scratch = scratchFolder();
afterAll(scratch.remove);

test("a filter's label gives every field", async () => {
  const label = {
    maker: 'Honeywell',
    partNumber: 'FC100A1029',
    size: '16x25x4',
    merv: 11,
    barcode: '012345678905',
  };
  expect(
    await readPartLabel({ path: scratch.save(await drawPartLabel(label)) }),
  ).toMatchObject({
    maker: { value: 'Honeywell' },
    partNumber: { value: 'FC100A1029' },
    size: { value: '16x25x4' },
    merv: { value: '11' },
    barcode: { value: '012345678905' },
  });
});

test('a number with no caption is marked for review; ratings and serials are passed over', () => {
  const runs = ['S/N 88120045', '370VAC 60HZ', '97F9895'].map((text, i) => ({
    text,
    x: 0,
    y: i * 30,
    width: 200,
    height: 20,
  }));
  expect(findPartLabelFields(runs).partNumber).toMatchObject({
    value: '97F9895',
    confidence: 0.45,
  });
});

test.each([
  ['16" X 25" X 1"', ['16x25x1']],
  ['20 in x 20 in x 4 in', ['20x20x4']],
  ['Actual size 15.5 x 24.5 x 0.75', []],
  ['15 3/4 x 24 3/4 x 3 3/4', []],
  ['406 x 635 x 25 mm', []],
])('the nominal size in %s', (text, sizes) => {
  expect(findFilterSizes(text)).toEqual(sizes);
});

test.each([
  [['PART', 'NO.FC100A1029']],
  [['PART NO.FC100A1029']],
  [['P/N:FC100A1029']],
])('the caption of %j is no part of the number', texts => {
  const runs = texts.map((text, i) => ({
    text,
    x: i * 60,
    y: 0,
    width: 50,
    height: 10,
  }));
  expect(findPartLabelFields(runs).partNumber).toMatchObject({
    value: 'FC100A1029',
    alternatives: [],
  });
});

const fieldsOf = lines =>
  findPartLabelFields(
    lines.map((text, i) => ({
      text,
      x: 0,
      y: i * 60,
      width: 200,
      height: 30 - i,
    })),
  );

test.each([['WARNING'], ['CAUTION'], ['Water Valve'], ['KEEP FROM FREEZING']])(
  '%s is no maker',
  heading => {
    expect(fieldsOf([heading, 'Part No. 55001234']).maker.value).toBeNull();
  },
);

test.each([
  ['Part No. MWF', 'MWF'],
  ['PARTNO.XQWF', 'XQWF'],
  ['Model: HAF-QZN', 'HAF-QZN'],
])('%s is read past the small print', (line, value) => {
  const { partNumber, maker } = fieldsOf([
    'WARNING',
    'NSF/ANSI4253401',
    'REPLACEEVERY6MONTHS',
    'CAPACITY300GAL',
    line,
  ]);
  expect(partNumber).toMatchObject({ value, alternatives: [] });
  expect(partNumber.confidence).toBeGreaterThan(0.6);
  expect(maker.value).toBeNull();
});

test.each([['PARTICULATE CLASS'], ['PART OF THE SYSTEM'], ['CATION RESIN']])(
  '%s holds no number',
  line => {
    expect(fieldsOf([line]).partNumber.value).toBeNull();
  },
);
