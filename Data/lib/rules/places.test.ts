import { listPlaces, sortByPlace, suggestPlaces } from './places';

test('places sort as people count, however they are spelled, and no place comes last', () => {
  const sorted = [
    'Basement',
    '1',
    'Unit 2',
    'Apt 2, attic',
    'unit3',
    'Unit 10',
    'Unit A',
    '',
  ];
  expect(
    sortByPlace(
      [...sorted].reverse().map(place => ({ place, title: '' })),
      one => one,
    ).map(({ place }) => place),
  ).toEqual(sorted);
});

test('a place takes in its spots, under its commonest spelling', () => {
  expect(
    listPlaces({
      '': 9,
      'Unit 12': 1,
      '#2': 1,
      'Unit 2, attic': 2,
      'Unit 1-2': 1,
    }),
  ).toMatchObject([
    { name: 'Unit 1-2', count: 1 },
    { name: 'Unit 2', count: 3 },
    { name: 'Unit 12', count: 1 },
  ]);
});

test('the places already used are offered, narrowed by what is typed', () => {
  const counts = { '': 1, 'Unit 10': 1, 'Unit 2, attic': 1 };
  expect(suggestPlaces(counts, '')).toEqual([
    'Unit 2',
    'Unit 10',
    'Unit 2, attic',
  ]);
  expect(suggestPlaces(counts, '2')).toEqual(['Unit 2', 'Unit 2, attic']);
});
