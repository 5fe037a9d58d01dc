import type { ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { KEPT_FILES } from '@home-equipment/data/file-types';
import { countOf } from '@home-equipment/data/words';

import ActionButton from '@app/components/ActionButton';
import Banner from '@app/components/Banner';
import ChoiceField from '@app/components/ChoiceField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import SwitchField from '@app/components/SwitchField';
import TextField from '@app/components/TextField';
import { useDevice, type Write } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import useToast from '@app/hooks/useToast';
import type { ScreenProps } from '@app/routes';
import { dotted } from '@app/utils/dotted';

import AssetChoice from '../components/AssetChoice';
import AttachRows from '../components/AttachRows';
import { draftOf, draftSchema, isPhoto, whyNotJoined } from '../drafts';
import { formatSize, KIND_OPTIONS } from '../wording';

const schema = z.object({
  assetId: z.string().min(1, 'Choose the asset that it belongs to'),
  drafts: draftSchema.array(),
  asOne: z.boolean(),
});

export default function AddDocumentsScreen({
  route,
}: ScreenProps<'AddDocuments'>): ReactElement {
  const device = useDevice();
  const leave = useLeave();
  const toast = useToast();
  const { assetId: givenAssetId = '', files = [] } = route.params ?? {};
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      assetId: givenAssetId,
      drafts: files.map(draftOf),
      asOne: false,
    },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'drafts' });
  const isOne = useWatch({ control, name: 'asOne' }) && fields.length > 1;
  const obstacle = whyNotJoined(fields);
  const photos = fields.filter(({ file }) => isPhoto(file));

  const drafts = useWatch({ control, name: 'drafts' });

  const save = handleSubmit(async ({ assetId, drafts: valid }) => {
    const asset = await device.get('asset', assetId);
    if (!asset) throw new Error('This asset has been deleted.');
    const { propertyId } = asset;
    const writes: Write[] = [];
    for (const { file, title, kind } of isOne ? valid.slice(0, 1) : valid) {
      const pages = isOne ? valid.map(draft => draft.file) : [file];
      writes.push({
        action: 'create',
        type: 'document',
        id: await device.uploads.keep(propertyId, pages),
        fields: { propertyId, assetId, title, kind },
      });
    }
    await device.write(writes);
    toast(`${countOf(writes.length, 'document')} added`, { tone: 'success' });
    leave();
  });

  const fileRows = fields.map(({ id, file }, index) => (
    <Row
      key={id}
      title={isOne ? `Page ${index + 1}` : file.name}
      subtitle={dotted(isOne ? file.name : undefined, formatSize(file.size))}
      lines={1}
      thumbnail={isPhoto(file) ? file.uri : null}
      icon="file-document"
      trailing={
        <ActionButton
          label={`Remove ${file.name}`}
          icon="close"
          tone="neutral"
          onPress={() => remove(index)}
        />
      }
    />
  ));

  return (
    <FormModal
      title="Add documents"
      dirty={fields.length > 0}
      saveDisabled={!fields.length || (isOne && !!obstacle)}
      onSave={save}
    >
      {!givenAssetId && <AssetChoice control={control} name="assetId" />}
      <Group
        footer={`${KEPT_FILES}. With no signal, files wait on this device and are sent later.`}
      >
        <AttachRows
          takesFiles
          multiple
          onPick={picked => append(picked.map(draftOf), { shouldFocus: false })}
        />
      </Group>
      {(isOne || photos.length > 1) && (
        <Group>
          <SwitchField
            control={control}
            name="asOne"
            label="Pages of one document"
          />
        </Group>
      )}
      {isOne && obstacle && <Banner tone="danger" message={obstacle} />}
      {(isOne ? fields.slice(0, 1) : fields).map(({ id }, index) => (
        <Group key={id}>
          {isOne ? fileRows : fileRows[index]}
          <TextField
            control={control}
            name={`drafts.${index}.title`}
            label="Title"
            placeholder="Optional"
          />
          <ChoiceField
            control={control}
            name={`drafts.${index}.kind`}
            label="Kind"
            options={KIND_OPTIONS}
            hint={
              drafts[index]?.kind === 'receipt'
                ? 'This keeps the file only. To count its cost, use Add receipt under Service.'
                : undefined
            }
          />
        </Group>
      ))}
    </FormModal>
  );
}
