import { readCatalog } from './read-catalog';

const HEADER = 'Brand,Model,Part,Part number,Source';
const ROW = 'Acme,A1,Igniter,0071,Parts list';
const rowsOf = (...lines) => readCatalog(Buffer.from(lines.join('\r\n')));

test.each([
  ['a title', ['Parts, spring 2026', '', HEADER, ROW]],
  [
    'a separator hint',
    ['sep=;', HEADER, ROW].map(line => line.replaceAll(',', ';')),
  ],
  ['other spellings', ['BRAND,Model No.,Part,Part #,Source,', `${ROW},`]],
  ['a repeated header', [HEADER, ROW, ',,,,', HEADER]],
  ['a number kept as text', [HEADER, ROW.replace('0071', "'0071")]],
])('a catalogue with %s reads like a plain one', (_, lines) => {
  expect(rowsOf(...lines)).toEqual([
    {
      brand: 'Acme',
      model: 'A1',
      part: 'Igniter',
      partNumber: '0071',
      source: 'Parts list',
      maker: '',
      size: '',
    },
  ]);
});

test('a faulty row is named as the spreadsheet numbers it', () => {
  expect(() => rowsOf('Title', HEADER, '', ROW, `${ROW},x`)).toThrow(
    'Row 5: This row has more cells',
  );
  expect(() => rowsOf(HEADER, ROW.replace('0071', '2.4E+11'))).toThrow(
    'Row 2: A spreadsheet shortened this',
  );
});
