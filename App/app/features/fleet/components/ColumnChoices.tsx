import { type ReactElement, useState } from 'react';

import {
  ASSET_COLUMNS,
  COLUMN_TITLES,
  type ColumnMapping,
} from '@home-equipment/data/csv/columns';
import { missingColumns } from '@home-equipment/data/csv/import-assets';
import type { CsvTable } from '@home-equipment/data/csv/read-table';

import ChoiceRow from '@app/components/ChoiceRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';

interface Props {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export default function ColumnChoices({
  table,
  mapping,
  onChange,
}: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const options = table.header.map((heading, value) => ({
    value,
    label: heading || `Column ${value + 1}`,
  }));
  const missing = missingColumns(mapping);
  const used = Object.values(mapping);
  const unused = options.filter(({ value }) => !used.includes(value));
  const shown = ASSET_COLUMNS.filter(
    column =>
      showsAll || mapping[column] !== undefined || missing.includes(column),
  );
  function exampleOf(position = -1): string | undefined {
    const row = table.rows.find(({ cells }) => cells[position]?.trim());
    return row && `Such as “${row.cells[position]?.slice(0, 60)}”`;
  }
  return (
    <Group
      header="Columns"
      footer={
        unused.length
          ? `Not imported: ${unused.map(({ label }) => label).join(', ')}.`
          : undefined
      }
    >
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
    </Group>
  );
}
