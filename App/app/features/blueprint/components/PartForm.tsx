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
import {
  identityChanges,
  identityOnLabel,
} from '@home-equipment/data/rules/part-suggestions';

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
import useToast from '@app/hooks/useToast';
import { pasteText } from '@app/modules/clipboard';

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

function codesIn(text: string): string[] {
  const words = text.split(/[\s,;()]+/).filter(word => PART_CODE.test(word));
  return words.length === 1 && words[0] === text.trim()
    ? words
    : words.filter(word => /\d/.test(word));
}

const QUESTIONS = {
  search: 'Did you find it?',
  replacing: 'Which part went in?',
};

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
  after,
}: {
  asset: Asset;
  part?: BlueprintPart;
  after?: keyof typeof QUESTIONS;
}): ReactElement {
  const device = useDevice();
  const leave = useLeave();
  const toast = useToast();
  const [pasted, setPasted] = useState<string[]>([]);
  const [before] = useState(part ?? NEW_PART);
  const { control, formState, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: before,
  });
  // What the form or the last photo put there gives way to a new photo; what was typed does not.
  const filled = useRef<Partial<ReturnType<typeof valuesOnLabel>>>({});
  const photo = useLabelPhoto(asset.propertyId, read => {
    const identity = identityOnLabel(before, valuesOnLabel(read));
    for (const name of LABEL_FIELDS) {
      const value = identity[name];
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
  const doubt = (name: (typeof LABEL_FIELDS)[number]): string | undefined =>
    reading?.[name].value && needsReview(reading[name])
      ? 'Check this against the label.'
      : undefined;

  // A product's whole title is often what gets copied.
  async function paste(): Promise<void> {
    const codes = codesIn(await pasteText().catch(() => ''));
    setPasted(codes);
    if (!codes.length)
      toast('Copy the part’s number first.', { tone: 'danger' });
    if (codes.length === 1)
      setValue('partNumber', codes[0] ?? '', { shouldDirty: true });
  }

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
      {after && (
        <Banner
          title={QUESTIONS[after]}
          message="Paste its number, type it, or photograph its label."
        />
      )}
      <Group
        header="The old part’s label"
        footer={
          photo.canRead
            ? 'Its number and size are read from the photo. That counts as one scan.'
            : undefined
        }
      >
        <AttachRows disabled={photo.isReading} onPick={photo.add} />
        {!!photoId && photo.canRead && !reading && !photo.isReading && (
          <Row
            button
            icon="text-recognition"
            title="Read this photo"
            onPress={() => photo.read(photoId)}
          />
        )}
        {photo.isReading && <Row busy title="Reading the label…" />}
      </Group>
      {photo.error && (
        <Banner
          tone="warning"
          title="The photo is kept, but was not read"
          message={`${photo.error.message} You can save it now and read it later.`}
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
          suggestions={[...pasted, ...otherCodes]}
          suggestionsCaption="Could be"
          hint={barcode && `Barcode: ${barcode}`}
          warning={doubt('partNumber')}
        />
        <Row
          button
          icon="content-paste"
          title="Paste the number"
          onPress={paste}
        />
        <TextField
          control={control}
          name="size"
          label="Size"
          placeholder="Such as 16x25x1"
          warning={doubt('size')}
        />
        <TextField
          control={control}
          name="maker"
          label="Maker"
          kind="name"
          warning={doubt('maker')}
        />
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
