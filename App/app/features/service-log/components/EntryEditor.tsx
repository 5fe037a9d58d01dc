import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit';

import { formatCents } from '@home-equipment/data/money';
import { totalOf } from '@home-equipment/data/rules/costs';

import Banner from '@app/components/Banner';
import ChoiceField from '@app/components/ChoiceField';
import DateField from '@app/components/DateField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import MoneyField from '@app/components/MoneyField';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import { useDevice, usePropertyAccess, useRecords, useToday } from '@app/data';
import { readBlueprint, useBlueprint } from '@app/features/blueprint';
import useConfirm from '@app/hooks/useConfirm';
import useLeave from '@app/hooks/useLeave';
import usePending from '@app/hooks/usePending';

import { type EntryDraft, entryForm, writesToSave } from '../entryDraft';

import EntryParts from './EntryParts';
import EntryPhotos from './EntryPhotos';
import EntryReceipts from './EntryReceipts';
import EntryTasks from './EntryTasks';

export default function EntryEditor({
  draft,
}: {
  draft: EntryDraft;
}): ReactElement {
  const { saved } = draft;
  const { propertyId, assetId } = draft.values;
  const device = useDevice();
  const confirm = useConfirm();
  const leave = useLeave();
  const today = useToday();
  const access = usePropertyAccess(propertyId);

  const { data: blueprint } = useBlueprint(assetId);
  const { data: receipts = draft.receipts } = useRecords('receipt', {
    where: { assetId },
    orderBy: '-date',
  });
  const { data: partners = [] } = useRecords('partner', {
    where: { ownerId: access?.owner.id },
    orderBy: 'name',
  });
  const form = useForm({
    resolver: zodResolver(entryForm),
    defaultValues: draft.values,
  });
  const { control } = form;
  const {
    partIds = [],
    taskIds = [],
    photoIds = [],
    receiptIds = [],
  } = useWatch({ control });
  const toggle = (
    name: 'partIds' | 'taskIds' | 'photoIds' | 'receiptIds',
    id: string,
  ) =>
    form.setValue(name, xor(form.getValues(name) ?? [], [id]), {
      shouldDirty: true,
    });

  const refusal = saved
    ? access?.whyNot('update', 'serviceEntry', saved)
    : access?.whyNot('create', 'serviceEntry');
  const disabled = !!refusal;
  const attached = receipts.filter(one => receiptIds.includes(one.id));

  const save = form.handleSubmit(async values => {
    const current = await readBlueprint(device, assetId);
    if (!current) throw new Error('This asset has been deleted.');
    await device.write(writesToSave(draft, values, receipts, current));
    leave();
  });
  const remove = usePending(async () => {
    const isSure = await confirm({
      title: 'Delete this entry?',
      message: 'Its photos and receipts stay with the asset.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await device.delete('serviceEntry', draft.id);
    leave();
  });

  return (
    <FormModal
      title={saved ? 'Service entry' : 'Log service'}
      dirty={form.formState.isDirty}
      onSave={disabled ? undefined : save}
      error={remove.error}
    >
      {refusal && <Banner message={refusal.message} />}
      <Group footer={saved?.byName ? `Logged by ${saved.byName}` : undefined}>
        <TextField
          control={control}
          name="description"
          label="Work done"
          placeholder="What was checked, fixed or replaced"
          multiline
          disabled={disabled}
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          required
          max={today}
          disabled={disabled}
        />
        <MoneyField
          control={control}
          name="costCents"
          label="Cost"
          placeholder={
            attached.length ? formatCents(totalOf(attached)) : 'Optional'
          }
          hint={
            attached.length
              ? "Leave empty to use the receipts' total."
              : undefined
          }
          disabled={disabled}
        />
        <ChoiceField
          control={control}
          name="partnerId"
          label="Done by"
          noneLabel={saved?.formerPartnerName ?? 'Ourselves'}
          options={partners.map(one => ({ value: one.id, label: one.name }))}
          disabled={disabled}
        />
      </Group>
      <EntryReceipts
        draft={draft}
        receipts={receipts}
        receiptIds={receiptIds}
        disabled={disabled}
        onToggle={id => toggle('receiptIds', id)}
      />
      <EntryPhotos
        draft={draft}
        photoIds={photoIds}
        disabled={disabled}
        onToggle={id => toggle('photoIds', id)}
      />
      <EntryParts
        parts={blueprint?.parts ?? []}
        partIds={partIds}
        disabled={disabled}
        onToggle={id => toggle('partIds', id)}
      />
      <EntryTasks
        tasks={blueprint?.standings ?? []}
        taskIds={taskIds}
        disabled={disabled}
        onToggle={id => toggle('taskIds', id)}
      />
      {saved && access?.can('delete', 'serviceEntry', saved) && (
        <Group>
          <Row button destructive title="Delete entry" onPress={remove.run} />
        </Group>
      )}
    </FormModal>
  );
}
