import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import { changedFields } from '@home-equipment/data/edits';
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
import { AttachedPhoto, AttachRows } from '@app/features/documents';
import useLeave from '@app/hooks/useLeave';

import useLabelPhoto from '../hooks/useLabelPhoto';
import { acceptSuggestion } from '../writes';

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
/** A barcode can also hold a web address, which is no part number. */
const PART_CODE = /^[\w./-]{3,40}$/;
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
  // What the form or the last photo put there gives way to a new photo; what was typed does not.
  const filled = useRef<Partial<ReturnType<typeof valuesOnLabel>>>({});
  const photo = useLabelPhoto(asset.propertyId, read => {
    for (const name of LABEL_FIELDS) {
      const value = valuesOnLabel(read)[name] || before[name];
      if (!['', before[name], filled.current[name]].includes(getValues(name)))
        continue;
      filled.current[name] = value;
      setValue(name, value, { shouldDirty: true });
    }
  });
  const { reading } = photo;
  const photoId = photo.id ?? part?.photoId;
  const barcode = reading?.barcode.value?.match(PART_CODE)?.[0];
  const otherCodes = [
    ...(reading?.partNumber.alternatives ?? []),
    ...(barcode ? [barcode] : []),
  ];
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
      ...(part
        ? changedFields(
            'part',
            { ...before },
            {
              ...name,
              qty,
            },
          )
        : { qty }),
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
      <Group
        header="The old part’s label"
        footer={
          photo.canRead
            ? 'Its number and size are read from the photo. That counts as one scan.'
            : undefined
        }
      >
        <AttachRows disabled={photo.isReading} onPick={photo.add} />
        {photo.isReading && <Row busy title="Reading the label…" />}
      </Group>
      {photo.error && (
        <Banner
          tone="warning"
          title="The photo is kept, but was not read"
          message={photo.error.message}
        />
      )}
      {!!photoId && (
        <AttachedPhoto
          documentId={photoId}
          label="Photo of the part"
          aspectRatio={2}
        />
      )}
      <Group
        footer={
          part?.template
            ? `Where to find it: ${part.template.whereToFind}`
            : undefined
        }
      >
        <TextField
          control={control}
          name="description"
          label="Part"
          placeholder="Such as water filter"
        />
        <TextField
          control={control}
          name="partNumber"
          label="Part number"
          kind="code"
          suggestions={otherCodes}
          suggestionsCaption="Could be"
          hint={barcode && `Barcode: ${barcode}`}
          warning={doubt('partNumber')}
        />
        <TextField
          control={control}
          name="size"
          label="Size"
          placeholder="Such as 16x25x1"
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
