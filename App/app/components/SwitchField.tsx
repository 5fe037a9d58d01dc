import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import Toggle from './Toggle';
import type { FieldProps } from './types';

export default function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...notes
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame {...notes} inline error={fieldState.error?.message}>
      <Toggle
        label={notes.label}
        value={!!field.value}
        onChange={field.onChange}
        disabled={notes.disabled}
      />
    </FieldFrame>
  );
}
