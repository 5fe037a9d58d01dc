import { type ReactElement, useMemo, useState } from 'react';

import {
  type ColumnMapping,
  guessMapping,
} from '@home-equipment/data/csv/columns';
import {
  type ImportPreview,
  missingColumns,
  previewTable,
  type ValidRow,
} from '@home-equipment/data/csv/import-assets';
import {
  type CsvTable,
  MAX_CSV_BYTES,
  readTable,
} from '@home-equipment/data/csv/read-table';
import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { LIMITS } from '@home-equipment/data/limits';
import { MODULE_NAMES } from '@home-equipment/data/modules';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import { pickCsv, readPickedFile } from '@app/modules/filePicker';
import type { ScreenProps } from '@app/routes';
import { MODULE_LOOKS } from '@app/theme';
import { dotted } from '@app/utils/dotted';

import BatchChoices from '../components/BatchChoices';
import ColumnChoices from '../components/ColumnChoices';
import SampleFileRow from '../components/SampleFileRow';
import SkippedRows from '../components/SkippedRows';
import useBatch from '../hooks/useBatch';

const ROWS_SHOWN = 20;

export default function ImportScreen({
  route,
}: ScreenProps<'ImportCsv'>): ReactElement {
  const batch = useBatch(route.params.propertyId);
  const [file, setFile] = useState<{ name: string; table: CsvTable }>();
  const [mapping, setMapping] = useState<ColumnMapping>({});
  // Held still from the tap on Import, after which its own rows would turn into duplicates.
  const [sent, setSent] = useState<ImportPreview>();
  const [isDone, setDone] = useState(false);
  const current = useMemo(
    () => file && previewTable(file.table, mapping, batch.options),
    [file, mapping, batch.options],
  );
  const preview = sent ?? current;
  const isMapped = !missingColumns(mapping).length;

  async function chooseFile(): Promise<void> {
    const [picked] = await pickCsv();
    if (!picked) return;
    setFile(undefined);
    if (picked.size > MAX_CSV_BYTES)
      throw new Error(
        `This file is far larger than a list of ${LIMITS.csvRows} rows.`,
      );
    const table = readTable(await readPickedFile(picked));
    setFile({ name: picked.name, table });
    setMapping(guessMapping(table));
    batch.choose({ dateOrder: undefined });
  }

  async function save(): Promise<void> {
    if (!preview) return;
    setSent(preview);
    try {
      await batch.add(preview);
      setDone(true);
    } catch (error) {
      setSent(undefined);
      throw error;
    }
  }

  function renderAsset({ row, fields }: ValidRow): ReactElement {
    const facts = [
      batch.options.properties?.find(one => one.id === fields.propertyId)?.name,
      MODULE_NAMES[fields.module],
      !assetTitle(fields).includes(fields.model) && fields.model,
      fields.installDate && `Installed ${formatDate(fields.installDate)}`,
    ];
    return (
      <Row
        key={row}
        {...MODULE_LOOKS[fields.module]}
        title={assetTitle(fields)}
        subtitle={dotted(...facts)}
        detail={`Row ${row}`}
      />
    );
  }

  if (isDone && preview) {
    return (
      <FormModal key="done" title="Import CSV" cancelLabel="Done">
        <Banner
          tone="success"
          title={`${countOf(preview.assets.length, 'asset')} added`}
        />
        <SkippedRows preview={preview} />
      </FormModal>
    );
  }
  const count = preview?.assets.length ?? 0;
  return (
    <FormModal
      title="Import CSV"
      loading={batch.isLoading}
      dirty={Boolean(file)}
      onSave={save}
      saveLabel={count ? `Import ${count}` : 'Import'}
      saveDisabled={!count}
    >
      <Group
        footer={
          file
            ? `${file.name}: ${countOf(file.table.rows.length, 'row')}. Nothing is added until you choose Import.`
            : `Up to ${LIMITS.csvRows} rows, each with a brand, a model and a module. You see a preview first.`
        }
      >
        <TaskRow
          title={file ? 'Choose another file' : 'Choose a file'}
          icon="file-upload-outline"
          task={chooseFile}
        />
        {!file && <SampleFileRow />}
      </Group>
      {file && preview && (
        <>
          <BatchChoices batch={batch} dates={preview.dates} />
          {isMapped && <SkippedRows preview={preview} />}
          <ColumnChoices
            table={file.table}
            mapping={mapping}
            onChange={setMapping}
          />
          <Group
            header={`${countOf(count, 'asset')} to add`}
            footer={
              count > ROWS_SHOWN ? `And ${count - ROWS_SHOWN} more.` : undefined
            }
          >
            {preview.assets.slice(0, ROWS_SHOWN).map(renderAsset)}
          </Group>
        </>
      )}
    </FormModal>
  );
}
