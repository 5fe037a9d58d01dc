import { runsOf, wrap } from './typeset';

const textsOf = (line, whole = line) =>
  runsOf(line, whole).map(run => run.text);

test('right-to-left words stay one run, with numbers and Latin in their places', () => {
  expect(textsOf('Unit דוד שמש')).toEqual(['Unit ', 'דוד שמש']);
  expect(textsOf('דוד שמש 150 ליטר')).toEqual([' ליטר', '150', 'דוד שמש ']);
  expect(textsOf('سخان Rheem')).toEqual(['Rheem', 'سخان ']);
  expect(textsOf('בית · 12 Maple St')).toEqual(['בית', ' · ', '12 Maple St']);
});

test('brackets in a right-to-left run are mirrored', () => {
  expect(textsOf('דוד (ישן)')).toEqual(['דוד )ישן(']);
});

test('a later line keeps the direction of its text', () => {
  expect(textsOf('Rheem חדש', 'דוד Rheem חדש')).toEqual([' חדש', 'Rheem']);
});

test('lines break between words, and inside one only where it is too wide', () => {
  const lines = text => wrap(text, 10, piece => piece.length);
  expect(lines('Replace the air-filter\n\nnow')).toEqual([
    'Replace',
    'the air-',
    'filter',
    '',
    'now',
  ]);
  expect(lines('x'.repeat(25))).toEqual([
    'x'.repeat(10),
    'x'.repeat(10),
    'x'.repeat(5),
  ]);
});
