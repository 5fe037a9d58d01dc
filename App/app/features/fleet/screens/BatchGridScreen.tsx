import { type ReactElement, useState } from 'react';

import type { AssetCells } from '@home-equipment/data/csv/columns';
import { previewGrid } from '@home-equipment/data/csv/import-assets';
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
import SkippedRows from '../components/SkippedRows';
import useBatch from '../hooks/useBatch';

export default function BatchGridScreen({
  route,
}: ScreenProps<'BatchGrid'>): ReactElement {
  const batch = useBatch(route.params.propertyId);
  const leave = useLeave();
  const toast = useToast();
  const [rows, setRows] = useState<AssetCells[]>([{}, {}, {}, {}]);
  // A row that is half typed is not yet wrong.
  const [showsProblems, setShowsProblems] = useState(false);
  const preview = previewGrid(rows, batch.options);
  const skipped = [...preview.errors, ...preview.duplicates];
  const isTyped = preview.assets.length + skipped.length > 0;

  async function save(): Promise<void> {
    setShowsProblems(false);
    if (preview.assets.length) {
      await batch.add(preview);
      toast(`${countOf(preview.assets.length, 'asset')} added`);
    }
    if (!skipped.length) return leave();
    setRows(
      rows.filter((_, index) => skipped.some(({ row }) => row === index + 1)),
    );
    setShowsProblems(true);
  }

  return (
    <FormModal
      title="Type in a grid"
      loading={batch.isLoading}
      dirty={isTyped}
      onSave={save}
      saveDisabled={!isTyped}
    >
      <BatchChoices batch={batch} dates={preview.dates} />
      <Group footer="Brand and model are required; write Unknown if there is none. Scroll sideways for more columns. Rows that cannot be added stay here for you to fix.">
        <AssetGrid
          rows={rows}
          errors={showsProblems ? preview.errors : []}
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
      {showsProblems && <SkippedRows preview={preview} />}
    </FormModal>
  );
}
