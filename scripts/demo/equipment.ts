// What the demo holds. The models are real, so that the catalogue has something to say; serials, prices and firms are made up.
import { addDays, type CalendarDate, today } from '@home-equipment/data/dates';
import type { TaxCategory } from '@home-equipment/data/entities/receipt';
import type { InputOf } from '@home-equipment/data/records';

export interface Visit {
  date: CalendarDate;
  description: string;
  /** Which of the unit's tasks it did, by their titles. */
  ticks?: RegExp;
  /** The blueprint's slot whose part it replaced. */
  replaces?: string;
  receipt?: {
    vendor: string;
    totalCents: number;
    taxCategory: TaxCategory;
    isImprovement?: boolean;
  };
}

export interface Unit {
  fields: Omit<InputOf<'asset'>, 'propertyId'> & {
    serial: string;
    systemType: string;
  };
  /** The retired unit that it took over from. */
  replaced?: Unit;
  filterSize?: string;
  visits?: Visit[];
  ownTask?: { title: string; intervalDays: number; lastDoneAt: CalendarDate };
  /** The paragraphs of each page. */
  manual?: string[][];
}

const ago = (days: number): CalendarDate => addDays(today(), -days);

export const PARTNER = {
  name: 'Sample Heating and Air',
  trade: 'HVAC',
  email: 'office@example.com',
  phone: '555-0100',
};

const tuneUp = (daysAgo: number): Visit => ({
  date: ago(daysAgo),
  description: 'Yearly tune-up; cleaned the flame sensor',
  ticks: /heating season/,
  receipt: {
    vendor: PARTNER.name,
    totalCents: 12_900,
    taxCategory: 'cleaning_maintenance',
  },
});

const newFilter = (
  daysAgo: number,
  slot: string,
  totalCents: number,
): Visit => ({
  date: ago(daysAgo),
  description: 'Changed the filter',
  replaces: slot,
  receipt: { vendor: 'Sample Hardware', totalCents, taxCategory: 'supplies' },
});

const chore = (daysAgo: number, description: string, ticks: RegExp): Visit => ({
  date: ago(daysAgo),
  description,
  ticks,
});

const flush = (daysAgo: number): Visit =>
  chore(
    daysAgo,
    'Flushed the tank; checked the anode and the relief valve',
    /tank|anode|valve/,
  );

const coils = (daysAgo: number): Visit =>
  chore(daysAgo, 'Vacuumed the coils', /coils/);

const furnace = (serial: string, place: string): Unit['fields'] => ({
  module: 'hvac',
  systemType: 'Furnace',
  brand: 'Goodman',
  model: 'GMSS960803BN',
  serial,
  capacity: '80,000 BTU/h',
  place,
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

const refrigerator = (serial: string, place: string): Unit['fields'] => ({
  module: 'appliances',
  systemType: 'Refrigerator',
  brand: 'Kenmore',
  model: '106.72002013',
  serial,
  mfgDate: '2013-03',
  place,
});

export const HOME: Unit[] = [
  {
    fields: {
      module: 'roofing',
      systemType: 'Shingle roof',
      brand: 'Unknown',
      model: 'Unknown',
      serial: '',
      installDate: '2011',
    },
    ownTask: {
      title: 'Sweep off the leaves',
      intervalDays: 180,
      lastDoneAt: ago(190),
    },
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
    visits: [chore(40, 'Hosed off the cartridges', /filter/)],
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
    visits: [newFilter(330, 'filter-media', 5499)],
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
    visits: [chore(12, 'Rinsed the filter', /filter/)],
  },
  {
    fields: {
      module: 'appliances',
      systemType: 'Washer',
      brand: 'LG',
      model: 'WM3400CW',
      serial: 'SAMPLE4A123',
      installDate: ago(345),
      priceCents: 74_900,
      seller: 'Sample Appliances',
      warrantyEndDate: ago(-20),
      place: 'Laundry room',
    },
    visits: [chore(8, 'Ran the tub cleaning cycle', /Clean/)],
  },
  {
    fields: {
      ...waterHeater('SAMPLE54321'),
      brand: 'A. O. Smith',
      model: 'GCR-50',
      capacity: '50 gal',
      installDate: ago(120),
      priceCents: 165_000,
      seller: 'Sample Plumbing',
      warrantyEndDate: ago(120 - 6 * 365),
      notes: 'The main water shut-off is on the wall behind it.',
    },
    replaced: {
      fields: { ...waterHeater('Q221512345'), retiredOn: ago(120) },
      visits: [flush(400)],
    },
    visits: [
      {
        date: ago(120),
        description: 'Installed; took the leaking tank away',
        receipt: {
          vendor: 'Sample Plumbing',
          totalCents: 165_000,
          taxCategory: 'other',
          isImprovement: true,
        },
      },
    ],
  },
  {
    fields: refrigerator('K31234567', 'Kitchen'),
    visits: [newFilter(170, 'water-filter', 5299), coils(170)],
  },
  {
    fields: { ...furnace('1809123456', 'Basement'), installDate: '2018-10-12' },
    filterSize: '16x25x1',
    visits: [tuneUp(440), tuneUp(75), newFilter(80, 'air-filter', 2199)],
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

/** Each rental is a duplex with one water heater. Its machines are of other years than the next one's. */
export function rentalUnits(index: number): Unit[] {
  const year = 12 + index * 4;
  return [
    {
      fields: waterHeater(`Q10${year}5432${index}`),
      visits: [flush(100 + index * 90)],
    },
    ...[1, 2].flatMap(unit => [
      {
        fields: furnace(`${year}046543${index}${unit}`, `Unit ${unit}, closet`),
        filterSize: '16x20x1',
        visits: [
          tuneUp(3 + index * 40),
          newFilter(3 + index * 40, 'air-filter', 1299),
        ],
      },
      {
        fields: refrigerator(`K322345${index}${unit}`, `Unit ${unit}, kitchen`),
        visits: [
          chore(
            60 + index * 30,
            'Changed the filter and vacuumed the coils',
            /filter|coils/,
          ),
        ],
      },
    ]),
  ];
}

/** Drawn on a photo for the visitor to scan. */
export const PLATE_TO_SCAN = {
  brand: 'Samsung',
  type: 'ELECTRIC DRYER',
  model: 'DVE45R6100W',
  serial: '0AHT5BBM900123',
  date: '09/2019',
};
