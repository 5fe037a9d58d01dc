import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { HOME_MODULES, MODULE_NAMES } from '@home-equipment/data/modules';

import ChoiceField from './ChoiceField';
import DateField from './DateField';
import FormModal from './FormModal';
import Group from './Group';
import MoneyField from './MoneyField';
import NumberField from './NumberField';
import SwitchField from './SwitchField';
import TextField from './TextField';

export default { title: 'Fields' };

const MODULES = HOME_MODULES.map(value => ({
  value,
  label: MODULE_NAMES[value],
}));

export function Form(): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      brand: '',
      model: 'SAMPLE-O80',
      module: 'hvac',
      installed: '2019-03-01',
      cost: 124900,
      days: 90,
      improvement: false,
      notes: '',
    },
  });
  const failToSave = () =>
    Promise.reject(new Error('The device is out of space.'));
  return (
    <FormModal
      title="New asset"
      dirty={formState.isDirty}
      onSave={handleSubmit(failToSave)}
    >
      <Group header="Nameplate">
        <TextField
          control={control}
          name="brand"
          label="Brand"
          kind="name"
          placeholder="Required"
          rules={{ required: 'Enter the brand.' }}
          suggestions={['Carrier', 'Trane', 'Unknown']}
        />
        <TextField
          control={control}
          name="model"
          label="Model"
          kind="code"
          warning="Check this against the photo."
        />
      </Group>
      <Group header="Details">
        <ChoiceField
          control={control}
          name="module"
          label="Module"
          options={MODULES}
        />
        <DateField control={control} name="installed" label="Installed" />
        <MoneyField control={control} name="cost" label="Cost" />
        <NumberField
          control={control}
          name="days"
          label="Repeat every"
          unit="days"
        />
        <SwitchField
          control={control}
          name="improvement"
          label="Improvement"
          hint="Listed apart from repairs."
        />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Optional"
          multiline
        />
      </Group>
    </FormModal>
  );
}
