import type { ComponentProps, ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import Photo from './Photo';

interface Props extends Pick<
  ComponentProps<typeof Photo>,
  'uri' | 'label' | 'placeholderIcon' | 'onPress'
> {
  size?: number;
}

export default function Thumbnail({
  size = 44,
  ...photo
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Photo
      {...photo}
      aspectRatio={1}
      iconSize={size / 2}
      style={{
        width: size,
        height: size,
        borderWidth: METRICS.hairline,
        borderColor: colors.separator,
      }}
    />
  );
}
