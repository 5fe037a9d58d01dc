import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import AppText from './AppText';
import FieldFrame, { type FieldFrameProps } from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';
import type { FieldNotes, Option } from './types';

export interface Choices<Value> {
  options: readonly Option<Value>[];
  /** Adds a first option with this label, whose value is null. */
  noneLabel?: string;
  placeholder?: string;
}

interface Props<Value>
  extends FieldNotes, Choices<Value>, Pick<FieldFrameProps, 'ref' | 'error'> {
  value: Value | null;
  onChange: (value: Value | null) => void;
}

const NONE = '';

/** One of a list: a wheel on iOS, the system's drop-down elsewhere. */
export default function ChoiceRow<Value extends string | number>({
  options,
  noneLabel,
  placeholder = 'Choose',
  value,
  onChange,
  accessory,
  ...frame
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const [wheelOpen, setWheelOpen] = useState(false);
  const [focused, setFocused] = useState(false);
  const chosen = options.find(option => option.value === value);
  const blankLabel = noneLabel ?? placeholder;
  const text = chosen?.label ?? blankLabel;
  const isWheel = Platform.OS === 'ios';
  const items = [
    ...(noneLabel || !chosen ? [{ value: NONE, label: blankLabel }] : []),
    ...options,
  ];

  const picker = (
    <Picker
      accessibilityLabel={isWheel ? `${frame.label} options` : undefined}
      aria-label={isWheel ? undefined : frame.label}
      mode="dropdown"
      enabled={!frame.disabled}
      selectedValue={chosen ? String(chosen.value) : NONE}
      onValueChange={key =>
        onChange(
          options.find(option => String(option.value) === key)?.value ?? null,
        )
      }
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.overlay}
    >
      {items.map(item => (
        <Picker.Item
          key={item.value}
          label={item.label}
          value={String(item.value)}
        />
      ))}
    </Picker>
  );
  const face = (
    <View aria-hidden={!isWheel} style={styles.face}>
      <AppText
        tone={chosen && !frame.disabled ? 'accent' : 'neutral'}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon name="unfold-more-horizontal" size={18} />
    </View>
  );

  return (
    <FieldFrame
      {...frame}
      inline
      focused={focused}
      accessory={
        wheelOpen ? (
          <>
            {picker}
            {accessory}
          </>
        ) : (
          accessory
        )
      }
    >
      {isWheel ? (
        <Touchable
          aria-label={`${frame.label}, ${text}`}
          aria-expanded={wheelOpen}
          disabled={frame.disabled}
          onPress={() => {
            Keyboard.dismiss();
            setWheelOpen(!wheelOpen);
          }}
          style={styles.control}
        >
          {face}
        </Touchable>
      ) : (
        <View style={styles.control}>
          {face}
          {picker}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: METRICS.target,
    justifyContent: 'center',
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    marginRight: -4,
  },
  text: { flexShrink: 1, textAlign: 'right' },
  // The real control lies unseen over the drawn value, and takes the tap.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // Android's screen reader skips a view that is fully transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    fontSize: 16,
  },
});
