import type { ReactElement } from 'react';

import type { ImportPreview } from '@home-equipment/data/csv/import-assets';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { countOf } from '@home-equipment/data/words';

import Group from '@app/components/Group';
import Row from '@app/components/Row';

export default function SkippedRows({
  preview: { errors, duplicates },
}: {
  preview: ImportPreview;
}): ReactElement {
  return (
    <>
      <Group
        header={`Not added: ${countOf(errors.length, 'row')} to fix`}
        headerTone="danger"
      >
        {errors.map(({ row, message }) => (
          <Row
            key={row}
            title={`Row ${row}`}
            subtitle={message}
            tone="danger"
          />
        ))}
      </Group>
      <Group
        header={`Not added: ${countOf(duplicates.length, 'duplicate')}`}
        headerTone="warning"
      >
        {duplicates.map(({ row, fields, of }) => (
          <Row
            key={row}
            title={`Row ${row}: ${assetTitle(fields)}`}
            subtitle={
              'row' in of
                ? `The same brand and serial number as row ${of.row}.`
                : 'Already in your records.'
            }
          />
        ))}
      </Group>
    </>
  );
}
