import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import ParsedField from './ParsedField';
import type { FieldProps } from './types';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  placeholder?: string;
  unit?: string;
}

function parseWhole(text: string): number | null {
  return /^\s*\d{1,15}\s*$/.test(text) ? Number(text) : null;
}

/** A whole number, or null when empty. */
export default function NumberField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  return (
    <ParsedField
      placeholder="0"
      {...props}
      parse={parseWhole}
      format={String}
      unreadable="Enter a whole number."
      keyboardType="number-pad"
    />
  );
}
