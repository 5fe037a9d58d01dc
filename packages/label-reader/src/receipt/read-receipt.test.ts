import '../../test/ocr-in-jest';

import sharp from 'sharp';

import { receiptReading } from '@home-equipment/data/readings';

import { drawReceipt } from '../../test/draw-receipt';
import { makeManual } from '../../test/make-manual';
import { scratchFolder } from '../../test/scratch';

import { findDate } from './date';
import { readReceipt } from './read-receipt';
import { findTotal } from './total';
import { findVendor } from './vendor';

const scratch = scratchFolder();
afterAll(scratch.remove);
const today = '2026-10-01';

/** Rows part at "|", and a row's cells at two spaces. */
const rowsOf = text =>
  text.split('|').map((row, y) =>
    row.split('  ').map((cell, x) => ({
      text: cell,
      x: x * 300,
      y: y * 20,
      width: cell.length * 8,
      height: 16,
    })),
  );

test.each([
  [
    'cash tendered',
    'SUBTOTAL  18.50|TAX  1.30|TOTAL  19.80|CASH  50.00|CHANGE DUE  30.20',
    1980,
  ],
  [
    'suggested tips',
    'Subtotal  40.00|Tax  3.20|Total  43.20|18% Tip 7.20 Total 50.40|20% Tip 8.00 Total 51.20',
    4320,
  ],
  [
    'a service charge',
    'Subtotal  20.00|Tax  1.50|Order Total  21.50|Service fee  4.00|Total  25.50',
    2550,
  ],
  ['a tip that was paid', 'Amount  43.20|Tip  8.00|Total  51.20', 5120],
  [
    'savings',
    'SUBTOTAL  92.00|TAX  6.44|TOTAL  $98.44|VISA  98.44|TOTAL SAVINGS  120.00|2026 PRO XTRA SPEND  $4,210.55',
    9844,
  ],
  [
    'a deposit',
    'Subtotal  $4,500.00|Tax  $315.00|Total  $4,815.00|Deposit  -$2,000.00|Balance Due  $2,815.00',
    481500,
  ],
  [
    'a paid invoice',
    'Total  $389.00|Payment  $389.00|Balance due  $0.00',
    38900,
  ],
  [
    'an order',
    'Item(s) Subtotal:  $45.98|Shipping:  $5.99|Total before tax:  $51.97|Estimated tax:  $3.64|Grand Total:  $55.61',
    5561,
  ],
  [
    'a total of savings',
    'BALANCE  61.13|Visa  61.13|Member Savings  3.50|Total  3.50',
    6113,
  ],
  ['a refund', 'SUBTOTAL  -20.00|SALES TAX  -1.40|TOTAL  -$21.40', -2140],
  ['a trailing minus', 'SUBTOTAL  20.00-|TAX  1.40-|TOTAL  21.40-', -2140],
  [
    'thousands set off by a space',
    'Subtotal  $1 100.00|Tax  $134.56|Total  $1 234.56',
    123456,
  ],
  ['thousands set off by a thin space', 'Total  1\u202f234,56', 123456],
  ['thousands set off by a dot', 'Total EUR  1.234,56', 123456],
  [
    'a price that equals the change',
    'Fitting @14.00  56.00|Tube  80.00|Net Amt:  136.00|Received  150.00|Change  14.00',
    13600,
  ],
  [
    'an older debt',
    'Subtotal  100.00|Tax  10.00|Total  110.00|Previous balance  500.00|Total due  610.00',
    11000,
  ],
  [
    'totals of parts and labour',
    'Total Parts  $210.00|Total Labor  $480.00|Tax  $14.70|Total  $704.70',
    70470,
  ],
  [
    'work that is called a change',
    'Filter change  25.00|Heat exchanger  900.00|Total  925.00|Cash  950.00',
    92500,
  ],
  [
    'a deposit in per cent',
    'Total  $9,000|Deposit 50%  $4,500|Balance due  $4,500',
    900000,
  ],
  [
    'a total before tax',
    'TOTAL  35.94|TAX MN 7.375%  2.65|TOTAL SALE  38.59|Discover  38.59|Rebate amount  3.95',
    3859,
  ],
  [
    'a gift card',
    'SUBTOTAL:  2.99|TAX:  0.25|INVOICE 18934 TOTAL:  3.24|MERCH/GIFT CARDS:  3.24|BEGINNING BAL  50.00|ENDING BAL  46.76',
    324,
  ],
  ['a heading above', 'Labor  150.00|Amount Due|$1,250.00', 125000],
])('the total is found beside %s', (_case, text, cents) => {
  const total = findTotal(rowsOf(text));
  expect(total.value).toBe(cents);
  expect(total.confidence).toBeGreaterThan(0.6);
});

