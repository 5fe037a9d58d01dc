import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { FONTS, METRICS, TEXT_STYLES } from '@app/theme';

import type { DatePickerProps } from './types';

export default function DatePicker({
  label,
  value,
  onChange,
  max,
  ...input
}: DatePickerProps): ReactElement {
  const { dark, colors } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      {...input}
      // Without a limit the browser accepts six-digit years.
      max={max ?? '9999-12-31'}
      onChange={event => onChange(event.target.value || null)}
      style={{
        height: METRICS.target,
        padding: 0,
        border: 0,
        background: 'none',
        fontFamily: FONTS.text,
        fontSize: TEXT_STYLES.body.fontSize,
        letterSpacing: TEXT_STYLES.body.letterSpacing,
        color: value ? colors.text : colors.neutral,
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}
