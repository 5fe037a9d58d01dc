// Invented furnace and condenser plates, in the general arrangements that the big makers use.
import { type Face, lettering } from './lettering';
import { photograph } from './photograph';
import { fill, pick, seeded } from './seeded';

interface Maker {
  brand: string;
  footer: string;
  furnace: string;
  condenser: string;
  /** yy, mm and ww stand for the year, month and week. */
  serial: string;
  /** The labels of the model, the serial and, if one is printed, the date. */
  labels: string[];
  arrangement: 'columns' | 'inline' | 'table';
}

const MAKERS: Maker[] = [
  {
    brand: 'Carrier',
    footer: 'CARRIER CORPORATION INDIANAPOLIS, IN 46231',
    furnace: '59SC5A0#0S17--1#',
    condenser: '24ACC636A00#',
    serial: 'wwyyA#####',
    labels: ['MODEL', 'SERIAL', 'DATE OF MANUFACTURE'],
    arrangement: 'columns',
  },
  {
    brand: 'Trane',
    footer: 'TRANE U.S. INC. TYLER, TX 75707',
    furnace: 'TUH1B0#0A9361?',
    condenser: '4TTR4036L1000??',
    serial: 'yyww#??#1G',
    labels: ['MOD. NO.', 'SERIAL NO.', 'MFR DATE'],
    arrangement: 'table',
  },
  {
    brand: 'Lennox',
    footer: 'DALLAS, TEXAS',
    furnace: 'ML180UH0#0P36B-0#',
    condenser: '14ACX-036-230-1#',
    serial: '59yy?#####',
    labels: ['M/N', 'S/N'],
    arrangement: 'inline',
  },
  {
    brand: 'Goodman',
    footer: 'GOODMAN MANUFACTURING COMPANY, L.P.',
    furnace: 'GMSS960#03BN??',
    condenser: 'GSX140361??',
    serial: 'yymm######',
    labels: ['MODEL', 'SERIAL NO.'],
    arrangement: 'inline',
  },
  {
    brand: 'Rheem',
    footer: 'RHEEM SALES COMPANY FORT SMITH, ARKANSAS',
    furnace: 'R801TA0#5317MSA',
    condenser: 'RA1436AJ1N?',
    serial: 'Wwwyy#####',
    labels: ['MODEL NO./ MODÈLE N°', 'SERIAL NO./ N° DE SÉRIE', 'MFD./FAB'],
    arrangement: 'columns',
  },
  {
    brand: 'York',
    footer: 'JOHNSON CONTROLS NORMAN, OK 73069',
    furnace: 'TM9V0#0B12MP11?',
    condenser: 'YCG36B21S?',
    serial: 'W1?#######',
    labels: ['Model No:', 'Serial No:'],
    arrangement: 'table',
  },
];

const FURNACE = [
  'FORCED AIR FURNACE CATEGORY IV',
  'ANSI Z21.47-2012 CSA 2.3-2012',
  '115 VOLTS 60 HZ 1 PH    MAX AMPS 10.4',
  'INPUT 80,000 BTU/HR    OUTPUT 76,000 BTU/HR',
  'NATURAL GAS    MANIFOLD PRESSURE 3.5 IN. W.C.',
  'AIR TEMPERATURE RISE 35 - 65 F',
  'CONVERSION KIT MODEL KGANP####VSP',
  'FOR INDOOR INSTALLATION IN A BUILDING CONSTRUCTED ON SITE',
];
const CONDENSER = [
  'CONDENSING UNIT FOR OUTDOOR USE',
  '208/230 VOLTS 1 PH 60 HZ',
  'COMPRESSOR MODEL ZP##K5E-PFV    RLA 14.1  LRA 77',
  'FAN MOTOR 1/4 HP    FLA 1.4',
  'FACTORY CHARGED R-410A  6 LBS 4 OZ',
  'DESIGN PRESSURE HIGH 450 PSIG LOW 250 PSIG',
  'MAX FUSE OR CKT. BKR. 30 AMPS',
  'PART NO. 3#####-101 REV. B',
];

export interface SyntheticPlate {
  photo: Buffer;
  brand: string;
  model: string;
  serial: string;
  /** Only where it is printed. */
  mfgDate: string | null;
  module: 'hvac';
}

export async function drawHvacPlate(seed: number): Promise<SyntheticPlate> {
  const random = seeded(seed);
  const maker = MAKERS[seed % MAKERS.length]!;
  const isFurnace = random() < 0.5;
  const [year, month] = [
    10 + Math.floor(random() * 13),
    1 + Math.floor(random() * 12),
  ];
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  const model = fill(random, isFurnace ? maker.furnace : maker.condenser);
  const serial = fill(random, maker.serial)
    .replace('yy', twoDigits(year))
    .replace('mm', twoDigits(month))
    .replace('ww', twoDigits(month * 4));
  const values = [model, serial, `${twoDigits(month)}/20${year}`];
  const face = pick<Face>(random, [
    'Sans',
    'SansCondensed',
    'SansCondensed-Bold',
    'SansMono',
  ]);
  const identity = maker.labels.map((label, i) => {
    const [value, y, x] = [values[i]!, 210 + i * 56, [50, 520, 860][i]!];
    if (maker.arrangement === 'inline')
      return lettering(`${label} ${value}`, 50, y, 40, face);
    if (maker.arrangement === 'columns')
      return (
        lettering(label, 50, y, 30, face) + lettering(value, 520, y, 36, face)
      );
    return `<rect x="${x - 14}" y="170" width="${[470, 340, 220][i]}" height="110" fill="none" stroke="black" stroke-width="2"/>${lettering(label, x, 205, 24, face)}${lettering(value, x, 258, 36, face)}`;
  });
  const ratings = [...(isFurnace ? FURNACE : CONDENSER), maker.footer].map(
    (row, i) => lettering(fill(random, row), 50, 400 + i * 50, 27, face),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1100" height="860">
    <rect width="1100" height="860" fill="#ececec" stroke="black" stroke-width="8"/>
    ${lettering(maker.brand, 50, 110, 72, 'Sans-Bold')}${identity.join('')}${ratings.join('')}
  </svg>`;
  const mfgDate =
    maker.labels.length > 2 ? `20${year}-${twoDigits(month)}` : null;
  return {
    photo: await photograph(svg, random),
    brand: maker.brand,
    model,
    serial,
    mfgDate,
    module: 'hvac',
  };
}