test('an amount that nothing calls the total is marked for review', () => {
  expect(findTotal(rowsOf('Filter  12.00|Belt  9.00')).confidence).toBeLessThan(
    0.6,
  );
});

test.each([
  [
    'what is left after a deposit',
    'Furnace  4,500.00|Deposit  2,000.00|Balance due  2,500.00',
    250000,
  ],
  ['a count that may be thousands', 'TOTAL 3 149.00', 314900],
  [
    'a row of totals with tips',
    'Amount:  $5.76|Gratuity:  15%  18%  20%|Total:  6.62  6.80  6.91',
    576,
  ],
  ['a total that is torn off', 'SUBTOTAL  302.09|TAX  4.62|TOTAL', 30671],
])('%s is marked for review', (_case, text, cents) => {
  expect(findTotal(rowsOf(text))).toMatchObject({
    value: cents,
    confidence: 0.45,
  });
});

test('a scanned total that its subtotal and tax deny is marked, with their sum', () => {
  const rows = rowsOf('SUBTOTAL  40.00|TAX  2.50|TOTAL  47.50').map(row =>
    row.map(run => ({ ...run, line: { chars: [] } })),
  );
  expect(findTotal(rows)).toMatchObject({
    confidence: 0.45,
    alternatives: [4250],
  });
});

test.each([
  [
    'Global Wholesaler|Azure Interior|4557 De Silva St|www.azure-interior.com',
    'Azure Interior',
  ],
  [
    `INVOICE|Bill to|Pat Lee|${'1.00|'.repeat(9)}Make checks payable to Reyes & Sons LLC`,
    'Reyes & Sons',
  ],
])('the vendor of "%s" is %s', (text, vendor) => {
  expect(findVendor(rowsOf(text)).value).toBe(vendor);
});

test.each([
  ['AM Dining Rm|Date: 09/08/2017', '2017-09-08'],
  [
    '0621000521234503/14/25 10:22 AM|POLICY EXPIRES ON|06/12/2025',
    '2025-03-14',
  ],
  ['REG 3- 27/10/2009 10:52', '2009-10-27'],
  ['DueDate: 04/30/2026|Date: 03/31/2026', '2026-03-31'],
  ['3/15/25, 9:14 AM  Your order|March 14, 2025', '2025-03-14'],
  ['Dayton, OH 45402|03/04/26 10:42', '2026-03-04'],
  ['VAT No 123|03/04/2026 10:42', '2026-04-03'],
  ['03/04/26|Return by 06/25/26', '2026-03-04'],
  ['03/12/2026', '2026-03-12'],
  ['03/14/2610:42', '2026-03-14'],
  ['Due Date: Apr 30, 2026|Invoice Date: March 31, 2026', '2026-03-31'],
  ["APR11'99 12:37PM", '1999-04-11'],
  ['14 Mar 2026', '2026-03-14'],
  ['2026-03-04', '2026-03-04'],
])('the date of "%s" is %s', (text, date) => {
  expect(findDate(rowsOf(text), today).value).toBe(date);
});

