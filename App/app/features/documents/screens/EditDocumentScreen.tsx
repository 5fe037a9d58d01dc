import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { changedFields } from '@home-equipment/data/edits';
import {
  type Document,
  document as documentEntity,
} from '@home-equipment/data/entities/document';

import ChoiceField from '@app/components/ChoiceField';
import FormLoader from '@app/components/FormLoader';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { useDevice } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import type { ScreenProps } from '@app/routes';

import useAssetOptions from '../hooks/useAssetOptions';
import { roleOf } from '../roleOf';
import { KIND_OPTIONS } from '../wording';

const TITLE = 'Edit document';
const schema = documentEntity.input.pick({
  title: true,
  kind: true,
  assetId: true,
});

interface Edited {
  document: Document;
  /** Moved away from what it belongs to, it would be deleted with the wrong asset. */
  role: string | null;
}

export default function EditDocumentScreen({
  route,
}: ScreenProps<'EditDocument'>): ReactElement {
  const device = useDevice();

  async function load(): Promise<Edited | null> {
    const document = await device.get('document', route.params.documentId);
    return document && { document, role: await roleOf(device, document) };
  }

  return (
    <FormLoader title={TITLE} load={load}>
      {edited => <DocumentForm {...edited} />}
    </FormLoader>
  );
}

function DocumentForm({ document, role }: Edited): ReactElement {
  const device = useDevice();
  const leave = useLeave();
  const assetOptions = useAssetOptions(document.propertyId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: document,
  });

  const save = handleSubmit(async values => {
    const changes = changedFields('document', document, values);
    await device.update('document', document.id, {
      ...changes,
      // Its service entry stays with the asset that it leaves.
      ...('assetId' in changes && { serviceEntryId: null }),
    });
    leave();
  });

  return (
    <FormModal title={TITLE} dirty={formState.isDirty} onSave={save}>
      <Group
        footer={
          role
            ? `This is ${role}, so it stays with it.`
            : 'Choose another asset to move the document there.'
        }
      >
        <TextField control={control} name="title" label="Title" />
        {!role && (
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
