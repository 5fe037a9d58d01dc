import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import ChoiceField from '@app/components/ChoiceField';
import ChoiceRow from '@app/components/ChoiceRow';
import Group from '@app/components/Group';
import type { FieldProps } from '@app/components/types';
import { useCurrentProperty, useProperties } from '@app/data';

import useAssetOptions from '../hooks/useAssetOptions';

/** Picks an asset in any property, starting with the selected one. */
export default function AssetChoice<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>): ReactElement {
  const properties = useProperties();
  const current = useCurrentProperty();
  const [propertyId, setPropertyId] = useState(current?.id ?? '');
  const { field } = useController({ control, name });
  const options = useAssetOptions(propertyId);
  return (
    <Group>
      {properties.length > 1 && (
        <ChoiceRow
          label="Property"
          options={properties.map(one => ({ value: one.id, label: one.name }))}
          value={propertyId}
          onChange={id => {
            setPropertyId(id ?? propertyId);
            field.onChange('');
          }}
        />
      )}
      <ChoiceField
        control={control}
        name={name}
        label="Asset"
        options={options}
      />
    </Group>
  );
}
