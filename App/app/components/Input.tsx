import { type ReactElement, type Ref, useContext } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import useTheme from '@app/hooks/useTheme';
import { METRICS, MONOSPACED, TEXT_STYLES } from '@app/theme';

import { InSheetContext } from './sheetContext';

interface Props extends TextInputProps {
  /** The accessible name. */
  label: string;
  mono?: boolean;
  ref?: Ref<TextInput>;
}

// A line height pushes the text of a one-line input off centre on iOS.
const { lineHeight, ...INPUT_TEXT } = TEXT_STYLES.body;

/** A bare text input in the app's type and colours. */
export default function Input({
  label,
  mono,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  // A sheet moves clear of the keyboard only for its own kind of input.
  const inSheet = useContext(InSheetContext) && Platform.OS !== 'web';
  const Field = inSheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Field
      aria-label={label}
      placeholderTextColor={colors.neutral}
      cursorColor={colors.accent}
      {...rest}
      style={[
        styles.input,
        mono && MONOSPACED,
        rest.multiline && styles.multiline,
        { color: rest.readOnly ? colors.neutral : colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_TEXT,
    minHeight: METRICS.target,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    lineHeight,
    textAlignVertical: 'top',
    paddingTop: 11,
    paddingBottom: 11,
  },
});
