import { Switch } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';

import type { ToggleProps } from './types';

export default function Toggle({
  label,
  onChange,
  ...state
}: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      {...state}
      onValueChange={onChange}
      trackColor={{ true: colors.switchOn }}
      thumbColor={colors.onSolid}
      style={{ alignSelf: 'center' }}
    />
  );
}
