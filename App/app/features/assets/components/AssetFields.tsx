import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatDate } from '@home-equipment/data/dates';
import { UNKNOWN } from '@home-equipment/data/entities/asset';
import { HOME_MODULES, MODULE_NAMES } from '@home-equipment/data/modules';
import {
  type NameplateReading,
  needsReview,
} from '@home-equipment/data/readings';
import { AGE_SOURCE_NAMES } from '@home-equipment/data/rules/age';
import { BRANDS, EQUIPMENT_TYPES } from '@home-equipment/equipment-catalog';

import Chips from '@app/components/Chips';
import ChoiceField from '@app/components/ChoiceField';
import DateField from '@app/components/DateField';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { useToday } from '@app/data';

import {
  type AssetFormState,
  readTypedDate,
  serialDates,
} from '../hooks/useAssetForm';
import { usePlaceSuggestions } from '../places/usePlaces';

import PlateStrip from './PlateStrip';

const PLATE_LABELS = {
  brand: 'Brand',
  model: 'Model',
  serial: 'Serial',
  mfgDate: 'Manufacture date',
  systemType: 'Type',
  capacity: 'Capacity',
} as const;

type PlateField = keyof typeof PLATE_LABELS;

const MODULE_OPTIONS = HOME_MODULES.map(value => ({
  value,
  label: MODULE_NAMES[value],
}));
const BRAND_NAMES = BRANDS.map(brand => brand.name);
const TYPE_NAMES = EQUIPMENT_TYPES.map(type => type.name);

function completions(names: string[], typed = ''): string[] {
  const start = typed.trim().toLowerCase();
  if (start.length < 2 || names.includes(typed)) return [];
  return names.filter(name => ` ${name.toLowerCase()}`.includes(` ${start}`));
}

interface Props {
  form: AssetFormState;
  propertyId: string;
  /** Puts each value beside its strip of the photo, and marks the doubtful ones. */
  reading?: NameplateReading;
}

export default function AssetFields({
  form,
  propertyId,
  reading,
}: Props): ReactElement {
  const { control, setValue, getFieldState, formState } = form;
  const values = useWatch({ control });
  const today = useToday();
  const places = usePlaceSuggestions(propertyId, values.place);
  const candidates = serialDates(values, today);
  const isAmbiguous =
    candidates.length > 1 &&
    (!values.mfgDate || values.mfgDateSource === 'serial');

  function plateField(name: PlateField, offers: string[] = []) {
    const read = reading?.[name];
    const label = PLATE_LABELS[name];
    const isDoubtful =
      read?.value && read.value === values[name] && needsReview(read);
    const readings = read?.value
      ? [read.value, ...(read.alternatives ?? [])]
      : [];
    return {
      control,
      name,
      label,
      warning: isDoubtful ? 'Check this against the plate' : undefined,
      suggestions: [...readings, ...offers],
      suggestionsCaption: readings.length ? 'Could be' : undefined,
      accessory: read?.strip ? (
        <PlateStrip uri={read.strip} label={label} />
      ) : undefined,
    };
  }

  const date = plateField('mfgDate');
  const isCapacityDecoded =
    !!reading?.capacity.strip &&
    reading.capacity.strip === reading.model.strip &&
    reading.capacity.value === values.capacity;
  const isModuleDoubtful =
    reading?.module.value &&
    values.module === reading.module.value &&
    needsReview(reading.module) &&
    !getFieldState('module', formState).isDirty;
  function dateHint(): string | undefined {
    const { mfgDate, mfgDateSource } = values;
    if (!mfgDate)
      return isAmbiguous
        ? 'This serial’s date code repeats. Pick the date that fits.'
        : undefined;
    if (mfgDateSource) return `From ${AGE_SOURCE_NAMES[mfgDateSource]}`;
    const read = readTypedDate(mfgDate, today);
    return read === mfgDate.trim() ? undefined : formatDate(read);
  }
  return (
    <>
      <Group header="Nameplate">
        <TextField
          {...plateField(
            'brand',
            values.brand ? completions(BRAND_NAMES, values.brand) : [UNKNOWN],
          )}
          placeholder="Required"
          autoCapitalize="words"
        />
        <TextField
          {...plateField('model', values.model ? [] : [UNKNOWN])}
          placeholder="Required"
          kind="code"
        />
        <TextField
          {...plateField('serial')}
          placeholder="Often gives the age"
          kind="code"
        />
        <TextField
          {...date}
          nullable
          // A date decoded from a serial that has since been corrected is no longer on offer.
          suggestions={
            reading?.mfgDate.source === 'printed' ? date.suggestions : []
          }
          placeholder="Such as 2019 or 03/2019"
          hint={dateHint()}
          onEdit={text =>
            setValue(
              'mfgDateSource',
              (text === reading?.mfgDate.value && reading.mfgDate.source) ||
                null,
              { shouldDirty: true },
            )
          }
          accessory={
            isAmbiguous ? (
              <Chips
                label="Possible manufacture dates"
                options={candidates.map(value => ({
                  value,
                  label: formatDate(value),
                }))}
                value={values.mfgDate ?? null}
                onChange={value => {
                  setValue('mfgDate', value, {
                    shouldDirty: true,
                    shouldValidate: true,
                  });
                  setValue('mfgDateSource', 'serial', { shouldDirty: true });
                }}
              />
            ) : (
              reading?.mfgDate.source === 'printed' && date.accessory
            )
          }
        />
      </Group>
      <Group header="Equipment">
        <TextField
          {...plateField(
            'systemType',
            completions(TYPE_NAMES, values.systemType),
          )}
          placeholder="Such as gas furnace"
        />
        <ChoiceField
          control={control}
          name="module"
          label="Module"
          options={MODULE_OPTIONS}
          warning={isModuleDoubtful ? 'Check the module' : undefined}
        />
        <TextField
          {...plateField('capacity')}
          placeholder="Tons, BTU/h or gallons"
          {...(isCapacityDecoded && {
            hint: 'From the model number',
            accessory: undefined,
          })}
        />
      </Group>
      <Group header="Optional">
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as upstairs furnace"
        />
        <TextField
          control={control}
          name="place"
          label="Place"
          placeholder="Such as unit 2, attic"
          suggestions={places}
        />
        <DateField
          control={control}
          name="installDate"
          label="Install date"
          max={today}
        />
        <DateField
          control={control}
          name="warrantyEndDate"
          label="Warranty ends"
        />
        <TextField control={control} name="notes" label="Notes" multiline />
      </Group>
    </>
  );
}
