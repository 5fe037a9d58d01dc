import { manualSuggestions } from './part-suggestions';

const igniter = {
  slot: 'igniter',
  kind: 'wear',
  description: 'Igniter',
  partNumber: '',
  size: '',
};
const suggest = found =>
  manualSuggestions([igniter], 'manual', {
    parts: [{ partNumber: 'IG-100', kind: 'wear', page: 2, ...found }],
    filterSizes: [],
  })[0];

test.each([
  ['Hot Surface Ignitor', igniter],
  ["IGNITER ASS'Y", igniter],
  ['Igniter bracket', undefined],
])('the place that "%s" fills', (description, target) => {
  expect(suggest({ description }).target).toBe(target);
});

test('a number that is no longer sold says so, and fills no place', () => {
  expect(suggest({ description: 'Igniter', discontinued: true })).toMatchObject(
    {
      target: undefined,
      name: { description: 'Igniter (no longer available)' },
    },
  );
});

test("another maker's number is saved with that maker", () => {
  expect(
    suggest({ description: 'Wick', maker: 'Best Heat' }).fields.maker,
  ).toBe('Best Heat');
});
