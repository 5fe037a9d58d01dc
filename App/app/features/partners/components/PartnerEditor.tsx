import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { changedFields } from '@home-equipment/data/edits';
import { type Partner, partner } from '@home-equipment/data/entities/partner';
import { newId } from '@home-equipment/data/ids';

import Banner from '@app/components/Banner';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import {
  useCurrentProperty,
  useDevice,
  useProperties,
  usePropertyAccess,
  type Write,
} from '@app/data';
import useCall from '@app/hooks/useCall';
import useConfirm from '@app/hooks/useConfirm';
import useLeave from '@app/hooks/useLeave';
import usePending from '@app/hooks/usePending';

import AssignedAssets from './AssignedAssets';

const TRADES = ['HVAC', 'Plumbing', 'Electrical', 'Appliances', 'Roofing'];

export default function PartnerEditor({
  saved,
}: {
  saved: Partner | null;
}): ReactElement {
  const device = useDevice();
  const confirm = useConfirm();
  const leave = useLeave();
  const current = useCurrentProperty();
  const ownerId = saved?.ownerId ?? current?.ownerId;
  const properties = useProperties().filter(one => one.ownerId === ownerId);
  const access = usePropertyAccess(properties[0]?.id);
  const [id] = useState(() => saved?.id ?? newId());
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(partner.input),
    defaultValues: saved ?? {
      ownerId,
      name: '',
      trade: '',
      email: '',
      phone: '',
    },
  });
  const trade = useWatch({ control, name: 'trade' });
  const refusal = saved && access?.whyNot('update', 'partner', saved);
  const field = { control, disabled: !!refusal };

  const save = handleSubmit(async fields => {
    const writes: Write[] = [
      saved
        ? {
            action: 'update',
            type: 'partner',
            id,
            fields: changedFields('partner', saved, fields),
          }
        : { action: 'create', type: 'partner', id, fields },
    ];
    for (const [assetId, isAssigned] of Object.entries(choices)) {
      const asset = await device.get('asset', assetId);
      if (!asset || isAssigned === (asset.partnerId === id)) continue;
      writes.push({
        action: 'update',
        type: 'asset',
        id: assetId,
        fields: { partnerId: isAssigned ? id : null },
      });
    }
    await device.write(writes);
    leave();
  });
  const call = useCall();
  const remove = usePending(async () => {
    const isSure = await confirm({
      title: `Delete ${saved?.name}?`,
      message: 'Assets and log entries stay, but no longer name this partner.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await device.delete('partner', id);
    leave();
  });

  return (
    <FormModal
      title={saved ? 'Partner' : 'New partner'}
      dirty={formState.isDirty || Object.keys(choices).length > 0}
      onSave={refusal ? undefined : save}
      error={remove.error}
    >
      {refusal && (
        <Banner
          message={
            refusal.reason === 'role'
              ? "Only the property's owner can change this partner."
              : refusal.message
          }
        />
      )}
      <Group footer="Service and quote requests go to this e-mail address.">
        <TextField
          {...field}
          name="name"
          label="Name"
          kind="name"
          placeholder="Company or person"
        />
        <TextField
          {...field}
          name="trade"
          label="Trade"
          suggestions={trade || refusal ? [] : TRADES}
        />
        <TextField
          {...field}
          name="phone"
          label="Phone"
          kind="phone"
          placeholder="Optional"
        />
        <TextField
          {...field}
          name="email"
          label="E-mail"
          kind="email"
          placeholder="office@example.com"
        />
      </Group>
      {!!saved?.phone && (
        <Group>
          <Row
            button
            icon="phone"
            title={`Call ${saved.phone}`}
            onPress={() => call(saved.phone)}
          />
        </Group>
      )}
      <AssignedAssets
        properties={properties}
        partnerId={id}
        choices={choices}
        disabled={!!refusal}
        onChoose={(assetId, isAssigned) =>
          setChoices({ ...choices, [assetId]: isAssigned })
        }
      />
      {saved && (access?.can('delete', 'partner', saved) ?? true) && (
        <Group>
          <Row button destructive title="Delete partner" onPress={remove.run} />
        </Group>
      )}
    </FormModal>
  );
}
