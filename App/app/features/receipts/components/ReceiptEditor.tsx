import { type ReactElement, useState } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { formatDate } from '@home-equipment/data/dates';
import {
  type Receipt,
  receipt,
  TAX_CATEGORIES,
  TAX_CATEGORY_NAMES,
} from '@home-equipment/data/entities/receipt';
import { newId } from '@home-equipment/data/ids';
import { formatCents } from '@home-equipment/data/money';
import { isSamePurchase } from '@home-equipment/data/rules/receipts';

import Banner from '@app/components/Banner';
import ChoiceField from '@app/components/ChoiceField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import SwitchField from '@app/components/SwitchField';
import TextField from '@app/components/TextField';
import { useDevice, usePropertyAccess, useToday } from '@app/data';
import { useAssetOptions } from '@app/features/documents';
import useConfirm from '@app/hooks/useConfirm';
import useLeave from '@app/hooks/useLeave';
import usePending from '@app/hooks/usePending';

import { findLoggedEntry } from '../findLoggedEntry';
import useLinkOffer from '../hooks/useLinkOffer';
import useReceiptReader from '../hooks/useReceiptReader';
import { type ReceiptValues, writesToSave } from '../receiptWrites';

import ReadFields from './ReadFields';
import ReceiptEntry from './ReceiptEntry';
import ReceiptFile from './ReceiptFile';

const CATEGORIES = TAX_CATEGORIES.map(value => ({
  value,
  label: TAX_CATEGORY_NAMES[value],
}));

interface Props {
  propertyId: string;
  assetId?: string;
  newId?: string;
  saved: Receipt | null;
}

export default function ReceiptEditor({
  propertyId,
  assetId: givenAssetId,
  newId: givenId,
  saved,
}: Props): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const confirm = useConfirm();
  const leave = useLeave();
  const offerLink = useLinkOffer();
  const today = useToday();
  const access = usePropertyAccess(propertyId);
  const [id] = useState(() => saved?.id ?? givenId ?? newId());
  const assetOptions = useAssetOptions(propertyId);
  const form = useForm({
    resolver: zodResolver(receipt.input),
    defaultValues: saved ?? {
      propertyId,
      assetId: givenAssetId ?? null,
      documentId: null,
      serviceEntryId: null,
      vendor: '',
      date: today,
      taxCategory: 'other',
      isImprovement: false,
      notes: '',
    },
  });
  const { control } = form;
  const { documentId = null, assetId, serviceEntryId } = useWatch({ control });
  const reader = useReceiptReader(form, !!saved);
  const canRead = !!access?.has('receiptReading');
  const readsFiles = !saved && canRead;
  const refusal = saved
    ? access?.whyNot('update', 'receipt', saved)
    : access?.whyNot('create', 'receipt');
  const disabled = !!refusal;
  const isInEntry = navigation
    .getState()
    ?.routes.some(({ name }) => name.endsWith('ServiceEntry'));

  async function isWanted(values: ReceiptValues): Promise<boolean> {
    if (saved && isSamePurchase(saved, values)) return true;
    const sameDay = await device.list('receipt', {
      where: { propertyId, date: values.date },
    });
    const twin = sameDay.find(
      one => one.id !== id && isSamePurchase(one, values),
    );
    return (
      !twin ||
      confirm({
        title: 'Possible duplicate',
        message: `A receipt from ${twin.vendor} for ${formatCents(twin.totalCents)} on ${formatDate(twin.date)} is already saved.`,
        confirmLabel: 'Save anyway',
      })
    );
  }

  /** Undefined where the user backs out. */
  async function withLink(
    values: ReceiptValues,
  ): Promise<ReceiptValues | undefined> {
    const isDecided =
      isInEntry ||
      values.serviceEntryId ||
      (saved && isSamePurchase(saved, values));
    const entry = !isDecided && (await findLoggedEntry(device, values));
    if (!entry) return values;
    const links = await offerLink(
      `“${entry.description}” is logged on ${formatDate(entry.date)} for the same amount.`,
    );
    if (links === undefined) return undefined;
    return links
      ? { ...values, assetId: entry.assetId, serviceEntryId: entry.id }
      : values;
  }

  const saveThen = (next?: () => void) =>
    form.handleSubmit(async values => {
      if (!(await isWanted(values))) return;
      const linked = next ? values : await withLink(values);
      if (!linked) return;
      await device.write(await writesToSave(device, id, linked, saved));
      leave(next);
    });
  const startEntry = usePending(
    saveThen(() =>
      navigation.dispatch(
        StackActions.replace('NewServiceEntry', { assetId, receiptId: id }),
      ),
    ),
  );
  const remove = usePending(async () => {
    const isSure = await confirm({
      title: 'Delete this receipt?',
      message: saved?.documentId ? 'Its file is deleted too.' : undefined,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure || !saved) return;
    await device.delete('receipt', saved.id);
    leave();
  });

  return (
    <FormModal
      title={saved ? 'Receipt' : 'New receipt'}
      dirty={form.formState.isDirty}
      onSave={disabled ? undefined : saveThen()}
      error={startEntry.error ?? remove.error}
    >
      {refusal && <Banner message={refusal.message} />}
      {reader.error && documentId && (
        <Banner
          tone="warning"
          title="The receipt was not read"
          message={`${reader.error.message} You can type its details now, and have it read later.`}
          actions={[
            { label: 'Try again', onPress: () => reader.read(documentId) },
          ]}
        />
      )}
      <ReceiptFile
        propertyId={propertyId}
        documentId={documentId}
        isSaved={documentId === saved?.documentId}
        isReading={reader.isReading}
        disabled={disabled}
        footer={
          readsFiles
            ? 'Vendor, date and total are filled in for you. This uses one scan.'
            : undefined
        }
        onRead={
          documentId && canRead && !disabled && !reader.fields && !reader.error
            ? () => reader.read(documentId)
            : undefined
        }
        onChange={kept => {
          form.setValue('documentId', kept, { shouldDirty: true });
          if (kept) reader.askForDate();
          if (kept && readsFiles) reader.read(kept);
        }}
      />
      <ReadFields form={form} reading={reader.fields} disabled={disabled} />
      <Group footer="An improvement, such as a new furnace, is listed apart from repairs.">
        <ChoiceField
          control={control}
          name="assetId"
          label="For"
          noneLabel={saved?.formerAssetName ?? 'The property'}
          options={assetOptions}
          disabled={disabled}
        />
        <ChoiceField
          control={control}
          name="taxCategory"
          label="Tax category"
          options={CATEGORIES}
          disabled={disabled}
        />
        <SwitchField
          control={control}
          name="isImprovement"
          label="Improvement"
          disabled={disabled}
        />
      </Group>
      {!!assetId && !isInEntry && (
        <ReceiptEntry form={form} assetId={assetId} disabled={disabled} />
      )}
      <Group footer={saved?.byName ? `Added by ${saved.byName}` : undefined}>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          multiline
          disabled={disabled}
        />
      </Group>
      <Group>
        {!!assetId && !serviceEntryId && !isInEntry && !disabled && (
          <Row
            button
            title="Save and log service"
            busy={startEntry.pending}
            onPress={startEntry.run}
          />
        )}
        {saved && access?.can('delete', 'receipt', saved) && (
          <Row button destructive title="Delete receipt" onPress={remove.run} />
        )}
      </Group>
    </FormModal>
  );
}
