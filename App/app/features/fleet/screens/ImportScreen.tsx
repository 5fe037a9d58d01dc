import { type ReactElement, useMemo, useState } from 'react';

import { missingColumns } from '@home-equipment/data/csv/columns';
import {
  type ImportPreview,
  previewTable,
} from '@home-equipment/data/csv/import-assets';
import { LIMITS } from '@home-equipment/data/limits';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import ChoiceRow from '@app/components/ChoiceRow';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import { usePropertyAccess } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import type { ScreenProps } from '@app/routes';

import AssetsToAdd from '../components/AssetsToAdd';
import BatchChoices from '../components/BatchChoices';
import ColumnChoices from '../components/ColumnChoices';
import PropertyChoices from '../components/PropertyChoices';
import RowReports from '../components/RowReports';
import SampleFileRow from '../components/SampleFileRow';
import UndoImportRow from '../components/UndoImportRow';
import useBatch from '../hooks/useBatch';
import useSheet from '../hooks/useSheet';

const TITLE = 'Import a list';

export default function ImportScreen({
  route,
}: ScreenProps<'ImportCsv'>): ReactElement {
  const { propertyId } = route.params;
  const leave = useLeave();
  const canUndo = usePropertyAccess(propertyId)?.can('delete', 'asset');
  const batch = useBatch(propertyId);
  const { sheet, pickFile, open, setMapping, remember } = useSheet(batch);
  // Held still from the tap on Import, after which its own rows would turn into duplicates.
  const [sent, setSent] = useState<ImportPreview>();
  const [doneId, setDoneId] = useState<string>();
  const isTooLong = (sheet?.table.rows.length ?? 0) > LIMITS.csvRows;
  const preview = useMemo(
    () =>
      sent ??
      (sheet && !isTooLong
        ? previewTable(sheet.table, sheet.mapping, batch.options)
        : undefined),
    [sent, sheet, isTooLong, batch.options],
  );
  const count = preview?.assets.length ?? 0;

  async function save(): Promise<void> {
    if (!preview) return;
    setSent(preview);
    try {
      await remember();
      await batch.add(preview);
      setDoneId(batch.id);
    } catch (error) {
      setSent(undefined);
      throw error;
    }
  }

  if (doneId && sheet && preview) {
    const next = sheet.tables[sheet.tables.indexOf(sheet.table) + 1];
    return (
      <FormModal key="done" title={TITLE} cancelLabel="Done">
        <Banner tone="success" title={`${countOf(count, 'asset')} added`} />
        <Group>
          {next && (
            <Row
              title={`Go on to the sheet “${next.sheet}”`}
              onPress={async () => {
                await open({ ...sheet, table: next });
                setSent(undefined);
                setDoneId(undefined);
              }}
            />
          )}
          {canUndo && (
            <UndoImportRow
              importId={doneId}
              title="Undo this import"
              onUndone={leave}
            />
          )}
        </Group>
        <RowReports batch={batch} preview={preview} isDone />
      </FormModal>
    );
  }
  return (
    <FormModal
      title={TITLE}
      loading={batch.isLoading}
      dirty={count > 0}
      onSave={save}
      saveLabel={count ? `Import ${count}` : 'Import'}
      saveDisabled={!count}
      error={
        isTooLong
          ? `This sheet has over ${LIMITS.csvRows} rows. Split it, and add each part.`
          : null
      }
    >
      <Group
        footer={
          sheet
            ? `${sheet.fileName}: ${countOf(sheet.table.rows.length, 'row')}. Nothing is added until you choose Import.`
            : `A CSV or Excel (.xlsx) file of up to ${LIMITS.csvRows} rows, each with a brand and a model. You see a preview first.`
        }
      >
        <TaskRow
          title={sheet ? 'Choose another file' : 'Choose a file'}
          icon="file-upload-outline"
          task={pickFile}
        />
        {!sheet && <SampleFileRow />}
        {sheet && sheet.tables.length > 1 && (
          <ChoiceRow
            label="Sheet"
            hint={`This workbook has ${sheet.tables.length} sheets. Each is imported by itself.`}
            options={sheet.tables.map((one, value) => ({
              value,
              label: one.sheet ?? '',
            }))}
            value={sheet.tables.indexOf(sheet.table)}
            onChange={at => open({ ...sheet, table: sheet.tables[at ?? 0]! })}
          />
        )}
      </Group>
      {sheet && preview && (
        <>
          <PropertyChoices batch={batch} values={preview.properties} />
          <BatchChoices batch={batch} dates={preview.dates} />
          {!missingColumns(sheet.mapping).length && (
            <RowReports batch={batch} preview={preview} />
          )}
          <ColumnChoices
            batch={batch}
            table={sheet.table}
            mapping={sheet.mapping}
            onChange={setMapping}
          />
          <AssetsToAdd preview={preview} />
        </>
      )}
    </FormModal>
  );
}
