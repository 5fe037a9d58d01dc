import { typedLines } from '../../test/typed-lines';

import { chooseCodes, layOut } from './candidates';
import { textOf } from './plate-line';

function choose(rows: string[]) {
  const { model, serial } = chooseCodes(layOut(typedLines(...rows)), null);
  return [model[0], serial[0]].map(code => code && textOf(code));
}

const [M, S] = ['KX48B210', '7731C55820'];

test.each([
  ['after the label', [`MODEL NO. ${M}`, `SERIAL NO. ${S}`]],
  ['on one line', [`M/N ${M} S/N ${S}`]],
  ['run together', [`MODELNO.${M}SERIALNO.${S}`]],
  ['in a column to the right', [`MODEL        ${M}`, `SERIAL       ${S}`]],
  ['stacked', ['MOD', M, 'SER', S]],
  [
    'in a table',
    [
      'PART NUMBER    SERIAL NUMBER   MODEL NUMBER',
      `100344871      ${S}      ${M}`,
    ],
  ],
  [
    'in two languages',
    [`MODEL NO./N° DE MODÈLE: ${M}`, `SERIAL NO./N° DE SÉRIE: ${S}`],
  ],
  ['in Spanish', [`Modelo: ${M}`, `No. de serie: ${S}`]],
  ['in German', [`Typ    ${M}`, `Serien-Nr. ${S}`]],
  ['under misread labels', [`Hode1 No:${M}`, `Seria1 No:${S}`]],
  ['under rare labels', [`CAT. NO. ${M}`, `S/No. : ${S}`]],
  ['under cut-off labels', [`ODEL    ${M}`, `RIAL NO.  ${S}`]],
  [
    'beside a paired unit',
    [
      'APPLICABLE INDOOR UNIT MODEL QD12B455',
      `MODEL     ${M}`,
      `SERIAL    ${S}`,
    ],
  ],
  ['before ratings', [`MODEL ${M} 120V 60HZ`, `SERIAL ${S} 15 AMPS`]],
  [
    'among decoys',
    [
      'TYPE: 587-04A',
      'BURNER MODEL AFG5521',
      'Product Code: F2J6.ABW11',
      `MODEL ${M}`,
      'ANSI Z21.47-2016',
      'CALL 1-800-555-0199',
      `SER ${S}`,
    ],
  ],
  [
    'beside a product number',
    [`SERIAL    ${S}`, `PRODUCT   ${M}0030`, `MODEL     ${M}`],
  ],
])('finds the model and serial %s', (_, rows) => {
  expect(choose(rows)).toEqual([M, S]);
});

test.each([
  'ABC 40 X',
  'KX48B210 /02',
  'KX48B210 100',
  'NE63A6511SS',
  'DEH50PW',
  '110.26132410',
])('keeps the whole of the model %s', model => {
  expect(choose([`MODEL ${model}`])[0]).toBe(model);
});

test.each([
  ['MARCH 2007'],
  ['HAS BEEN'],
  ['120VCAL.60H'],
  ['RATED INPUT:1550W'],
  ['F.L.A.14.3'],
  ['28-11-2018'],
  ['JOB NO'],
])('leaves the model empty rather than take "%s"', junk => {
  expect(choose(['MODEL', junk])[0]).toBeUndefined();
});

test('takes no other code for the value of a blank label', () => {
  expect(
    choose(['MODEL NO.', '', '', '', '', '', '', '', 'APAM017749'])[0],
  ).toBeUndefined();
});

test('"Type" names the model on a plate with no better label, over a code that only looks familiar', () => {
  expect(choose(['TYPE:UP26-99F', '', '', '        GPC8900'])[0]).toBe(
    'UP26-99F',
  );
});

test('an outdoor unit is not its indoor half', () => {
  expect(
    choose([
      'HEAT PUMP OUTDOOR UNIT',
      'INDOOR UNIT MODEL RAS-E60',
      `MODEL      ${M}`,
    ])[0],
  ).toBe(M);
});

test('a code belongs to its nearest label, not to a blank one above', () => {
  const { model } = chooseCodes(
    layOut(typedLines('MODEL NUMBER', 'FCC ID BEJ4471X')),
    null,
  );
  expect(model.filter(({ score }) => score >= 0.5)).toEqual([]);
});

test('a serial may end like a rating', () => {
  expect(choose(['SERIAL:184075A'])[1]).toBe('184075A');
});

describe('a plate for several models', () => {
  const rows = mark => [
    '    MODEL',
    '( ) WA602-A00',
    `(${mark}) WA602-A05`,
    '( ) WA602-A10',
  ];

  test('is the one with the cross', () => {
    expect(choose(rows('X'))[0]).toBe('WA602-A05');
  });

  test('offers them all where none is marked', () => {
    const { model } = chooseCodes(layOut(typedLines(...rows(' '))), null);
    expect(model.map(({ score }) => score < 0.6)).toEqual([true, true, true]);
  });
});

test('finds nothing in ratings and prose', () => {
  expect(
    choose(['FOR ALL MODELS CALL 1-800-555-0199', '208/230V 60HZ', 'R-410A']),
  ).toEqual([undefined, undefined]);
});
