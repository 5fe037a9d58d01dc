import type { ReactElement } from 'react';

import type { RecordType } from '@home-equipment/data/records';
import { countOf } from '@home-equipment/data/words';

import Row from '@app/components/Row';
import { type RefusedChange, useDevice } from '@app/data';
import useActionMenu from '@app/hooks/useActionMenu';
import usePending from '@app/hooks/usePending';

const ACTION_NAMES: Record<RefusedChange['action'], string> = {
  create: 'New',
  update: 'Edited',
  delete: 'Deleted',
  upload: 'Upload of',
};

function typeName(type: RecordType): string {
  return type.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
}

export default function RefusedRow({
  change,
}: {
  change: RefusedChange;
}): ReactElement {
  const device = useDevice();
  const choose = useActionMenu();
  const values: Record<string, unknown> = {
    ...change.record,
    ...change.fields,
  };
  const name =
    values.name ||
    values.title ||
    values.vendor ||
    values.description ||
    values.model;
  const title = `${ACTION_NAMES[change.action]} ${typeName(change.type)}${name ? `: ${name}` : ''}`;
  const files = change.files.length
    ? `, with ${countOf(change.files.length, 'unsent file')}`
    : '';
  const settle = usePending(async () => {
    const choice = await choose({
      title,
      message: `Discarding deletes this change for good${files}.`,
      options: [
        { label: 'Try again', value: 'retry' },
        { label: 'Discard', value: 'discard', destructive: true },
      ],
    });
    if (choice === 'retry') await device.retryRefused(change.id);
    if (choice === 'discard') await device.discardRefused(change.id);
  });
  return (
    <Row
      title={title}
      subtitle={settle.error ?? change.message}
      tone="danger"
      onPress={settle.run}
    />
  );
}
