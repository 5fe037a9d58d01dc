import { safetySteps } from './safety';

test.each([
  ['It smells like rotten eggs in the basement', /^Leave/],
  ['I hear propane hissing', /^Leave/],
  ['Carbon monoxide detector keeps beeping', /fresh air/],
  ['Smoke is coming out of the dryer', /breaker/],
  ['There is a burning smell from the panel', /breaker/],
  ['My gas water heater is leaking water', /^Shut off.*If you also smell gas/],
  ['My gas water heater is leaking and it smells', /^Leave/],
  ['Gas is leaking from the gas water heater', /^Leave/],
  ['The gas furnace is leaking', /^Leave/],
  ['The smoke and CO alarm is going off', /fresh air[^]*breaker/],
])('warns about "%s"', (message, steps) => {
  expect(safetySteps(message)).toMatch(steps);
});

test.each([
  'How old is the gas water heater?',
  'When does the smoke alarm expire?',
  'Is the CO alarm due for a test during the spring?',
  'Which spark plug does the mower take?',
  'Do I have a fire extinguisher?',
  'How old is the smoke and CO alarm?',
])('lets "%s" pass', message => {
  expect(safetySteps(message)).toBeNull();
});
