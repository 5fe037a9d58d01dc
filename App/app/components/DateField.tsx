import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import ActionButton from './ActionButton';
import DatePicker from './DatePicker';
import FieldFrame from './FieldFrame';
import type { DatePickerProps, FieldProps } from './types';

interface Props<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Pick<DatePickerProps, 'min' | 'max'> {
  /** Hides the button that clears the date. */
  required?: boolean;
}

/** A calendar date, `YYYY-MM-DD`, or null. */
export default function DateField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  min,
  max,
  required,
  ...notes
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const value: string | null = field.value || null;
  const { label, disabled } = notes;
  return (
    <FieldFrame
      {...notes}
      ref={field.ref}
      inline
      error={fieldState.error?.message}
    >
      <View style={styles.control}>
        <DatePicker
          label={label}
          value={value}
          onChange={field.onChange}
          min={min}
          max={max}
          disabled={disabled}
        />
        {value !== null && !required && !disabled && (
          <View style={styles.clear}>
            <ActionButton
              label={`Clear ${label}`}
              icon="close-circle"
              tone="neutral"
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  clear: { marginRight: -12 },
});
