import { useState } from 'react';

import { pickBy } from 'es-toolkit';

import {
  type ColumnMapping,
  guessMapping,
  headingKey,
} from '@home-equipment/data/csv/columns';
import {
  readLists,
  refuseLargeFile,
} from '@home-equipment/data/csv/read-lists';
import type { CsvTable } from '@home-equipment/data/csv/read-table';

import { useDevice } from '@app/data';
import { pickCsv, readPickedFile } from '@app/modules/filePicker';

import type { Batch, BatchChoices } from './useBatch';

export interface OpenSheet {
  fileName: string;
  /** Every sheet of its workbook. */
  tables: CsvTable[];
  table: CsvTable;
  mapping: ColumnMapping;
}

type Remembered = Pick<OpenSheet, 'mapping'> &
  Pick<
    BatchChoices,
    'chosenProperties' | 'defaultModule' | 'keepsOtherColumns'
  >;

interface SheetChoice {
  sheet?: OpenSheet;
  pickFile(): Promise<void>;
  open(file: Omit<OpenSheet, 'mapping'>): Promise<void>;
  setMapping(mapping: ColumnMapping): void;
  /** Keeps the choices on this device, for the next file with this header. */
  remember(): Promise<void>;
}

function noteNameOf({
  table,
  fileName,
}: Omit<OpenSheet, 'mapping'>): `fleet:${string}` {
  const headings = table.header.map(text => headingKey(text) || text);
  return `fleet:mapping:${headings.some(Boolean) ? headings : [fileName, headings]}`;
}

/** The file to import, and how its columns are read. */
export default function useSheet(batch: Batch): SheetChoice {
  const device = useDevice();
  const [sheet, setSheet] = useState<OpenSheet>();
  const { properties = [] } = batch.options;

  async function open(file: Omit<OpenSheet, 'mapping'>): Promise<void> {
    const last = (await device.readNote(noteNameOf(file))) as Remembered | null;
    setSheet({ ...file, mapping: last?.mapping ?? guessMapping(file.table) });
    batch.choose({
      dateOrder: undefined,
      forcedRows: [],
      defaultModule: last?.defaultModule,
      keepsOtherColumns: last?.keepsOtherColumns,
      chosenProperties: pickBy(last?.chosenProperties ?? {}, id =>
        properties.some(one => one.id === id),
      ),
    });
  }

  return {
    sheet,
    open,
    async pickFile() {
      const [picked] = await pickCsv();
      if (!picked) return;
      setSheet(undefined);
      refuseLargeFile(picked.size);
      const tables = await readLists(await readPickedFile(picked));
      // Without this device's latest pull, another's import would not show as duplicates.
      await device.syncNow().catch(() => {});
      await open({ fileName: picked.name, tables, table: tables[0] });
    },
    setMapping: mapping => setSheet(sheet && { ...sheet, mapping }),
    async remember() {
      if (!sheet) return;
      const { chosenProperties, defaultModule, keepsOtherColumns } =
        batch.options;
      await device.keepNote(noteNameOf(sheet), {
        mapping: sheet.mapping,
        chosenProperties,
        defaultModule,
        keepsOtherColumns,
      } satisfies Remembered);
    },
  };
}
