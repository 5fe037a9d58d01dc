import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import type { Asset } from '@home-equipment/data/entities/asset';
import {
  part as partEntity,
  PART_KINDS,
} from '@home-equipment/data/entities/part';
import {
  needsReview,
  type PartLabelReading,
} from '@home-equipment/data/readings';
import {
  type BlueprintPart,
  KIND_TITLES,
} from '@home-equipment/data/rules/blueprint';
import { identityChanges } from '@home-equipment/data/rules/part-suggestions';

import Banner from '@app/components/Banner';
import ChoiceField from '@app/components/ChoiceField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import NumberField from '@app/components/NumberField';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import { useDevice, type Write } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import { pickPhotos, takePhoto } from '@app/modules/camera';

import useLabelPhoto from '../hooks/useLabelPhoto';
import { acceptSuggestion } from '../writes';

import PartPhoto from './PartPhoto';

const schema = partEntity.input.pick({
  description: true,
  kind: true,
  partNumber: true,
  maker: true,
  size: true,
  qty: true,
});
const KINDS = PART_KINDS.map(value => ({ value, label: KIND_TITLES[value] }));
const NEW_PART = {
  description: '',
  kind: 'wear',
  partNumber: '',
  maker: '',
  size: '',
  qty: 1,
  origin: null,
} as const;
const LABEL_FIELDS = ['partNumber', 'maker', 'size'] as const;

function valuesOnLabel({
  partNumber,
  maker,
  size,
  merv,
}: PartLabelReading): Record<(typeof LABEL_FIELDS)[number], string> {
  return {
    partNumber: partNumber.value ?? '',
    maker: maker.value ?? '',
    size:
      size.value && merv.value
        ? `${size.value} MERV ${merv.value}`
        : (size.value ?? ''),
  };
}

export default function PartForm({
  asset,
  part,
}: {
  asset: Asset;
  part?: BlueprintPart;
}): ReactElement {
  const device = useDevice();
  const leave = useLeave();
  const [before] = useState(part ?? NEW_PART);
  const { control, formState, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: before,
  });
  const photo = useLabelPhoto(asset.propertyId, read => {
    for (const name of LABEL_FIELDS) {
      const value = valuesOnLabel(read)[name];
      const isUntouched = !getValues(name) || getValues(name) === before[name];
      if (value && isUntouched) setValue(name, value, { shouldDirty: true });
    }
  });
  const { reading } = photo;
  const photoId = photo.id ?? part?.photoId;
  const otherCodes = reading
    ? [
        ...(reading.partNumber.alternatives ?? []),
        ...(reading.barcode.value ? [reading.barcode.value] : []),
      ]
    : [];
  const doubt = (name: 'partNumber' | 'size'): string | undefined =>
    reading?.[name].value && needsReview(reading[name])
      ? 'Check this against the label.'
      : undefined;

  async function save(values: z.output<typeof schema>): Promise<void> {
    const { description, kind, qty } = values;
    const photographed = reading
      ? [...Object.values(valuesOnLabel(reading)), ...otherCodes]
      : [];
    const name = { description, kind };
    const fields = {
      ...name,
      qty,
      ...identityChanges(before, values, photographed),
      ...(photo.id && { photoId: photo.id }),
    };
    const writes: Write[] = acceptSuggestion(asset, {
      target: part,
      name,
      fields,
    });
    if (photo.id) {
      writes.unshift({
        action: 'create',
        type: 'document',
        id: photo.id,
        fields: {
          propertyId: asset.propertyId,
          assetId: asset.id,
          kind: 'photo',
          title: description,
        },
      });
    }
    await device.write(writes);
    leave();
  }

  return (
    <FormModal
      title={part ? 'Edit part' : 'New part'}
      dirty={formState.isDirty || Boolean(photo.id)}
      onSave={handleSubmit(save)}
    >
      {photo.error && (
        <Banner
          tone="warning"
          title={
            photo.id
              ? 'The photo is kept, but was not read'
              : 'No photo was added'
          }
          message={photo.error.message}
        />
      )}
      <Group
        footer={
          photo.canRead
            ? 'Its number and size are read from the photo. That counts as one scan.'
            : undefined
        }
      >
        <Row
          button
          icon="camera-outline"
          title="Photograph the old part"
          busy={photo.isBusy}
          onPress={() => photo.add(takePhoto)}
        />
        <Row
          button
          icon="image-outline"
          title="Choose a photo"
          disabled={photo.isBusy}
          onPress={() => photo.add(pickPhotos)}
        />
      </Group>
      {!!photoId && <PartPhoto id={photoId} />}
      <Group footer={part?.template?.whereToFind}>
        <TextField
          control={control}
          name="description"
          label="Part"
          placeholder="Water filter"
        />
        <TextField
          control={control}
          name="partNumber"
          label="Part number"
          kind="code"
          suggestions={otherCodes}
          hint={
            reading?.barcode.value
              ? `Barcode: ${reading.barcode.value}`
              : undefined
          }
          warning={doubt('partNumber')}
        />
        <TextField
          control={control}
          name="size"
          label="Size"
          warning={doubt('size')}
        />
        <TextField control={control} name="maker" label="Maker" kind="name" />
      </Group>
      <Group>
        <ChoiceField
          control={control}
          name="kind"
          label="Group"
          options={KINDS}
        />
        <NumberField control={control} name="qty" label="Quantity" />
      </Group>
    </FormModal>
  );
}
