import { typedLines } from '../../test/typed-lines';

import { applyBarcodes } from './barcode-values';
import { readBrand } from './brand';
import { layOut } from './candidates';
import { readCapacity } from './capacity';
import { readEquipmentType } from './equipment-type';
import { readMadeDate } from './made-date';
import { NOT_FOUND, textOf } from './plate-line';
import { weighSpellings } from './spelling';

const context = { brand: null, type: null, today: '2026-06-01' };
const dateOn = (...rows: string[]) =>
  readMadeDate(layOut(typedLines(...rows)), NOT_FOUND, context);

describe('the date of manufacture', () => {
  test.each([
    ['MFG DATE 03/2019', '2019-03'],
    ['MFG. DATE: 03-14', '2014-03'],
    ['Mfg Date: 21SEP2020', '2020-09-21'],
    ['DATE OF MANUFACTURE JAN 2008', '2008-01'],
    ['MANUFACTURED: October,2016', '2016-10'],
    ['MFD./FAB 11/1998', '1998-11'],
    ['Build Date 07/24/2015', '2015-07-24'],
    ['Date 24.07.2015', '2015-07-24'],
    ['Production date 2021.05', '2021-05'],
    ['MFG DATE 1O/2O19', '2019-10'],
    ['DATE  MAY  2011', '2011-05'],
    ['YEAR OF MANUFACTURE 2011', '2011'],
  ])('is read from "%s"', (text, value) => {
    expect(dateOn(text)).toMatchObject({ value, source: 'printed' });
  });

  test.each([
    'ANSI Z21.10.1-2014',
    'MFG DATE 03/2031',
    'MFG DATE 02/30/2015',
    'INSTALL DATE 04/2012',
    'REV 06/2009',
    'AOUG15LZAS1/AOUG15LZAH1',
  ])('is not read from "%s"', text => {
    expect(dateOn(text).value).toBeNull();
  });

  test('comes from the serial when none is printed, and is left open where the code repeats', () => {
    const from = (brand: string, value: string) =>
      readMadeDate(
        layOut([]),
        { value, confidence: 0.9 },
        { ...context, brand },
      );
    expect(from('Goodman', '1504123456')).toMatchObject({
      value: '2015-04',
      source: 'serial',
    });
    const repeating = from('Bradford White', 'AF1234567');
    expect(repeating.value).toBeNull();
    expect(repeating.alternatives!.length).toBeGreaterThan(1);
  });
});

test.each([
  ['Furnace', ['OUTPUT 64,000 BTU/HR', 'INPUT 80,000 BTU/HR'], '80,000 BTU/h'],
  [
    'Gas water heater',
    ['INPUT 40,000 BTUH', 'CAP. U.S. GALS.', '   50'],
    '50 gal',
  ],
  ['Gas water heater', ['CAP.50(GAL.)', 'INPUT 40,000 BTUH'], '50 gal'],
  ['Gas water heater', ['INPUT 40,000 BTUH'], null],
  ['Furnace', ['INPUT 8O,OO0BTU/HR'], '80,000 BTU/h'],
  ['Pool pump', ['HP3'], '3 HP'],
  ['Refrigerator', ['21.4 CU. FT.', '115V 6.5A'], '21.4 cu ft'],
  ['Pool pump', ['1.5 HP 230V'], '1.5 HP'],
  ['Electrical panel', ['MAINS RATING 200 A', '22,000 A'], '200 A'],
  ['Dishwasher', ['120V 12A'], null],
])('sizes a %s in its own unit', (type, rows, value) => {
  expect(readCapacity(typedLines(...rows), null, NOT_FOUND, type).value).toBe(
    value,
  );
});

describe("a burner's size", () => {
  const sizeOn = (...rows) =>
    readCapacity(typedLines(...rows), null, NOT_FOUND, 'Furnace');

  test.each([
    [['OUTPUT 76,000 BTU/HR INPUT 80,000 BTU/HR']],
    [['INPUT      OUTPUT CAPACITY', '80,000     76,000']],
    [['MAX INPUT       MIN INPUT', '80,000 BTU/H    40,000 BTU/H']],
  ])('is its highest input in %j', rows => {
    const { value, confidence } = sizeOn(...rows);
    expect(value).toBe('80,000 BTU/h');
    expect(confidence).toBeGreaterThan(0.6);
  });

  test.each([
    [['OUTPUT CAPACITY 76,000 BTUH']],
    [['OUTPUT', '76,000 BTUH']],
    [['76,000 BTUH']],
  ])('is for review in %j, which shows no input', rows => {
    expect(sizeOn(...rows).confidence).toBeLessThan(0.6);
  });

  test('may stand apart from its unit', () => {
    expect(sizeOn('19,000 BTUH    28,000  BTUH')).toMatchObject({
      value: '28,000 BTU/h',
      alternatives: ['19,000 BTU/h'],
    });
  });
});

