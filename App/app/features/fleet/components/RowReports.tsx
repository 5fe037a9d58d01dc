import type { ReactElement } from 'react';

import { xor } from 'es-toolkit';

import type { DuplicateOf } from '@home-equipment/data/csv/duplicates';
import {
  type ImportPreview,
  messageOf,
} from '@home-equipment/data/csv/import-assets';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { countOf } from '@home-equipment/data/words';

import Row from '@app/components/Row';
import { dotted } from '@app/utils/dotted';

import type { Batch } from '../hooks/useBatch';

import LongGroup from './LongGroup';

const MATCHES = {
  import: 'Imported before as',
  serial: 'The same model and serial number as',
  likeness: 'The same model and place as',
};

function describeMatch(of: DuplicateOf, { options }: Batch): string {
  if ('row' in of) return `${MATCHES.serial} row ${of.row}.`;
  const asset = options.existing?.find(({ id }) => id === of.assetId);
  if (!asset) return 'Already in your records.';
  const property = options.properties?.find(
    ({ id }) => id === asset.propertyId,
  );
  return `${MATCHES[of.by]} ${dotted(assetTitle(asset), property?.name, asset.place, asset.serial)}`;
}

interface Props {
  batch: Batch;
  preview: ImportPreview;
  /** After the import, nothing is left to choose. */
  isDone?: boolean;
}

/** The rows that are not added as they stand, and why. */
export default function RowReports({
  batch,
  preview: { assets, errors, duplicates },
  isDone,
}: Props): ReactElement {
  const { forcedRows = [] } = batch.options;
  const forced = isDone ? [] : assets.filter(({ of }) => of);
  const noted = assets.filter(({ problems }) => problems.length);
  return (
    <>
      <LongGroup
        header={`Not added: ${countOf(errors.length, 'row')} to fix`}
        headerTone="danger"
        items={errors}
        renderRow={({ row, message }) => (
          <Row
            key={row}
            title={`Row ${row}`}
            subtitle={message}
            tone="danger"
          />
        )}
      />
      <LongGroup
        header={`Not added: ${countOf(duplicates.length, 'duplicate')}`}
        headerTone="warning"
        footer={isDone ? undefined : 'Tick a row to add it anyway.'}
        items={[...duplicates, ...forced].sort((a, b) => a.row - b.row)}
        renderRow={({ row, fields, of }) => (
          <Row
            key={row}
            title={`Row ${row}: ${assetTitle(fields)}`}
            subtitle={of && describeMatch(of, batch)}
            {...(!isDone && {
              multiple: true,
              checked: forcedRows.includes(row),
              onPress: () =>
                batch.choose({ forcedRows: xor(forcedRows, [row]) }),
            })}
          />
        )}
      />
      <LongGroup
        header={`Added with a note: ${countOf(noted.length, 'row')}`}
        footer="What could not be read is kept in the asset's notes."
        items={noted}
        renderRow={({ row, fields, problems }) => (
          <Row
            key={row}
            title={`Row ${row}: ${assetTitle(fields)}`}
            subtitle={messageOf(problems)}
          />
        )}
      />
    </>
  );
}
