import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { UNKNOWN } from '@home-equipment/data/entities/asset';
import { HOME_MODULES, MODULE_NAMES } from '@home-equipment/data/modules';
import { BRANDS, EQUIPMENT_TYPES } from '@home-equipment/equipment-catalog';
import { describeModel } from '@home-equipment/equipment-catalog/describe-model';
import {
  isWorkedOut,
  type Unit,
  type WorkedOutField,
} from '@home-equipment/equipment-catalog/work-out';

import ChoiceField from '@app/components/ChoiceField';
import DateField from '@app/components/DateField';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { useToday } from '@app/data';

import { type AssetFormState, unitOf } from '../hooks/useAssetForm';
import { usePlaceSuggestions } from '../places/usePlaces';
import type { PlateReview } from '../plateReview';
import { dateConflict, typedDate, typedDateHint } from '../typedDates';

import MadeDateField from './MadeDateField';
import PlateField from './PlateField';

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

/** The brands that sell the model come first, unless the one given is known to go with it. */
function brandOffers({ brand, model = '' }: Unit): string[] {
  const isSettled = brand && describeModel({ model, brand }).basis;
  return [
    ...(isSettled ? [] : describeModel({ model }).brands),
    ...(brand ? completions(BRAND_NAMES, brand) : [UNKNOWN]),
  ];
}

interface Props {
  form: AssetFormState;
  propertyId: string;
  review?: PlateReview;
}

export default function AssetFields({
  form,
  propertyId,
  review,
}: Props): ReactElement {
  const { control } = form;
  const values = useWatch({ control });
  const today = useToday();
  const places = usePlaceSuggestions(propertyId, values.place);
  const unit = {
    ...unitOf(values, today),
    installDate: typedDate(values.installDate, today),
  };
  const onPlate = { control, unit, review };
  const origin = (field: WorkedOutField): string | undefined =>
    isWorkedOut(unit, field) ? 'From the model number' : undefined;
  return (
    <>
      <Group header="Nameplate">
        <PlateField
          {...onPlate}
          name="model"
          suggestions={unit.model ? [] : [UNKNOWN]}
          placeholder="Required; often fills in the rest"
          kind="code"
        />
        <PlateField
          {...onPlate}
          name="brand"
          suggestions={brandOffers(unit)}
          hint={origin('brand')}
          placeholder="Required"
          autoCapitalize="words"
        />
        <PlateField
          {...onPlate}
          name="serial"
          placeholder="Often gives the age"
          kind="code"
        />
        <MadeDateField form={form} unit={unit} review={review} />
      </Group>
      <Group header="Equipment">
        <PlateField
          {...onPlate}
          name="systemType"
          suggestions={completions(TYPE_NAMES, unit.systemType)}
          hint={origin('systemType')}
          placeholder="Such as gas furnace"
        />
        <ChoiceField
          control={control}
          name="module"
          label="Module"
          options={MODULE_OPTIONS}
        />
        <PlateField
          {...onPlate}
          name="capacity"
          hint={origin('capacity')}
          placeholder="Tons, BTU/h or gallons"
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
        <TextField
          control={control}
          name="installDate"
          label="Install date"
          nullable
          placeholder="A year, a month or a day"
          hint={typedDateHint(values.installDate, today)}
          warning={dateConflict(values, today)}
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
