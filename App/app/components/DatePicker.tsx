import { Platform } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import dayjs from 'dayjs';

import { formatDate, today } from '@home-equipment/data/dates';

import useTheme from '@app/hooks/useTheme';

import AppText from './AppText';
import Touchable from './Touchable';
import type { DatePickerProps } from './types';

// The pickers take instants. dayjs reads a bare date on the local
// clock, as they do, so the day never shifts; noon is clear of clock changes.
const toInstant = (date: string): Date => dayjs(date).hour(12).toDate();

function todayWithin(min?: string, max?: string): string {
  const date = today();
  if (min && date < min) return min;
  return max && date > max ? max : date;
}

export default function DatePicker({
  label,
  value,
  onChange,
  min,
  max,
  disabled,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const shown = value ?? todayWithin(min, max);
  const picker = {
    mode: 'date' as const,
    value: toInstant(shown),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, instant: Date) => onChange(today(instant)),
  };
  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
        disabled={disabled}
      />
    );
  }
  const text = value ? formatDate(value) : 'Add date';
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      disabled={disabled}
      onPress={() =>
        Platform.OS === 'ios'
          ? onChange(shown)
          : DateTimePickerAndroid.open(picker)
      }
    >
      <AppText tone="accent">{text}</AppText>
    </Touchable>
  );
}
