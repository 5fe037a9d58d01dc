import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { Tone } from '@app/theme';

import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';
import type { Action } from './types';

interface Props extends Action {
  bold?: boolean;
  tone?: Tone;
  /** For bars, whose height does not grow with the text. */
  compact?: boolean;
}

/** A borderless button: its icon if it has one, else its label. */
export default function ActionButton({
  label,
  icon,
  onPress,
  disabled,
  busy,
  destructive,
  bold,
  compact,
  tone = destructive ? 'danger' : 'accent',
}: Props): ReactElement {
  const face = icon ? (
    <Icon name={icon} size={tone === 'neutral' ? 20 : 26} tone={tone} />
  ) : (
    <AppText
      variant={bold ? 'headline' : 'body'}
      tone={tone}
      maxFontSizeMultiplier={compact ? 1.3 : undefined}
      style={styles.label}
    >
      {label}
    </AppText>
  );
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={styles.button}
    >
      {busy ? <Spinner label="Working" /> : face}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  label: { paddingHorizontal: 8 },
});
