import { parseQuery } from './query';
import { foundBy, matching, rankAll } from './rank';
import { searchTextOf } from './terms';

const finds = (typed, field) => matching([field], typed, one => [one]).length;
const ranked = (typed, texts) =>
  rankAll(parseQuery(typed), texts, text => searchTextOf([text])).map(
    one => one.item,
  );

test.each([
  ['maintenan', 'Yearly MAINTENANCE'],
  ['R410A', 'Charge with R-410A only'],
  ['R410A', 'Charge with R 410A only'],
  ['r-410a', 'R410A'],
  ['r 410a', 'R410A'],
  ['E24', 'Error E-24: drain'],
  ['X10032', 'Valve WR57X10032'],
  ['57x1', 'Valve WR57X10032'],
  ['WR57X1OO32', 'WR57X10032'],
  ['fu', 'Gas furnace'],
  ['c0ld', 'Cold'],
  ['valvula', 'Válvula de gas'],
  ['réfrigérateur', 'REFRIGERATEUR'],
  ['condensate', 'the con-\ndensate trap'],
  ['condensate', 'the con\u00addensate trap'],
  ['cleaning', 'self-\r\ncleaning'],
  ['self-cleaning', 'self cleaning oven'],
  ['drier', 'filter/drier'],
  ['filter', '\ufb01lter'],
  ['replacing batteries', 'Replace the battery'],
  ['how do I drain the tank', 'I drain tanks'],
  ['$249.50', '249.50'],
  ['1249.5', '$1,249.50'],
  ['20 x 25 x 1', '20×25×1'],
  ['20x25x1', { code: '20 x 25 x 1' }],
  ['bcd', { code: 'ABCDE' }],
  ['热水', '燃气热水器'],
  ['𠮷野家', '大𠮷野家'],
  ['котел', 'Газовый КОТЕЛ'],
  ['a1'.repeat(40), 'a1'.repeat(40)],
])('"%s" finds %j', (typed, field) => expect(finds(typed, field)).toBe(1));

test.each([
  ['Unit 2', 'Unit 8 SN1200012'],
  ['Unit 2', 'Unit 12'],
  ['ice', 'Service'],
  ['12', 'Steps 1 2'],
  ['drier compressor', 'filter/drier'],
])('"%s" does not find "%s"', (typed, text) =>
  expect(finds(typed, text)).toBe(0),
);

test('the closest match comes first', () => {
  const places = ['Unit 2', 'Unit 8, 2 ton', 'Unit 21'];
  expect(ranked('unit 2', places.toReversed())).toEqual(places);
  const words = ['Heating', 'Floor heating', 'Heatings', 'Heat pump'];
  expect(ranked('heating', words.toReversed())).toEqual(words);
});

test('a query of marks alone asks for nothing', () => {
  expect(parseQuery(' "*% ').grades).toEqual([]);
});

test('says which words of a text were found', () => {
  const query = parseQuery('r410a charging');
  expect(
    ['Charge', 'with', '(R-410A).'].map(word => !!foundBy(query, word)),
  ).toEqual([true, false, true]);
});
