import type { ReactElement } from 'react';

import { countOf } from '@home-equipment/data/words';

import TaskRow from '@app/components/TaskRow';
import { useDevice } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import useToast from '@app/hooks/useToast';

import { planUndo, type Undoing } from '../imports';

function describe({
  assetIds,
  propertyIds,
  entries,
  documents,
}: Undoing): string {
  const made = [
    countOf(assetIds.length, 'asset'),
    propertyIds.length && countOf(propertyIds.length, 'property', 'properties'),
  ];
  const since = [
    entries && countOf(entries, 'service entry', 'service entries'),
    documents && countOf(documents, 'document'),
  ].filter(Boolean);
  const loss = since.length
    ? ` What was added to them since goes too: ${since.join(' and ')}. Receipts in a rental's ledger stay.`
    : '';
  return `This deletes the ${made.filter(Boolean).join(' and ')} that it added.${loss}`;
}

interface Props {
  importId: string;
  title: string;
  subtitle?: string;
  onUndone?: () => void;
}

export default function UndoImportRow({
  importId,
  onUndone,
  ...row
}: Props): ReactElement {
  const device = useDevice();
  const confirm = useConfirm();
  const toast = useToast();

  async function undo(): Promise<void> {
    const undoing = await planUndo(device, importId);
    if (!undoing.assetIds.length)
      throw new Error(
        'This import has not reached this device yet. Sync, and try again.',
      );
    const isSure = await confirm({
      title: 'Undo this import?',
      message: describe(undoing),
      confirmLabel: 'Undo import',
      destructive: true,
    });
    if (!isSure) return;
    await device.write([
      ...undoing.assetIds.map(
        id => ({ action: 'delete', type: 'asset', id }) as const,
      ),
      ...undoing.propertyIds.map(
        id => ({ action: 'delete', type: 'property', id }) as const,
      ),
    ]);
    toast('Import undone');
    onUndone?.();
  }

  return <TaskRow {...row} icon="undo" task={undo} />;
}
