import { costOf, spendingOf } from './costs';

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
