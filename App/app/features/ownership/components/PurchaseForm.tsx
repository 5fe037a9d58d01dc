import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { formatDate } from '@home-equipment/data/dates';
import { changedFields } from '@home-equipment/data/edits';
import {
  type Asset,
  asset as assetEntity,
} from '@home-equipment/data/entities/asset';
import { formatCents } from '@home-equipment/data/money';

import ChoiceField from '@app/components/ChoiceField';
import DateField from '@app/components/DateField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import MoneyField from '@app/components/MoneyField';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import { useDevice, useRecords } from '@app/data';
import { documentTitle } from '@app/features/documents';
import { AddReceiptRow } from '@app/features/receipts';
import useLeave from '@app/hooks/useLeave';
import { dotted } from '@app/utils/dotted';

const schema = assetEntity.input.pick({
  priceCents: true,
  seller: true,
  warrantyEndDate: true,
  laborWarrantyEndDate: true,
  warrantyContact: true,
  warrantyDocumentId: true,
});

/** The purchase is nearly always among a unit's largest bills. */
const RECEIPTS_OFFERED = 3;

export default function PurchaseForm({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const { id: assetId, propertyId } = asset;
  const navigation = useNavigation();
  const device = useDevice();
  const leave = useLeave();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: asset,
  });
  const { priceCents, seller } = useWatch({ control });
  const { data: receipts = [] } = useRecords('receipt', {
    where: { assetId, totalCents: { from: 1 } },
    orderBy: '-totalCents',
    limit: RECEIPTS_OFFERED,
  });
  const { data: documents = [] } = useRecords('document', {
    where: { assetId },
    orderBy: '-createdAt',
  });

  const save = handleSubmit(async values => {
    await device.update(
      'asset',
      assetId,
      changedFields('asset', asset, values),
    );
    leave();
  });

  return (
    <FormModal
      title="Price and warranty"
      dirty={formState.isDirty}
      onSave={save}
    >
      <Group header="Purchase">
        <MoneyField
          control={control}
          name="priceCents"
          label="Price"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="seller"
          label="Seller"
          kind="name"
          placeholder="Store or installer"
        />
      </Group>
      <Group header="Fill in from a receipt">
        {receipts.map(({ id, vendor, date, totalCents }) => (
          <Row
            key={id}
            button
            icon="receipt-text-outline"
            title={vendor}
            subtitle={dotted(formatCents(totalCents), formatDate(date))}
            checked={priceCents === totalCents && seller === vendor}
            onPress={() => {
              setValue('priceCents', totalCents, { shouldDirty: true });
              setValue('seller', vendor, { shouldDirty: true });
            }}
          />
        ))}
        <AddReceiptRow propertyId={propertyId} assetId={assetId} />
      </Group>
      <Group header="Warranty">
        <DateField
          control={control}
          name="warrantyEndDate"
          label="Parts until"
        />
        <DateField
          control={control}
          name="laborWarrantyEndDate"
          label="Labor until"
        />
        <TextField
          control={control}
          name="warrantyContact"
          label="Who to call"
          placeholder="Name and phone number"
        />
        {documents.length > 0 && (
          <ChoiceField
            control={control}
            name="warrantyDocumentId"
            label="Document"
            noneLabel="None"
            options={documents.map(one => ({
              value: one.id,
              label: documentTitle(one),
            }))}
          />
        )}
        <Row
          button
          icon="plus"
          title="Add a document"
          onPress={() => navigation.navigate('AddDocuments', { assetId })}
        />
      </Group>
    </FormModal>
  );
}