test('a model may end like a rating', () => {
  const { codes } = layOut(typedLines('MODEL 8500W', 'LAMP 100W'));
  expect(codes.map(textOf)).toContain('8500W');
  expect(codes.map(textOf)).not.toContain('100W');
});

describe('the brand', () => {
  test('is found in a misread logo', () => {
    expect(readBrand(typedLines('Frigidalre'), null).value).toBe('Frigidaire');
  });

  test('is the sister brand that the model belongs to', () => {
    expect(
      readBrand(typedLines('WHIRLPOOL CORPORATION'), 'KDTE334GPS0'),
    ).toMatchObject({ value: 'KitchenAid', alternatives: ['Whirlpool'] });
  });

  test.each([
    'WATTS',
    'MAXIMUM OUTLET AIR TEMP',
    'AVANT',
    'VOLTAGE',
    'GENERAL',
    'PROTECT',
    'PRODUCTION DATE',
    'OHIO',
    'FASTENING',
    'INDUSTRIES',
    'OF WOOD CONSTRUCTION',
    'BEFORE ACTIVATION',
  ])('is not made of "%s"', words => {
    expect(readBrand(typedLines(words), null).value).toBeNull();
  });

  test.each([
    [['WATTS', 'FORNAX CORPORATION'], 'Fornax'],
    [['FORNAX', 'REFRIGERATION PRODUCTS LLC'], 'Fornax'],
    [['MANUFACTURED BY FORNAX INTERNATIONAL'], 'Fornax'],
    [['WWW.FORNAX.COM'], 'Fornax'],
    [['MITSUBISHI', 'HEAVY INDUSTRIES'], 'Mitsubishi Heavy Industries'],
  ])('on %j is %s', (rows, brand) => {
    expect(readBrand(typedLines(...rows), null).value).toBe(brand);
  });

  test('is offered for review when the catalogue lacks it', () => {
    const { value, confidence } = readBrand(
      typedLines('ACME THERMAL INC.'),
      null,
    );
    expect(value).toBe('Acme Thermal');
    expect(confidence).toBeLessThan(0.6);
  });
});

test('a water heater’s ratings tell its fuel', () => {
  const typeWith = (rating: string) =>
    readEquipmentType(
      typedLines('AUTOMATIC STORAGE WATER HEATER', rating),
      null,
      null,
    ).systemType.value;
  expect(typeWith('UPPER ELEMENT 4500W')).toBe('Electric water heater');
  expect(typeWith('NATURAL GAS')).toBe('Gas water heater');
});

describe('spelling', () => {
  const reading = (text: string) => ({
    chars: typedLines(text)[0].chars,
    weight: 1,
  });

  test('takes an O among digits for a zero', () => {
    expect(weighSpellings([reading('AB12O45')], () => 1)[0].text).toBe(
      'AB12045',
    );
  });

  test('doubts readings that disagree, unless only one is plausible', () => {
    const readings = [reading('AB1234'), reading('A81234')];
    expect(weighSpellings(readings, () => 1)[0].chance).toBeLessThan(0.6);
    const [best] = weighSpellings(readings, text =>
      /^[A-Z]{2}/.test(text) ? 25 : 1,
    );
    expect(best.text).toBe('AB1234');
    expect(best.chance).toBeGreaterThan(0.9);
  });
});

describe('a barcode', () => {
  const withBarcode = (value: string | null, placed: number, text: string) =>
    applyBarcodes(
      'serial',
      { value, confidence: 0.2, placed },
      [
        {
          text,
          format: 'Code128',
          box: { left: 0, top: 0, right: 1, bottom: 1 },
        },
      ],
      context,
    );

  test('corrects a misread character', () => {
    expect(withBarcode('7731C5S820', 1, '7731C55820')).toMatchObject({
      value: '7731C55820',
      confidence: 0.99,
    });
  });

  test('does not make a guess at the field certain', () => {
    expect(
      withBarcode('7731C55820', 0.3, '7731C55820').confidence,
    ).toBeLessThan(0.6);
  });

  test('supplies a value that it names', () => {
    expect(
      withBarcode(null, 0, 'https://example.com/?m=KX48&sn=7731C55820').value,
    ).toBe('7731C55820');
  });
});
