import { type ReactElement, useContext } from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import { calendarDate } from '@home-equipment/data/fields';

import ChoiceField from '@app/components/ChoiceField';
import DateField from '@app/components/DateField';
import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice, useRecords, useToday, type Write } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import { useAppDispatch } from '@app/redux/hooks';
import { propertySelected } from '@app/redux/preferencesSlice';
import { dotted } from '@app/utils/dotted';

const NEXT_STEPS = [
  { value: 'scan', label: 'Scan the new unit' },
  { value: 'type', label: 'Enter the new unit by hand' },
  { value: 'pick', label: 'It is already in the app' },
  { value: 'none', label: 'Nothing takes its place' },
] as const;

type NextStep = (typeof NEXT_STEPS)[number]['value'];

function schemaFor({ installDate }: Asset, today: string) {
  return z
    .object({
      retiredOn: calendarDate
        .refine(date => date <= today, 'This date is in the future')
        .refine(
          date => date >= (installDate ?? ''),
          'This is before it was installed',
        ),
      next: z.enum(NEXT_STEPS.map(({ value }) => value)),
      successorId: z.string().nullable(),
    })
    .refine(({ next, successorId }) => next !== 'pick' || successorId, {
      path: ['successorId'],
      message: 'Choose the new unit',
    });
}

interface Props {
  asset: Asset;
  successors: Asset[];
}

export default function RetireForm({ asset, successors }: Props): ReactElement {
  const { id, propertyId, module } = asset;
  const device = useDevice();
  const leave = useLeave();
  const dispatch = useAppDispatch();
  const container = useContext(NavigationContainerRefContext);
  const today = useToday();
  const [successor] = successors;
  const firstStep: NextStep = asset.retiredOn ? 'none' : 'scan';
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schemaFor(asset, today)),
    defaultValues: {
      retiredOn: asset.retiredOn ?? today,
      next: successor ? ('pick' as const) : firstStep,
      successorId: successor?.id ?? null,
    },
  });
  const next = useWatch({ control, name: 'next' });
  const { data: candidates = [] } = useRecords('asset', {
    where: { propertyId, module, retiredOn: null, id: { not: id } },
    orderBy: '-createdAt',
  });
  const options = uniqBy([...successors, ...candidates], one => one.id).map(
    one => ({ value: one.id, label: dotted(assetTitle(one), one.place) }),
  );

  const save = handleSubmit(async ({ retiredOn, successorId }) => {
    const replaces = (heirId: string, replacesId: string | null): Write => ({
      action: 'update',
      type: 'asset',
      id: heirId,
      fields: { replacesId },
    });
    const chosenId = next === 'pick' ? successorId : null;
    await device.write([
      { action: 'update', type: 'asset', id, fields: { retiredOn } },
      ...(successor && successor.id !== chosenId
        ? [replaces(successor.id, null)]
        : []),
      ...(chosenId ? [replaces(chosenId, id)] : []),
    ]);
    leave();
    if (next !== 'scan' && next !== 'type') return;
    // A new asset goes into the selected property.
    dispatch(propertySelected(propertyId));
    container?.navigate(next === 'scan' ? 'Scanner' : 'EditAsset', {
      module,
      replacesId: id,
    });
  });

  return (
    <FormModal
      title="Replace or retire"
      saveLabel={asset.retiredOn ? 'Save' : 'Retire'}
      dirty={formState.isDirty}
      onSave={save}
    >
      <Group
        header={assetTitle(asset)}
        footer="Its record stays under Past equipment, with no reminders or recall warnings. You can bring it back."
      >
        <DateField
          control={control}
          name="retiredOn"
          label="Out of use since"
          required
          max={today}
        />
      </Group>
      <Group
        header="Its successor"
        footer="The new unit takes over its place and its service partner."
      >
        {NEXT_STEPS.filter(
          ({ value }) => value !== 'pick' || options.length,
        ).map(({ value, label }) => (
          <Row
            key={value}
            title={label}
            checked={next === value}
            onPress={() => setValue('next', value)}
          />
        ))}
        {next === 'pick' && (
          <ChoiceField
            control={control}
            name="successorId"
            label="New unit"
            options={options}
          />
        )}
      </Group>
    </FormModal>
  );
}
