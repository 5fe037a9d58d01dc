import {
  costOf,
  disputedTotal,
  findSameBill,
  spendingOf,
  splitCost,
} from './costs';

const entries = [
  { id: 'priced', date: '2025-12-31', costCents: 30000 },
  { id: 'unpriced', date: '2026-03-01', costCents: null },
  { id: 'bare', date: '2024-03-01', costCents: null },
];
const receipts = [
  { serviceEntryId: 'priced', date: '2026-01-02', totalCents: 30000 },
  { serviceEntryId: 'unpriced', date: '2026-03-01', totalCents: 4500 },
  { serviceEntryId: null, date: '2026-04-01', totalCents: -500 },
];

test('a linked receipt counts once, and a refund is taken off', () => {
  expect(spendingOf(entries, receipts)).toEqual({
    totalCents: 34000,
    byYear: [
      { year: '2026', cents: 4000 },
      { year: '2025', cents: 30000 },
    ],
  });
});

test("an entry with no cost takes its receipts' total", () => {
  expect(entries.map(entry => costOf(entry, receipts))).toEqual([
    30000,
    4500,
    null,
  ]);
});

test('a receipt of 28 December counts in the year of its entry of 4 January', () => {
  const entry = { id: 'a', date: '2026-01-04', costCents: null };
  const receipt = { serviceEntryId: 'a', date: '2025-12-28', totalCents: 900 };
  expect(spendingOf([entry], [receipt]).byYear).toEqual([
    { year: '2026', cents: 900 },
  ]);
});

test('a typed cost is in question each time that its receipts come to something else', () => {
  const entry = { id: 'a', costCents: 300, overruledCents: null };
  const paid = (...totals) =>
    totals.map(totalCents => ({ serviceEntryId: 'a', totalCents }));
  expect(disputedTotal([entry], [])).toBeNull();
  expect(disputedTotal([entry], paid(300))).toBeNull();
  expect(disputedTotal([entry], paid(300, -300))).toBe(0);
  const settled = { ...entry, overruledCents: 350 };
  expect(disputedTotal([settled], paid(300, 50))).toBeNull();
  expect(disputedTotal([settled], paid(300, 50, -20))).toBe(330);
  const other = { id: 'b', costCents: 53, overruledCents: null };
  expect(disputedTotal([entry, other], paid(353))).toBeNull();
});

test('shares add up to the cent', () => {
  expect(splitCost(35300, [null, null, null])).toEqual([11767, 11767, 11766]);
  expect(splitCost(35300, [null, 15300])).toEqual([20000, 15300]);
  expect(splitCost(-1, [null, null])).toEqual([0, -1]);
});

test('the same bill has the same amount, and the nearest date within two weeks', () => {
  const bills = ['2025-12-01', '2025-12-22', '2026-01-02'].map(date => ({
    date,
    cents: 500,
  }));
  const find = (date, cents) =>
    findSameBill({ date, cents }, bills, one => one);
  expect(find('2025-12-28', 500)).toBe(bills[2]);
  expect(find('2025-12-28', 501)).toBeUndefined();
  expect(find('2026-02-01', 500)).toBeUndefined();
});
