import type { Asset } from '../entities/asset';
import { MODULE_NAMES } from '../modules';

import { EXPORTED_TITLES } from './columns';
import { writeCsv } from './write-csv';

type ExportedColumn = keyof typeof EXPORTED_TITLES;
const COLUMNS = Object.keys(EXPORTED_TITLES) as ExportedColumn[];

export type ExportedAsset = Pick<
  Asset,
  Exclude<ExportedColumn, 'property'> | 'propertyId'
>;

/** The assets as a CSV file that imports again unchanged. */
export function exportAssets(
  assets: readonly ExportedAsset[],
  properties: readonly { id: string; name: string }[],
): string {
  const names = new Map(properties.map(({ id, name }) => [id, name]));
  const rows = assets.map(unit => {
    const cells = {
      ...unit,
      property: names.get(unit.propertyId) ?? '',
      module: MODULE_NAMES[unit.module],
      priceCents: unit.priceCents === null ? null : { cents: unit.priceCents },
    };
    return COLUMNS.map(column => cells[column]);
  });
  return writeCsv([Object.values(EXPORTED_TITLES), ...rows]);
}

const BLANK = {
  propertyId: '',
  capacity: '',
  mfgDate: null,
  installDate: null,
  warrantyEndDate: null,
  place: '',
  notes: '',
  priceCents: null,
  seller: '',
  laborWarrantyEndDate: null,
  warrantyContact: '',
  retiredOn: null,
};

/** A file to start from, with every column. */
export function sampleCsv(): string {
  return exportAssets(
    [
      {
        ...BLANK,
        name: 'Unit 1 furnace',
        module: 'hvac',
        systemType: 'Gas furnace',
        brand: 'Example brand',
        model: 'ABC-060',
        serial: 'A1234567',
        capacity: '60,000 BTU',
        mfgDate: '2020-11',
        installDate: '2021-03-15',
        warrantyEndDate: '2031-03-15',
        priceCents: 3200_00,
        place: 'Unit 1, basement',
        notes:
          'Replace these two rows with your own. Only brand, model and module are required.',
      },
      {
        ...BLANK,
        name: 'Roof',
        module: 'roofing',
        systemType: '',
        brand: 'Unknown',
        model: 'Unknown',
        serial: '',
      },
    ],
    [],
  );
}
