import { type ReactElement, useState } from 'react';

import {
  ASSET_COLUMNS,
  COLUMN_TITLES,
  type ColumnMapping,
  missingColumns,
} from '@home-equipment/data/csv/columns';
import {
  headingAt,
  otherColumns,
} from '@home-equipment/data/csv/import-assets';
import type { CsvTable } from '@home-equipment/data/csv/read-table';

import ChoiceRow from '@app/components/ChoiceRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import SwitchRow from '@app/components/SwitchRow';

import type { Batch } from '../hooks/useBatch';

interface Props {
  batch: Batch;
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export default function ColumnChoices({
  batch,
  table,
  mapping,
  onChange,
}: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const options = table.header.map((_, value) => ({
    value,
    label: headingAt(table, value),
  }));
  const missing = missingColumns(mapping);
  const others = otherColumns(table, mapping).map(at => headingAt(table, at));
  const { keepsOtherColumns = false } = batch.options;
  const shown = ASSET_COLUMNS.filter(
    column =>
      showsAll || mapping[column] !== undefined || missing.includes(column),
  );
  function exampleOf(position = -1): string | undefined {
    const row = table.rows.find(({ cells }) => cells[position]?.trim());
    return row && `Such as “${row.cells[position]?.slice(0, 60)}”`;
  }
  return (
    <Group header="Columns">
      {shown.map(column => (
        <ChoiceRow
          key={column}
          label={COLUMN_TITLES[column]}
          noneLabel="No column"
          options={options}
          value={mapping[column] ?? null}
          onChange={position =>
            onChange({ ...mapping, [column]: position ?? undefined })
          }
          hint={exampleOf(mapping[column])}
          error={
            missing.includes(column)
              ? 'Choose the column that holds this.'
              : undefined
          }
        />
      ))}
      {shown.length < ASSET_COLUMNS.length && (
        <Row
          title="Map other fields"
          button
          onPress={() => setShowsAll(true)}
        />
      )}
      {others.length > 0 && (
        <SwitchRow
          title="Keep other columns in the notes"
          subtitle={`${keepsOtherColumns ? 'In the notes' : 'Not imported'}: ${others.join(', ')}.`}
          value={keepsOtherColumns}
          onChange={keeps => batch.choose({ keepsOtherColumns: keeps })}
        />
      )}
    </Group>
  );
}
