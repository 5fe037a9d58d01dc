import { doneEntryId, lastDoneOn } from './reminders';

const task = {
  id: '6f1c1f0e-8f0b-4d55-9d53-0c2f4f6f7a11',
  title: 'Change the filter',
  lastDoneAt: '2025-01-01',
  updatedAt: '2025-01-01T00:00:00.000Z',
};
const entryFor = one => doneEntryId({ task: one, due: '2025-04-01' });
const doneOn = (one, day) => ({ ...one, ...lastDoneOn(one, day) });

test('two people make one entry, even if one has edited the task meanwhile', () => {
  const edited = {
    ...task,
    title: 'Swap the filter',
    updatedAt: '2025-03-01T00:00:00.000Z',
  };
  expect(entryFor(edited)).toBe(entryFor(task));
});

test.each(['2025-01-01', null])(
  'each Done that is taken back to %s is followed by a new entry',
  day => {
    const once = doneOn(doneOn(task, '2025-04-02'), day);
    const twice = doneOn(doneOn(once, '2025-04-02'), day);
    expect(new Set([task, once, twice].map(entryFor)).size).toBe(3);
  },
);
