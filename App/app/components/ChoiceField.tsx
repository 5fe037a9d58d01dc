import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import ChoiceRow, { type Choices } from './ChoiceRow';
import type { FieldProps } from './types';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Choices<string | number>;

export default function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...row
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <ChoiceRow
      {...row}
      ref={field.ref}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
