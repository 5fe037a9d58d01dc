import { type ReactElement, useState } from 'react';

import type { AssetCells, AssetColumn } from '@home-equipment/data/csv/columns';
import { messageOf, previewGrid } from '@home-equipment/data/csv/import-assets';
import { LIMITS } from '@home-equipment/data/limits';
import { countOf } from '@home-equipment/data/words';

import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import useLeave from '@app/hooks/useLeave';
import useToast from '@app/hooks/useToast';
import type { ScreenProps } from '@app/routes';

import AssetGrid from '../components/AssetGrid';
import BatchChoices from '../components/BatchChoices';
import RowReports from '../components/RowReports';
import useBatch from '../hooks/useBatch';

const BLANK_ROWS: AssetCells[] = [{}, {}, {}, {}];

export default function BatchGridScreen({
  route,
}: ScreenProps<'BatchGrid'>): ReactElement {
  const batch = useBatch(route.params.propertyId);
  const leave = useLeave();
  const toast = useToast();
  const [rows, setRows] = useState(BLANK_ROWS);
  // A row that is half typed is not yet wrong.
  const [fault, setFault] = useState<{ column?: AssetColumn }>();
  const preview = previewGrid(rows, batch.options);
  const skipped = [...preview.errors, ...preview.duplicates];
  const isTyped = preview.assets.length + skipped.length > 0;

  const [firstError] = preview.errors;
  const notice = firstError
    ? `Row ${firstError.row} is not added. ${firstError.message}`
    : skipped[0] && `Row ${skipped[0].row} is not added: it is a duplicate.`;

  async function save(): Promise<void> {
    setFault(undefined);
    if (preview.assets.length) {
      await batch.add(preview);
      const noted = preview.assets.flatMap(({ problems }) => problems);
      toast(
        [
          `${countOf(preview.assets.length, 'asset')} added`,
          ...(noted.length ? [`Kept in the notes. ${messageOf(noted)}`] : []),
        ].join('. '),
      );
    }
    if (!skipped.length) return leave();
    const left = rows.filter((_, index) =>
      skipped.some(({ row }) => row === index + 1),
    );
    setRows([...left, ...BLANK_ROWS.slice(left.length)]);
    setFault({ column: firstError?.problems[0]?.column });
  }

  return (
    <FormModal
      title="Type in a grid"
      loading={batch.isLoading}
      dirty={isTyped}
      onSave={save}
      saveDisabled={!isTyped}
      error={fault && notice}
    >
      <BatchChoices batch={batch} dates={preview.dates} />
      <Group footer="Brand and model are required; write Unknown if there is none. Scroll sideways for more columns. Rows that cannot be added stay here for you to fix.">
        <AssetGrid
          rows={rows}
          errors={fault ? preview.errors : []}
          reveal={fault}
          onChange={(changed, cells) =>
            setRows(all =>
              all.map((one, index) => (index === changed ? cells : one)),
            )
          }
        />
        <Row
          title="Add a row"
          icon="plus"
          button
          disabled={rows.length >= LIMITS.csvRows}
          onPress={() => setRows([...rows, {}])}
        />
      </Group>
      {fault && <RowReports batch={batch} preview={preview} />}
    </FormModal>
  );
}
