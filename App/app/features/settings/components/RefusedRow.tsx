import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RecordType } from '@home-equipment/data/records';
import { countOf } from '@home-equipment/data/words';

import Row from '@app/components/Row';
import { type RefusedChange, useDevice, useProperties } from '@app/data';
import useActionMenu from '@app/hooks/useActionMenu';
import usePending from '@app/hooks/usePending';

import { formOf } from '../refusedForms';

const ACTION_NAMES: Record<RefusedChange['action'], string> = {
  create: 'New',
  update: 'Edited',
  delete: 'Deleted',
  upload: 'Upload of',
};

const TYPE_NAMES: Record<RecordType, string> = {
  property: 'property',
  partner: 'partner',
  asset: 'asset',
  part: 'part',
  lifecycleTask: 'task',
  serviceEntry: 'log entry',
  document: 'document',
  receipt: 'receipt',
  serviceRequest: 'request',
  recall: 'recall warning',
  chatMessage: 'chat message',
};

const MOST_DESTINATIONS = 5;

export default function RefusedRow({
  change,
}: {
  change: RefusedChange;
}): ReactElement {
  const navigation = useNavigation();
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
  const title = `${ACTION_NAMES[change.action]} ${TYPE_NAMES[change.type]}${name ? `: ${name}` : ''}`;
  const files = change.files.length
    ? `, with ${countOf(change.files.length, 'unsent file')}`
    : '';
  const form = formOf(change);
  const isNewProperty =
    change.type === 'property' && change.action === 'create';
  const destinations = useProperties()
    .filter(({ id }) => isNewProperty && id !== change.recordId)
    .slice(0, MOST_DESTINATIONS);
  const settle = usePending(async () => {
    const choice = await choose({
      title,
      message: `Discarding deletes this change for good${files}.`,
      options: [
        ...destinations.map(({ id, name: place }) => ({
          label: `Move its contents to ${place}`,
          value: id,
        })),
        ...(form ? [{ label: 'Open to fix', value: 'fix' }] : []),
        { label: 'Try again', value: 'retry' },
        { label: 'Discard', value: 'discard', destructive: true },
      ],
    });
    if (choice === 'fix' && form)
      navigation.dispatch(CommonActions.navigate(form[0], form[1]));
    const destination = destinations.find(({ id }) => id === choice);
    if (destination)
      await device.moveOutOfRefused(change.recordId, destination.id);
    if (choice === 'retry') await device.retryRefused(change.id);
    if (choice === 'discard') await device.discardRefused(change.id);
  });
  return (
    <Row
      title={title}
      subtitle={
        settle.error ??
        `${change.message}${destinations.length ? ' You can move its contents to another property.' : ''}`
      }
      tone="danger"
      onPress={settle.run}
    />
  );
}
