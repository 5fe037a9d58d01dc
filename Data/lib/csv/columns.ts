/** Each column's heading, in the order of an export. */
export const EXPORTED_TITLES = {
  property: 'Property',
  name: 'Name',
  module: 'Module',
  systemType: 'Type',
  brand: 'Brand',
  model: 'Model',
  serial: 'Serial number',
  capacity: 'Capacity',
  mfgDate: 'Manufacture date',
  installDate: 'Install date',
  warrantyEndDate: 'Warranty end date',
  place: 'Place',
  notes: 'Notes',
  priceCents: 'Price',
  seller: 'Seller',
  laborWarrantyEndDate: 'Labor warranty end date',
  warrantyContact: 'Warranty contact',
  retiredOn: 'Retired date',
} as const;

/** With the columns that are only read: a unit goes before the place, and a quantity is reported. */
export const COLUMN_TITLES = {
  ...EXPORTED_TITLES,
  unit: 'Unit',
  quantity: 'Quantity',
} as const;

export type AssetColumn = keyof typeof COLUMN_TITLES;
export const ASSET_COLUMNS = Object.keys(COLUMN_TITLES) as AssetColumn[];

/** One row's text, from a file or a typed grid. */
export type AssetCells = Partial<Record<AssetColumn, string>>;

/** The position in the file's header, from 0, of each column that is imported. */
export type ColumnMapping = Partial<Record<AssetColumn, number>>;

// Best first: Snipe-IT has both "Model No." and "Model", which holds a description.
const HEADINGS: Record<AssetColumn, string> = {
  property:
    'property, property name, building, bldg, property address, address, street address, building address, addr, street, house, rental, site, prop',
  name: 'name, asset name, item name, equipment name, item, asset, equipment, equip, appliance, appliances, appl, what, what is it, title, nickname, description, item description, desc',
  module:
    'module, home module, category, asset category, equipment category, system, trade, group, tags, labels',
  systemType:
    'system type, equipment type, asset type, appliance type, type, kind',
  brand:
    'brand, brand name, manufacturer, manufacturer name, make, maker, brand/make, make/brand, mfr, mfg, mfgr, manuf, oem',
  model: 'model no, m/n, mod no, mdl no, model, mod, mdl, model name',
  serial: 'serial no, serial, s/n, ser no, ser',
  capacity: 'capacity, size, tonnage',
  mfgDate:
    'manufacture date, mfg date, mfr date, manufactured, manufactured date, manufacturing date, date of manufacture, date manufactured, dom, year of manufacture, mfg year, year made, year built, made, built',
  installDate:
    'install date, installation date, installed, installed date, installed on, date installed, date of installation, install, year installed, yr installed, install year, put in, date in, in service date, in service, placed in service, purchase date, purchased, date purchased, date of purchase, purchase time, bought, date bought',
  warrantyEndDate:
    'warranty end date, parts warranty end date, parts warranty ends, parts warranty, warranty end, warranty ends, warranty expires, warranty exp, warranty expiry, warranty expiry date, warranty expiration, warranty expiration date, warranty until, warranty thru, warranty',
  place: 'place, location, room, area, where, loc',
  notes: 'notes, note, comments, comment, remarks, memo, description',
  priceCents: 'price, purchase price, purchase cost, cost, price paid, paid',
  seller:
    'seller, purchase from, purchased from, bought from, bought at, vendor, supplier, store, retailer',
  laborWarrantyEndDate:
    'labor warranty end date, labour warranty end date, labor warranty ends, labour warranty ends, labor warranty, labour warranty',
  warrantyContact:
    'warranty contact, who to call, warranty phone, warranty provider',
  retiredOn:
    'retired date, retired, retired on, date retired, date removed, removed, disposed, sold date, sold time',
  unit: 'unit, unit no, apt, apt no, apartment, apartment no, unit/apt, apt/unit, suite',
  quantity: 'quantity, qty',
};

const LONGEST_HEADING = 200;

/** "HB.model_number", "Model #" and "MODEL NO. (required)" all give "modelno". */
export function headingKey(heading: string): string {
  return heading
    .slice(0, LONGEST_HEADING)
    .toLowerCase()
    .replace(/^\s*hb\.|\(.*\)/g, '')
    .replace(/(?:number|num|nr|#)\W*$/, 'no')
    .replace(/[^a-z0-9]/g, '');
}

const keysOf = (column: AssetColumn): string[] =>
  HEADINGS[column].split(',').map(headingKey);
const KNOWN_KEYS = new Set(ASSET_COLUMNS.flatMap(keysOf));

export function countKnownHeadings(cells: string[]): number {
  return new Set(cells.map(headingKey).filter(key => KNOWN_KEYS.has(key))).size;
}

/** Where two headings fit a column, one that has values beats one that is empty. */
export function guessMapping(table: {
  header: string[];
  rows: { cells: string[] }[];
}): ColumnMapping {
  const keys = table.header.map(headingKey);
  const mapping: ColumnMapping = {};
  for (const column of ASSET_COLUMNS) {
    const taken = Object.values(mapping);
    const fitting = keysOf(column)
      .flatMap(wanted => keys.flatMap((key, at) => (key === wanted ? at : [])))
      .filter(at => !taken.includes(at));
    const position =
      fitting.find(at => table.rows.some(row => row.cells[at]?.trim())) ??
      fitting[0];
    if (position !== undefined) mapping[column] = position;
  }
  return mapping;
}

/** Required columns that the mapping lacks. A module can come from elsewhere, so it is not among them. */
export function missingColumns(mapping: ColumnMapping): AssetColumn[] {
  return (['brand', 'model'] as const).filter(
    column => mapping[column] === undefined,
  );
}