test('a date that reads both ways is marked, with its other reading', () => {
  expect(findDate(rowsOf('03/04/2026'), today)).toMatchObject({
    value: '2026-03-04',
    confidence: 0.5,
    alternatives: ['2026-04-03'],
  });
  expect(
    findDate(rowsOf('Dayton, OH 45402|03/04/2026'), today).confidence,
  ).toBeGreaterThan(0.6);
  expect(findDate(rowsOf('02/30/2026'), today).value).toBeNull();
});

test('a chain is known by its web address, but not on a contractor’s invoice', () => {
  expect(
    findVendor(rowsOf('THE HOM|12 Elm St|Visit homedepot.com')).value,
  ).toBe('The Home Depot');
  expect(
    findVendor(
      rowsOf(
        `INVOICE|Reyes Plumbing LLC|${'1.00|'.repeat(9)}Valve from Home Depot`,
      ),
    ).value,
  ).toBe('Reyes Plumbing');
});

test('a chain that is named far below another shop’s logo is marked', () => {
  const rows = rowsOf(
    `GREEN GROCER|${'1.00|'.repeat(9)}Learn more at amazon.com`,
  );
  rows[0][0].height = 40;
  expect(findVendor(rows)).toMatchObject({
    confidence: 0.5,
    alternatives: ['GREEN GROCER'],
  });
});

test("a browser's footer casts no doubt on the day of sale", () => {
  const rows = rowsOf(
    '03/14/2025 10:22 AM|3/15/25, 9:14 AM Mail|https://example.com',
  );
  expect(findDate(rows, today)).toMatchObject({
    value: '2025-03-14',
    confidence: 0.95,
  });
});

test('a bare date away from the time of sale is marked', () => {
  const rows = rowsOf('Dayton, OH 45402|3:19 PM|$4 off|05/18/2026');
  expect(findDate(rows, today).confidence).toBeLessThan(0.6);
});

test('a closing thank-you completes a name that the logo gave in part', () => {
  const rows = rowsOf(
    `uellers Tool|${'1.00|'.repeat(9)}Thank you for shopping at Muellers Tools!`,
  );
  expect(findVendor(rows).value).toBe('Muellers Tools');
});

test('a chain’s logo may have a letter misread', () => {
  expect(findVendor(rowsOf('MENARDE|12 Elm St')).value).toBe('Menards');
});

test('a letter that two words’ boxes share is read once', async () => {
  const photo = await drawReceipt({
    vendor: 'MILLER HARDWARE',
    date: '03/04/2026',
    total: 4387,
  });
  const { vendor } = await readReceipt({ path: scratch.save(photo), today });
  expect(vendor.value).toMatch(/^MILLER ?HARDWARE$/);
});

test('a photo lying on its side is read, with strips', async () => {
  const photo = await drawReceipt({
    vendor: 'MILLER HARDWARE',
    date: '03/04/2026',
    total: 4387,
  });
  const reading = await readReceipt({
    path: scratch.save(await sharp(photo).rotate(90).toBuffer()),
    strips: true,
    today,
  });
  expect(receiptReading.parse(reading)).toMatchObject({
    vendor: { value: expect.stringMatching(/^MILLER ?HARDWARE$/) },
    date: { value: '2026-03-04' },
    total: { value: 4387, strip: expect.stringMatching(/^data:image\/jpeg/) },
  });
  expect(reading.text).toMatch(/FURNACE ?FILTER/);
});

test('a PDF invoice is read from its text, over several pages', async () => {
  const pdf = await makeManual([
    [
      'Northside Heating & Cooling',
      [
        ['Bill To', 'Invoice Date', 'Due Date'],
        ['Unit 2', '01/05/2026', '02/04/2026'],
      ],
      'Dayton, OH 45402',
    ],
    [
      [
        ['Subtotal', '$1,200.00'],
        ['Tax', '$84.00'],
        ['Total', '$1,284.00'],
      ],
    ],
  ]);
  expect(await readReceipt({ path: scratch.save(pdf), today })).toMatchObject({
    vendor: { value: 'Northside Heating & Cooling' },
    date: { value: '2026-01-05' },
    total: { value: 128400 },
  });
});
