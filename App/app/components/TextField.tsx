import { type ReactElement, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { type FieldValues, useController } from 'react-hook-form';

import ActionButton from './ActionButton';
import Chips from './Chips';
import FieldFrame from './FieldFrame';
import Input from './Input';
import type { Action, FieldProps } from './types';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

const MAX_SUGGESTIONS = 6;

interface Props<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'multiline'
      | 'maxLength'
      | 'autoFocus'
      | 'autoComplete'
      | 'autoCapitalize'
      | 'inputMode'
      | 'enterKeyHint'
      | 'onSubmitEditing'
      | 'onFocus'
    > {
  /** Picks the keyboard. A `code` (model, serial, part number) is monospaced. */
  kind?: keyof typeof KINDS;
  /** An emptied field holds null rather than ''. */
  nullable?: boolean;
  /** Offered as chips, as given: the caller narrows them to what is typed. */
  suggestions?: readonly string[];
  suggestionsCaption?: string;
  /** An icon button at the end of the input. */
  action?: Action;
  /** Called after the user types or takes a suggestion. */
  onEdit?: (text: string) => void;
}

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  label,
  hint,
  warning,
  accessory,
  disabled,
  kind = 'text',
  nullable,
  suggestions = [],
  suggestionsCaption,
  action,
  onEdit,
  onFocus,
  ...input
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const [focused, setFocused] = useState(false);
  const text: string = field.value ?? '';
  const error = fieldState.error?.message;
  const offered = [...new Set(suggestions)]
    .filter(suggestion => suggestion !== text)
    .slice(0, MAX_SUGGESTIONS);

  function edit(next: string): void {
    field.onChange(nullable && next === '' ? null : next);
    onEdit?.(next);
  }

  const chips = offered.length > 0 && !disabled && (
    <Chips
      label={`Suggestions for ${label}`}
      options={offered.map(value => ({ value, label: value }))}
      onChange={edit}
      caption={suggestionsCaption}
      mono={kind === 'code'}
    />
  );
  return (
    <FieldFrame
      label={label}
      hint={hint}
      warning={warning}
      error={error}
      focused={focused}
      accessory={
        (chips || accessory) && (
          <>
            {accessory}
            {chips}
          </>
        )
      }
    >
      <Input
        {...KINDS[kind]}
        {...input}
        ref={field.ref}
        label={label}
        accessibilityHint={error ?? warning ?? hint}
        aria-invalid={!!error}
        mono={kind === 'code' && text !== ''}
        readOnly={disabled}
        placeholder={disabled ? undefined : input.placeholder}
        value={text}
        onChangeText={edit}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => {
          setFocused(false);
          field.onBlur();
        }}
        style={[
          input.multiline && styles.multiline,
          action && styles.besideAction,
        ]}
      />
      {action && (
        <View style={styles.action}>
          <ActionButton {...action} />
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 110 },
  besideAction: { marginRight: 36 },
  action: { position: 'absolute', right: -8, bottom: 6 },
});
