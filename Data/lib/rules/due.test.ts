import { newId } from '../ids';

import { slotPartId } from './blueprint';
import { formatTimeLeft, taskStandings } from './due';

const assetId = newId();
const filterId = slotPartId(assetId, 'air-filter');

function standing(task, { asset = {}, log = [], parts = [] } = {}) {
  return taskStandings({
    assets: [{ id: assetId, installDate: null, mfgDate: null, ...asset }],
    tasks: [
      {
        id: 'task',
        assetId,
        intervalDays: 90,
        months: [],
        onceOn: null,
        lastDoneAt: null,
        trackedFrom: '2027-01-10',
        partId: null,
        partSlot: 'air-filter',
        ...task,
      },
    ],
    entries: log.map(entry => ({
      assetId,
      partIds: [],
      taskIds: [],
      ...entry,
    })),
    parts,
  })[0];
}

test('was last done on the latest of its typed date and the entries that name it or its part', () => {
  const log = [
    { date: '2026-12-20', partIds: [filterId] },
    { date: '2026-03-01', taskIds: ['task'] },
    { date: '2027-01-05' },
  ];
  expect(standing({ lastDoneAt: '2026-06-01' }, { log })).toMatchObject({
    lastDone: '2026-12-20',
    due: '2027-03-20',
  });
  expect(standing({ lastDoneAt: '2027-01-01' }, { log }).due).toBe(
    '2027-04-01',
  );
  expect(standing({ partSlot: null }, { log }).lastDone).toBe('2026-03-01');
});

test.each([
  [{ installDate: '2014-06' }, 'noRecord'],
  [{ mfgDate: '2014' }, 'noRecord'],
  [{ installDate: '2026-09-01' }, 'tracked'],
  [{ installDate: '2026-12-01', mfgDate: '2014' }, 'tracked'],
  [{ retiredOn: '2027-01-01' }, 'stopped'],
])('a task never done on a unit with %j is %s', (asset, state) => {
  expect(standing({}, { asset }).state).toBe(state);
});

test('stops with its part, and once a one-time task is done', () => {
  expect(
    standing({}, { parts: [{ id: filterId, dismissed: true }] }).state,
  ).toBe('stopped');
  const once = { onceOn: '2027-02-01' };
  expect(standing(once)).toMatchObject({ state: 'tracked', due: '2027-02-01' });
  expect(
    standing(once, { log: [{ date: '2027-01-20', taskIds: ['task'] }] }).state,
  ).toBe('stopped');
});

test.each([
  [[4], null, '2027-04-01'],
  [[4], '2026-04-20', '2027-04-01'],
  [[4], '2027-03-10', '2028-04-01'],
  [[4], '2026-11-10', '2027-04-01'],
  [[4, 10], '2027-04-28', '2027-10-01'],
  [[5, 6, 7], '2027-05-03', '2027-06-01'],
])('in months %j, last done %s, falls due %s', (months, lastDoneAt, due) => {
  expect(
    standing({ months, lastDoneAt }, { asset: { installDate: '2010' } }),
  ).toMatchObject({ due, state: 'tracked' });
});

test.each([
  ['2027-04-10', 'in 90 days'],
  ['2031-01-09', 'in 4 years'],
  ['2024-01-10', '3 years overdue'],
])('%s is %s', (due, words) => {
  expect(formatTimeLeft(due, '2027-01-10')).toBe(words);
});
