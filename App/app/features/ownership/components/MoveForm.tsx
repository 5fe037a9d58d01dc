import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { moveAsset } from '@home-equipment/data/api/moves';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';

import Banner from '@app/components/Banner';
import ChoiceField from '@app/components/ChoiceField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { useAccount, useProperties, useSyncStatus } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import useServerChange from '@app/hooks/useServerChange';
import useToast from '@app/hooks/useToast';

const schema = moveAsset.body.extend({
  propertyId: z.string('Choose a property'),
});

export default function MoveForm({ asset }: { asset: Asset }): ReactElement {
  const callServer = useServerChange();
  const leave = useLeave();
  const toast = useToast();
  const { isOffline } = useSyncStatus();
  const userId = useAccount().user.id;
  const properties = useProperties();
  const nameOf = (propertyId: string): string | undefined =>
    properties.find(({ id }) => id === propertyId)?.name;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { place: '' },
  });

  const save = handleSubmit(async body => {
    await callServer(moveAsset, { params: { id: asset.id }, body });
    leave();
    toast(`Moved to ${nameOf(body.propertyId)}`);
  });

  return (
    <FormModal
      title="Move asset"
      saveLabel="Move"
      dirty={formState.isDirty}
      onSave={save}
    >
      {isOffline && (
        <Banner
          tone="warning"
          message="Moving needs a connection, as it changes who can see the asset."
        />
      )}
      <Group
        header={assetTitle(asset)}
        footer={`Its documents, parts, tasks and log go with it, and only people with access to the new property will see them. Its receipts stay with ${nameOf(asset.propertyId)}, which paid.`}
      >
        <ChoiceField
          control={control}
          name="propertyId"
          label="Move to"
          options={properties
            .filter(
              ({ id, ownerId }) =>
                ownerId === userId && id !== asset.propertyId,
            )
            .map(({ id, name }) => ({ value: id, label: name }))}
        />
        <TextField
          control={control}
          name="place"
          label="Place there"
          placeholder="Such as unit 2, attic"
        />
      </Group>
    </FormModal>
  );
}
