import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { assetTitle } from '@home-equipment/data/entities/asset';
import type { Document } from '@home-equipment/data/entities/document';

import ChoiceField from '@app/components/ChoiceField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { useCount, useDevice, useRecord, useRecords } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import type { ScreenProps } from '@app/utils/screens';

import DocumentGone from '../components/DocumentGone';
import { KIND_OPTIONS } from '../wording';

const TITLE = 'Edit document';

export default function EditDocumentScreen({
  route,
}: ScreenProps<'EditDocument'>): ReactElement {
  const { data, isPending } = useRecord('document', route.params.documentId);
  if (data) return <DocumentForm document={data} />;
  return (
    <FormModal title={TITLE} loading={isPending} saveDisabled>
      <DocumentGone />
    </FormModal>
  );
}

function DocumentForm({ document }: { document: Document }): ReactElement {
  const { id, propertyId, title, kind, assetId } = document;
  const device = useDevice();
  const leave = useLeave();
  const { data: assets = [] } = useRecords('asset', { where: { propertyId } });
  const isOfReceipt = !!useCount('receipt', { documentId: id }).data;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title, kind, assetId },
  });
  const { isDirty, dirtyFields } = formState;

  const save = handleSubmit(async values => {
    await device.update('document', id, {
      ...(dirtyFields.title && { title: values.title }),
      ...(dirtyFields.kind && { kind: values.kind }),
      // Its service entry stays with the asset that it leaves.
      ...(dirtyFields.assetId && {
        assetId: values.assetId,
        serviceEntryId: null,
      }),
    });
    leave();
  });

  const assetOptions = assets
    .map(asset => ({
      value: asset.id,
      label: [assetTitle(asset), asset.place].filter(Boolean).join(' · '),
    }))
    .sort((one, other) => one.label.localeCompare(other.label));

  return (
    <FormModal title={TITLE} dirty={isDirty} onSave={save}>
      <Group
        footer={
          isOfReceipt
            ? 'This file belongs to a receipt. To move it, edit the receipt.'
            : 'Choose another asset to move the document there.'
        }
      >
        <TextField control={control} name="title" label="Title" />
        {!isOfReceipt && (
          <>
            <ChoiceField
              control={control}
              name="kind"
              label="Kind"
              options={KIND_OPTIONS}
            />
            <ChoiceField
              control={control}
              name="assetId"
              label="Asset"
              options={assetOptions}
            />
          </>
        )}
      </Group>
    </FormModal>
  );
}
