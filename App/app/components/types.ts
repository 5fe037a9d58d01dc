import type { ReactNode } from 'react';
import type {
  Control,
  FieldPath,
  FieldValues,
  UseControllerProps,
} from 'react-hook-form';

import type { IconName } from '@app/theme';

export interface Action {
  /** The visible text, or the accessible name where only the icon shows. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  destructive?: boolean;
}

export interface Search {
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface HeaderProps {
  title: string;
  largeTitle?: boolean;
  search?: Search;
  actions?: readonly Action[];
  /** Takes the place of the back button, and makes the last action bold. */
  dismiss?: Action;
}

export interface FieldNotes {
  label: string;
  hint?: string;
  /** Marks the value "check this", and says why. */
  warning?: string;
  /** Shown under the input. */
  accessory?: ReactNode;
  disabled?: boolean;
}

export interface FieldProps<
  Values extends FieldValues,
  Output,
> extends FieldNotes {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  rules?: UseControllerProps<Values>['rules'];
}

export interface DatePickerProps {
  label: string;
  /** A calendar date, `YYYY-MM-DD`, as are `min` and `max`. */
  value: string | null;
  onChange: (date: string | null) => void;
  min?: string;
  max?: string;
  disabled?: boolean;
}

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}
