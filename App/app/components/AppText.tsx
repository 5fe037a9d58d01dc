import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import {
  MONOSPACED,
  TEXT_STYLES,
  type TextVariant,
  type Tone,
} from '@app/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Leave out for full contrast; `neutral` is the secondary grey. */
  tone?: Tone;
  weight?: TextStyle['fontWeight'];
  mono?: boolean;
  centered?: boolean;
}

export default function AppText({
  variant = 'body',
  tone,
  weight,
  mono,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...rest}
      style={[
        TEXT_STYLES[variant],
        { color: colors[tone ?? 'text'] },
        weight !== undefined && { fontWeight: weight },
        mono && MONOSPACED,
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
