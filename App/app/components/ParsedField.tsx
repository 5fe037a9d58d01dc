import { type ReactElement, useState } from 'react';
import { type KeyboardTypeOptions, StyleSheet } from 'react-native';
import { type FieldValues, useController } from 'react-hook-form';

import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Input from './Input';
import type { FieldProps } from './types';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  parse: (text: string) => number | null;
  format: (value: number) => string;
  /** The error for text that `parse` refuses. */
  unreadable: string;
  keyboardType: KeyboardTypeOptions;
  placeholder?: string;
  unit?: string;
}

/**
 * A number typed as text. The form holds null when it is empty and NaN when it
 * is unreadable, so that a typing slip fails validation and is never dropped.
 */
export default function ParsedField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  parse,
  format,
  unreadable,
  keyboardType,
  placeholder,
  unit,
  ...notes
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: held => !Number.isNaN(held) || unreadable, ...rules },
  });
  const [draft, setDraft] = useState<string>();
  const [focused, setFocused] = useState(false);
  const value: number | null = field.value ?? null;
  const invalid = Number.isNaN(value);
  const read = (text: string) =>
    text.trim() === '' ? null : (parse(text) ?? NaN);

  // What was typed stays on screen until the form's value moves away from it.
  const formatted = value === null || invalid ? '' : format(value);
  const text =
    draft !== undefined && Object.is(read(draft), value) ? draft : formatted;
  const error =
    invalid && (fieldState.error || !focused)
      ? unreadable
      : fieldState.error?.message;

  return (
    <FieldFrame {...notes} inline error={error} focused={focused}>
      <Input
        ref={field.ref}
        label={notes.label}
        accessibilityHint={error ?? notes.warning ?? unit}
        aria-invalid={!!error}
        keyboardType={keyboardType}
        placeholder={placeholder}
        readOnly={notes.disabled}
        value={text}
        onChangeText={next => {
          setDraft(next);
          field.onChange(read(next));
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          if (!invalid) setDraft(undefined);
          field.onBlur();
        }}
        style={styles.input}
      />
      {!!unit && (
        <AppText tone="neutral" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, width: 90, textAlign: 'right' },
  unit: { marginLeft: -6 },
});
