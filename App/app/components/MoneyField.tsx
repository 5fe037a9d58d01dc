import { Platform } from 'react-native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatCents, parseCents } from '@home-equipment/data/money';

import ParsedField from './ParsedField';
import type { FieldProps } from './types';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  placeholder?: string;
  allowNegative?: boolean;
}

// The decimal pad has no minus sign.
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

function parseUnsigned(text: string): number | null {
  const cents = parseCents(text);
  return cents != null && cents >= 0 ? cents : null;
}

/** An amount in whole cents, or null when empty. */
export default function MoneyField<Values extends FieldValues, Output>({
  allowNegative,
  ...field
}: Props<Values, Output>): ReactElement {
  return (
    <ParsedField
      placeholder={formatCents(0)}
      {...field}
      parse={allowNegative ? parseCents : parseUnsigned}
      format={formatCents}
      unreadable={
        allowNegative
          ? 'Enter an amount such as 24.99, or -24.99 for a refund.'
          : 'Enter an amount such as 24.99.'
      }
      keyboardType={allowNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
    />
  );
}
