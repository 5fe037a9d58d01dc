import { findPeriod } from './period';
import { wordsOf } from './words';

test.each([
  ['this week', 'ahead', '2027-01-10', '2027-01-17'],
  ['next month', 'ahead', '2027-02-01', '2027-02-28'],
  ['in the next 30 days', 'ahead', '2027-01-10', '2027-02-09'],
  ['in March', 'ahead', '2027-03-01', '2027-03-31'],
  ['before spring', 'ahead', '2027-01-10', '2027-03-01'],
  ['in March', 'behind', '2026-03-01', '2026-03-31'],
  ['last year', 'behind', '2026-01-01', '2026-12-31'],
  ['in the last year', 'behind', '2026-01-10', '2027-01-10'],
  ['this winter', 'behind', '2026-12-01', '2027-02-28'],
  ['last summer', 'behind', '2026-06-01', '2026-08-31'],
  ['since 2024', 'behind', '2024-01-01', '2027-01-10'],
  ['in May 2025', 'behind', '2025-05-01', '2025-05-31'],
])('%s, %s', (text, direction, from, to) => {
  const { words, periods } = findPeriod(wordsOf(`what ${text}`), '2027-01-10');
  expect([words, periods[direction]]).toEqual([['what', 'WHEN'], { from, to }]);
});

test('"may" by itself is no month', () => {
  expect(
    findPeriod(wordsOf('it may break'), '2027-01-10').periods,
  ).toBeUndefined();
});
