import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit';

import { formatCents } from '@home-equipment/data/money';
import { totalOf } from '@home-equipment/data/rules/costs';

import Banner from '@app/components/Banner';
import DateField from '@app/components/DateField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import MoneyField from '@app/components/MoneyField';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import { useDevice, usePropertyAccess, useRecords, useToday } from '@app/data';
import { useBlueprint } from '@app/features/blueprint';
import useConfirm from '@app/hooks/useConfirm';
import useLeave from '@app/hooks/useLeave';
import usePending from '@app/hooks/usePending';

import { type EntryDraft, entryForm, type EntryValues } from '../entryDraft';
import { sharesOf, writesToDelete } from '../entryWrites';
import useSaveEntry from '../hooks/useSaveEntry';

import CostQuestion from './CostQuestion';
import EntryPartner from './EntryPartner';
import EntryParts from './EntryParts';
import EntryPhotos from './EntryPhotos';
import EntryReceipts from './EntryReceipts';
import EntryTasks from './EntryTasks';
import EntryUnits from './EntryUnits';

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
  const form = useForm({
    resolver: zodResolver(entryForm),
    defaultValues: draft.values,
  });
  const { control } = form;
  const {
    partIds,
    taskIds,
    photoIds,
    receiptIds,
    otherUnits,
    costCents,
    overruledCents,
  } = useWatch({ control }) as EntryValues;
  const units = [draft.values, ...otherUnits, ...draft.others];
  const { data: receipts = draft.receipts } = useRecords(
    'receipt',
    { where: { assetId: units.map(unit => unit.assetId) }, orderBy: '-date' },
    { keepPrevious: true },
  );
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

  // What cannot be read as an amount is held as NaN.
  const typedCents = Number.isNaN(costCents) ? null : costCents;
  const receiptCents = totalOf(attached);
  const save = form.handleSubmit(useSaveEntry(draft, receipts, form));
  const remove = usePending(async () => {
    const isSure = await confirm({
      title: 'Delete this entry?',
      message: draft.others.length
        ? `It is deleted from all ${draft.others.length + 1} units of the visit. Its photos and receipts stay.`
        : 'Its photos and receipts stay with the asset.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await device.write(writesToDelete(draft));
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
          label={otherUnits.length ? 'Cost of the visit' : 'Cost'}
          placeholder={attached.length ? formatCents(receiptCents) : 'Optional'}
          hint={
            attached.length
              ? "Leave empty to use the receipts' total."
              : undefined
          }
          disabled={disabled}
        />
      </Group>
      {typedCents !== null &&
        attached.length > 0 &&
        typedCents !== receiptCents && (
          <CostQuestion
            typedCents={typedCents}
            receiptCents={receiptCents}
            keepsTyped={overruledCents === receiptCents}
            disabled={disabled}
            onChoose={source =>
              source === 'typed'
                ? form.setValue('overruledCents', receiptCents, {
                    shouldDirty: true,
                  })
                : form.setValue('costCents', null, { shouldDirty: true })
            }
          />
        )}
      <EntryPartner
        draft={draft}
        form={form}
        vendor={attached[0]?.vendor}
        disabled={disabled}
      />
      <EntryUnits
        draft={draft}
        form={form}
        shares={sharesOf({ costCents: typedCents, otherUnits }, attached)}
        disabled={disabled}
      />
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
