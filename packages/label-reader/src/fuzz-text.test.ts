import fc from 'fast-check';

import {
  FUZZ_TIMEOUT,
  promptly,
  repetitionOf,
  runs,
  spellOut,
  textOf,
} from '../../../Data/test/fuzz';
import { typedLines } from '../test/typed-lines';
import { MANUAL_WORDS, PLATE_WORDS, RECEIPT_WORDS } from '../test/vocabulary';

import { findManualParts } from './manual/find-manual-parts';
import { applyBarcodes } from './nameplate/barcode-values';
import { readBrand } from './nameplate/brand';
import { chooseCodes, layOut } from './nameplate/candidates';
import { readCapacity } from './nameplate/capacity';
import { readEquipmentType } from './nameplate/equipment-type';
import { readMadeDate } from './nameplate/made-date';
import { NOT_FOUND, textOf as spanText } from './nameplate/plate-line';
import { weighSpellings } from './nameplate/spelling';
import { findPartLabelFields } from './part-label/read-part-label';
import { groupRows } from './pdf/text-run';
import { findDate } from './receipt/date';
import { findTotal } from './receipt/total';
import { findVendor } from './receipt/vendor';

const today = '2026-06-01';

const runsOf = rows =>
  rows.flatMap((cells, row) =>
    cells.map((text, column) => ({
      text,
      x: column * 150,
      y: row * 14,
      width: Math.min(140, text.length * 6),
      height: 10,
    })),
  );

function expectFields(fields) {
  for (const { value, confidence } of Object.values(fields)) {
    expect(confidence).toBeGreaterThanOrEqual(0);
    expect(confidence).toBeLessThanOrEqual(1);
    expect(String(value)).not.toMatch(/^$|NaN|undefined|Infinity/);
  }
}

function expectPastDate(date, latest) {
  if (date === null) return;
  expect(new Date(date).toISOString().startsWith(date)).toBe(true);
  expect(date <= latest).toBe(true);
}

function checkPlate(rows) {
  const lines = typedLines(...rows.map(cells => cells.join('  ')));
  const layout = layOut(lines);
  const codes = chooseCodes(layout, null);
  const [model, serial] = ['model', 'serial'].map(kind => {
    const [code] = codes[kind];
    if (!code) return { ...NOT_FOUND, placed: 0 };
    const chars = code.line.chars.slice(code.start, code.end);
    const [{ chance }] = weighSpellings([{ chars, weight: 1 }], () => 1);
    const read = {
      value: spanText(code),
      confidence: chance,
      placed: code.score,
    };
    const barcodes = [{ text: rows[0].join(), format: 'QRCode' }];
    return applyBarcodes(kind, read, barcodes, { brand: null, today });
  });
  const brand = readBrand(lines, model.value);
  const { systemType, module } = readEquipmentType(
    lines,
    brand.value,
    model.value,
  );
  const date = readMadeDate(layout, serial, { brand: brand.value, today });
  const capacity = readCapacity(
    lines,
    brand.value,
    model,
    systemType.value ?? 'Furnace',
  );
  expectFields({ model, serial, brand, systemType, module, date, capacity });
  expectPastDate(date.value, today);
}

function checkReceipt(cells) {
  const rows = groupRows(runsOf(cells));
  const [vendor, date, total] = [
    findVendor(rows),
    findDate(rows, today),
    findTotal(rows),
  ];
  expectFields({ vendor, date, total });
  expectPastDate(date.value, '2026-06-02');
  expect(Number.isSafeInteger(total.value ?? 0)).toBe(true);
}

function checkPartLabel(rows) {
  expectFields(findPartLabelFields(runsOf(rows)));
}

async function checkManual(rows) {
  const text = rows.map(cells => cells.join(' ')).join('\n');
  const page = {
    page: 1,
    text,
    scanned: false,
    runs: runsOf(rows).map(Object.values),
  };
  const { parts, intervals } = await findManualParts({
    pages: [page],
    model: 'GF80-060',
  });
  // A number may be hyphenated across two lines, but is never made up.
  const squeezed = printed => printed.replace(/[\s-]/g, '');
  const printed = squeezed(text);
  expect(
    parts.filter(({ partNumber }) => !printed.includes(squeezed(partNumber))),
  ).toEqual([]);
  for (const { intervalDays } of intervals)
    expect(intervalDays).toBeGreaterThanOrEqual(7);
}

// A photo holds only so much text; a PDF's page can hold any amount.
describe.each([
  ['nameplate', checkPlate, PLATE_WORDS, 300, 60],
  ['part label', checkPartLabel, MANUAL_WORDS, 300, 200],
  ['receipt', checkReceipt, RECEIPT_WORDS, 100_000, 5000],
  ['manual', checkManual, MANUAL_WORDS, 100_000, 5000],
])('the %s reader', (_, check, words, mostCharacters, mostCells) => {
  const cell = textOf(words, 4);

  test(
    'takes any text',
    async () => {
      const page = fc.array(fc.array(cell, { minLength: 1, maxLength: 3 }), {
        maxLength: 14,
        size: 'max',
      });
      await fc.assert(
        fc.asyncProperty(page, async rows => check(rows)),
        runs(50),
      );
    },
    FUZZ_TIMEOUT,
  );

  test(
    'is not held up by a long line',
    async () => {
      const lines = fc
        .constantFrom(300, mostCharacters)
        .chain(length => repetitionOf(words, length));
      await fc.assert(
        fc.asyncProperty(lines, async line =>
          promptly(() => check([[words[0]], [spellOut(line)]])),
        ),
        runs(20),
      );
    },
    FUZZ_TIMEOUT,
  );

  test(
    'is not held up by a crowded page',
    async () => {
      const pattern = fc.array(fc.constantFrom(...words), {
        minLength: 1,
        maxLength: 4,
      });
      await fc.assert(
        fc.asyncProperty(
          fc.noShrink(pattern),
          fc.constantFrom(1, 2, 3, mostCells),
          async (texts, columns) => {
            const rows = Array.from(
              { length: mostCells / columns },
              (_row, y) =>
                Array.from({ length: columns }, (_cell, x) => {
                  const place = y * columns + x;
                  return texts[place % texts.length].replace(
                    /\d+/,
                    number => Number(number) + place,
                  );
                }),
            );
            await promptly(() => check(rows));
          },
        ),
        runs(4),
      );
    },
    FUZZ_TIMEOUT,
  );
});

test('a row of ratings is told from a code at once', () => {
  const [line] = typedLines(`${'120V/'.repeat(50)}X`);
  expect(promptly(() => layOut([line])).codes).toHaveLength(1);
});
