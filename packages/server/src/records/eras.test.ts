import { enterEra, isAhead } from './eras';

function historyOf(...runs) {
  const history = { lastChange: 0, era: 0, pastEras: [] };
  for (const [startedAt, changes] of runs) {
    enterEra(history, startedAt);
    history.lastChange += changes;
  }
  return history;
}

test('a position is ahead beyond what its era reached, however far later eras have come', () => {
  const history = historyOf([10, 5], [30, 50]);
  expect(isAhead(history, 5, 10)).toBe(false);
  expect(isAhead(history, 6, 10)).toBe(true);
  expect(isAhead(history, 55, 30)).toBe(false);
  expect(isAhead(history, 56)).toBe(true);
});

test('an era that the copy never had is ahead, and one too old to be kept is not', () => {
  expect(isAhead(historyOf([10, 5], [30, 50]), 6, 20)).toBe(true);
  const long = historyOf(
    ...Array.from({ length: 150 }, (_, run) => [run + 1, 1]),
  );
  expect(isAhead(long, 2, 2)).toBe(false);
});

test('a server that started earlier keeps to the era of the latest', () => {
  expect(historyOf([20, 1], [10, 1])).toEqual(historyOf([20, 2]));
});
