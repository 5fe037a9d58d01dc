// A made-up house of sixteen typical units, for the assistant's tests and its score.
import { randomUUID } from 'node:crypto';

import { daysBetween } from '@home-equipment/data/dates';
import { slotPartId } from '@home-equipment/data/rules/blueprint';

import { writeAsUser } from '../src/records/write';

const TODAY = '2027-01-10';

export const daysToToday = () =>
  daysBetween(new Date().toISOString().slice(0, 10), TODAY);

const PARTNERS = {
  northside: [
    'Northside Heating & Air',
    'HVAC',
    '612-555-0142',
    'office@northside.example',
  ],
  rapid: [
    'Rapid Rooter Plumbing',
    'Plumbing',
    '612-555-0177',
    'dispatch@rapidrooter.example',
  ],
  lakeview: [
    'Lakeview Appliance Repair',
    'Appliance repair',
    '612-555-0119',
    'service@lakeview.example',
  ],
  summit: ['Summit Roofing', 'Roofing', '612-555-0163', 'hello@summit.example'],
};

// prettier-ignore
const UNITS = {
  furnace: ['hvac', 'Furnace', 'Carrier', '59SC5A080E17', '1212A45678', 'Basement', { mfgDate: '2012-03', installDate: '2012-10-15', capacity: '80,000 BTU', warrantyEndDate: '2022-10-15', priceCents: 420_000, seller: 'Northside Heating & Air' }, 'northside'],
  cooler: ['hvac', 'Air conditioner', 'Trane', '4TTR4036L1000A', '15192KL3F', 'Outside, north wall', { installDate: '2015-06-01', capacity: '3 tons', warrantyEndDate: '2025-06-01' }, 'northside'],
  heater: ['plumbing', 'Gas water heater', 'Rheem', 'XG50T12HE40U0', 'Q051912345', 'Basement', { mfgDate: '2019-02', installDate: '2019-05-20', capacity: '50 gal', warrantyEndDate: '2031-05-20', laborWarrantyEndDate: '2022-05-20', priceCents: 135_000, seller: 'Rapid Rooter Plumbing', notes: 'The main water shutoff is on the wall behind it, with a red handle.' }, 'rapid'],
  softener: ['plumbing', 'Water softener', 'Whirlpool', 'WHES40E', 'W2020118', 'Basement', { installDate: '2020-08-10', capacity: '40,000 grains' }, 'rapid'],
  sump: ['plumbing', 'Sump pump', 'Zoeller', 'M53', '', 'Basement', { installDate: '2017-04-05' }, 'rapid'],
  fridge: ['appliances', 'Refrigerator', 'Whirlpool', 'WRS325SDHZ', 'HRA1234567', 'Kitchen', { mfgDate: '2021-02', installDate: '2021-03-12', capacity: '24.6 cu ft', warrantyEndDate: '2022-03-12', priceCents: 149_900, seller: "Lowe's" }, 'lakeview'],
  dishwasher: ['appliances', 'Dishwasher', 'Bosch', 'SHPM65Z55N', 'FD010500123', 'Kitchen', { installDate: '2025-02-01', warrantyEndDate: '2027-02-01', priceCents: 99_900, seller: 'Best Buy' }, 'lakeview'],
  range: ['appliances', 'Gas range', 'GE', 'JGB735SPSS', 'RM123456P', 'Kitchen', { installDate: '2018-11-23' }],
  microwave: ['appliances', 'Microwave', 'GE', 'JVM3160RFSS', 'TZ204981B', 'Kitchen', { mfgDate: '2013-09' }],
  disposal: ['plumbing', 'Garbage disposal', 'InSinkErator', 'Badger 5', '', 'Kitchen', { installDate: '2022-07-09' }],
  washer: ['appliances', 'Washer', 'LG', 'WM3400CW', '207PNXY4A123', 'Laundry room', { installDate: '2022-08-01', capacity: '4.5 cu ft', warrantyEndDate: '2027-08-01', priceCents: 74_900, seller: 'Home Depot' }, 'lakeview'],
  dryer: ['appliances', 'Electric dryer', 'Samsung', 'DVE45R6100W', '0AHT5BBM900123', 'Laundry room', { installDate: '2019-10-05', warrantyEndDate: '2020-10-05' }, 'lakeview'],
  alarm: ['electrical', 'Smoke alarm', 'Kidde', 'i12060', '', 'Upstairs hallway', { mfgDate: '2017-06' }],
  opener: ['exterior', 'Garage door opener', 'Chamberlain', 'B970', '', 'Garage', { installDate: '2020-05-16' }],
  generator: ['electrical', 'Standby generator', 'Generac', '7043', '3004567890', 'Outside, east wall', { installDate: '2023-09-14', capacity: '22 kW', warrantyEndDate: '2028-09-14' }],
  roof: ['roofing', 'Shingle roof', 'GAF', 'Timberline HD', '', '', { installDate: '2009-07-20' }, 'summit'],
};

