import type { TaskFact } from '../shapes';

export const SAFETY_TASKS: TaskFact[] = [
  {
    types: ['smoke-alarm', 'co-alarm'],
    key: 'test-alarm',
    title: 'Test the alarm',
    howTo:
      'Hold the test button until it sounds. Linked alarms should all sound together. If it stays silent, change the battery and try again; if it still does, replace the alarm today.',
    intervalDays: 30,
    source: 'fireDepartment',
  },
  {
    types: ['smoke-alarm', 'co-alarm'],
    key: 'replace-battery',
    title: 'Change the battery (unless it is sealed in)',
    howTo:
      'Twist the alarm off its base and fit the battery that its label names. Vacuum its vents, put it back and test it. A wired alarm has a backup battery too.',
    intervalDays: 365,
    slot: 'battery',
    replacesPart: true,
    source: 'fireDepartment',
  },
  {
    types: ['smoke-alarm'],
    key: 'replace-alarm',
    title: 'Replace the alarm',
    howTo:
      'Its ten years count from the date printed on its back, which is earlier than the day it went up. Replace it even if it still passes its test. Turn off the breaker first for a wired one.',
    intervalDays: 3650,
    once: true,
    source: 'fireDepartment',
  },
  {
    types: ['co-alarm'],
    key: 'replace-alarm',
    title: 'Replace the alarm',
    howTo:
      'The sensor wears out even if the test button works. Go by the replace-by date on its back, where it has one. Turn off the breaker first for a wired one.',
    intervalDays: 2555,
    once: true,
    source: 'fireDepartment',
  },
  {
    types: ['fire-extinguisher'],
    key: 'check-extinguisher',
    title: 'Check the gauge and pin',
    howTo:
      'The needle should be in the green, the pin and seal in place, and the body free of rust and dents. Do not squeeze the lever to try it. Replace it or have it recharged if any check fails.',
    intervalDays: 30,
    source: 'monthlyChores',
  },
];
