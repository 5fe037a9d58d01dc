import { sourceOf } from './facts/sources';
import { TASK_FACTS } from './facts/tasks';
import { maintenanceTasks, typicalLife } from './index';

test.each([
  'furnace',
  'air-conditioner',
  'boiler',
  'gas-water-heater',
  'refrigerator',
  'dishwasher',
  'washer',
  'electric-dryer',
  'electric-range',
  'microwave',
  'range-hood',
  'garbage-disposal',
  'sump-pump',
  'water-softener',
  'smoke-alarm',
  'co-alarm',
  'garage-door-opener',
  'shingle-roof',
  'gutters',
  'standby-generator',
  'pool-pump',
  'solar-panel',
])('a %s has tasks and a typical life', type => {
  expect(maintenanceTasks({ type })).not.toEqual([]);
  expect(typicalLife(type).minYears).toBeGreaterThan(0);
});

test('each task says how, cites a page and has a schedule that agrees with itself', () => {
  const isSound = ({ months, intervalDays, once, ...task }) =>
    task.howTo.length > 0 &&
    sourceOf(task.source).url &&
    (!task.replacesPart || task.slot) &&
    (!months ||
      (!once &&
        months.every(month => month >= 1 && month <= 12) &&
        Math.round(365 / intervalDays) === months.length));
  expect(TASK_FACTS.filter(task => !isSound(task))).toEqual([]);
});
