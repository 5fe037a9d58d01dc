// What the demo holds. The models are real, so that the catalogue has something to say; serials, prices and firms are made up.
import type { TaxCategory } from '@home-equipment/data/entities/receipt';
import type { InputOf } from '@home-equipment/data/records';

export interface Visit {
  daysAgo: number;
  description: string;
  receipt: { vendor: string; totalCents: number; taxCategory: TaxCategory };
}

export interface Unit {
  fields: Omit<InputOf<'asset'>, 'propertyId'> & {
    serial: string;
    systemType: string;
  };
  visits?: Visit[];
  ownTask?: { title: string; intervalDays: number; daysAgo: number };
  /** The paragraphs of each page. */
  manual?: string[][];
}

export const PARTNER = {
  name: 'Sample Heating and Air',
  trade: 'HVAC',
  email: 'office@example.com',
  phone: '555-0100',
};

const tuneUp = (daysAgo: number): Visit => ({
  daysAgo,
  description: 'Yearly tune-up; cleaned the flame sensor',
  receipt: {
    vendor: PARTNER.name,
    totalCents: 12_900,
    taxCategory: 'cleaning_maintenance',
  },
});

const hardware = (
  daysAgo: number,
  description: string,
  totalCents: number,
): Visit => ({
  daysAgo,
  description,
  receipt: { vendor: 'Sample Hardware', totalCents, taxCategory: 'supplies' },
});

const furnace = (serial: string): Unit['fields'] => ({
  module: 'hvac',
  systemType: 'Furnace',
  brand: 'Goodman',
  model: 'GMSS960803BN',
  serial,
  capacity: '80,000 BTU/h',
  place: 'Basement',
});

const waterHeater = (serial: string): Unit['fields'] => ({
  module: 'plumbing',
  systemType: 'Gas water heater',
  brand: 'Rheem',
  model: 'XG40T06EC36U1',
  serial,
  capacity: '40 gal',
  place: 'Basement',
});

const refrigerator = (serial: string): Unit['fields'] => ({
  module: 'appliances',
  systemType: 'Refrigerator',
  brand: 'Kenmore',
  model: '106.72002013',
  serial,
  place: 'Kitchen',
});

export const HOME: Unit[] = [
  {
    fields: {
      module: 'roofing',
      systemType: 'Shingle roof',
      brand: 'Unknown',
      model: 'Unknown',
      serial: '',
      installDate: '2011-08-15',
    },
    ownTask: { title: 'Sweep off the leaves', intervalDays: 180, daysAgo: 190 },
  },
  {
    fields: {
      module: 'pool_spa',
      systemType: 'Pool filter',
      brand: 'Hayward',
      model: 'C3030',
      serial: '21121905012345001',
      installDate: '2019-06-01',
      place: 'Pool shed',
    },
  },
  {
    fields: {
      module: 'hvac',
      systemType: 'Air cleaner',
      brand: 'Aprilaire',
      model: '2210',
      serial: 'AC10442',
      installDate: '2018-10-12',
      place: 'Basement',
    },
    visits: [hardware(330, 'Changed the filter media', 5499)],
  },
  {
    fields: {
      module: 'appliances',
      systemType: 'Dishwasher',
      brand: 'GE',
      model: 'ADT521PGJ0BS',
      serial: 'FH712345B',
      installDate: '2017-05-20',
      place: 'Kitchen',
    },
  },
  {
    fields: { ...waterHeater('Q221512345'), mfgDate: '2015-05' },
    visits: [hardware(400, 'Flushed the tank; new drain valve', 1848)],
  },
  {
    fields: { ...refrigerator('K31234567'), mfgDate: '2013-03' },
    visits: [hardware(170, 'Changed the water filter', 5299)],
  },
  {
    fields: {
      ...furnace('1809123456'),
      mfgDate: '2018-09',
      installDate: '2018-10-12',
    },
    visits: [tuneUp(440), tuneUp(75), hardware(80, 'Changed the filter', 2199)],
    manual: [
      [
        'Sample furnace notes',
        "These pages stand in for a manual. Attach the maker's own PDF to search it, and to fill in the blueprint from its parts list.",
      ],
      [
        'Where things are',
        'The gas shut-off is on the pipe left of the cabinet. The condensate line runs to the floor drain.',
      ],
    ],
  },
];

/** Each rental has the same three machines, of different years. */
export function rentalUnits(index: number): Unit[] {
  const year = 12 + index * 4;
  return [
    {
      fields: { ...furnace(`${year}0465432${index}`), mfgDate: `20${year}-04` },
      visits: [tuneUp(3 + index * 40)],
    },
    {
      fields: {
        ...waterHeater(`Q10${year}5432${index}`),
        mfgDate: `20${year}-03`,
      },
      visits: [hardware(1 + index * 90, 'Replaced the relief valve', 2650)],
    },
    { fields: refrigerator(`K3223456${index}`) },
  ];
}

/** Drawn on a photo for the visitor to scan. */
export const PLATE_TO_SCAN = {
  brand: 'Carrier',
  type: 'AIR CONDITIONER',
  model: '24ACC636A003',
  serial: '2419E12345',
};