const PARTS = [
  ['furnace', 'air-filter', 'filter', 'Air filter', '', '16x25x1'],
  ['furnace', 'igniter', 'wear', 'Igniter', 'LH33ZG001'],
  ['cooler', 'capacitor', 'wear', 'Run capacitor', '', '45/5 µF 440 V'],
  ['heater', 'anode', 'wear', 'Anode rod', 'SP11526C'],
  ['fridge', 'water-filter', 'filter', 'Water filter', 'EDR1RXD1'],
  ['washer', 'drain-pump', 'critical', 'Drain pump', '4681EA2001T'],
  ['dryer', 'heating-element', 'critical', 'Heating element', 'DC47-00019A'],
  ['alarm', 'battery', 'wear', 'Battery', '', '9 V'],
];

/** Unit, date, what, dollars, partner, and the task that it did. */
const LOG = [
  ['furnace', '2024-01-10', 'Replaced the igniter', 250, 'northside'],
  ['furnace', '2025-10-01', 'Annual tune-up', 180, 'northside'],
  ['furnace', '2026-10-06', 'Annual tune-up', 190, 'northside', /checked/],
  [
    'furnace',
    '2026-09-20',
    'Replaced the air filter',
    null,
    null,
    /air filter/,
  ],
  ['cooler', '2024-07-01', 'Recharged the refrigerant', 300, 'northside'],
  ['cooler', '2026-06-18', 'Replaced the run capacitor', 220, 'northside'],
  ['heater', '2026-03-14', 'Flushed the tank', 120, 'rapid', /Flush/],
  ['softener', '2026-12-15', 'Added two bags of salt', null, null, /salt/],
  ['sump', '2026-11-02', 'Tested the pump', null, null, /Test/],
  [
    'fridge',
    '2026-07-18',
    'Replaced the water filter',
    null,
    null,
    /water filter/,
  ],
  ['washer', '2025-11-08', 'Replaced the drain pump', 265, 'lakeview'],
  ['dryer', '2025-12-05', 'Cleaned the exhaust vent', 110, 'lakeview', /duct/],
  ['roof', '2025-05-12', 'Repaired the chimney flashing', 450, 'summit'],
];

const RECEIPTS = [
  ['furnace', '2026-10-06', 'Northside Heating & Air', 190, ''],
  ['furnace', '2026-09-19', 'Home Depot', 38.97, 'Three air filters'],
  ['fridge', '2026-07-15', 'Amazon', 49.99, 'Water filter'],
  ['softener', '2026-12-15', 'Home Depot', 17.96, 'Salt'],
];

/** Sets the server's clock to `TODAY`. */
export async function furnishHome(server) {
  server.setDaysAhead(daysToToday());
  const owner = await server.newUser({ plan: 'fleet' });
  const home = await owner.newProperty();
  const partners = {};
  for (const [key, [name, trade, phone, email]] of Object.entries(PARTNERS))
    partners[key] = await owner.create('partner', {
      name,
      trade,
      phone,
      email,
    });
  const units = {};
  for (const [
    key,
    [module, systemType, brand, model, serial, place, more, partner],
  ] of Object.entries(UNITS))
    units[key] = await owner.newAsset(home, {
      module,
      systemType,
      brand,
      model,
      serial,
      place,
      ...more,
      partnerId: partners[partner]?.id,
    });
  const on = key => ({ propertyId: home.id, assetId: units[key].id });

  for (const [unit, slot, kind, description, partNumber, size] of PARTS)
    await owner.create('part', {
      id: slotPartId(units[unit].id, slot),
      ...on(unit),
      slot,
      kind,
      description,
      partNumber,
      size,
      origin: 'typed',
    });
  const tasks = await owner.list('lifecycleTask');
  const entries = [];
  for (const [unit, date, description, dollars, partner, task] of LOG) {
    const done = tasks.filter(
      ({ assetId, title }) => assetId === units[unit].id && task?.test(title),
    );
    entries.push(
      await owner.create('serviceEntry', {
        ...on(unit),
        date,
        description,
        costCents: dollars && dollars * 100,
        partnerId: partners[partner]?.id,
        taskIds: done.map(({ id }) => id),
      }),
    );
  }
  for (const [unit, date, vendor, dollars, notes] of RECEIPTS) {
    const serviceEntryId = entries.find(
      entry => entry.date === date && entry.costCents,
    )?.id;
    await owner.create('receipt', {
      ...on(unit),
      date,
      vendor,
      totalCents: Math.round(dollars * 100),
      notes,
      serviceEntryId,
    });
  }
  await writeAsUser(server.services, owner.id, async writer => {
    const stamp = writer.now.toISOString();
    writer.create('recall', owner.id, {
      ...on('dryer'),
      id: randomUUID(),
      createdAt: stamp,
      updatedAt: stamp,
      byUserId: null,
      recallNumber: '99-001',
      title: 'Made-up recall of electric dryers',
      date: '2026-04-02',
      hazard: 'The heater can overheat, posing a fire hazard.',
      remedy: 'Stop using it and contact the maker for a free repair.',
      url: null,
      dismissed: true,
    });
  });
  return { owner, home, units };
}
