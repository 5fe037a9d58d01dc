import { ActivityIndicator } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';

interface Props {
  label?: string;
  large?: boolean;
  color?: string;
}

export default function Spinner({
  label = 'Loading',
  large,
  color,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={large ? 'large' : 'small'}
      color={color ?? colors.neutral}
    />
  );
}
