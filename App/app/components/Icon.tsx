import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import type { IconName, Tone } from '@app/theme';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the control or text beside it carries the name. */
export default function Icon({
  name,
  size = 22,
  tone = 'neutral',
  color,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
}
