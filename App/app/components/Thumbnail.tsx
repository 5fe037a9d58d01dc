import type { ComponentProps, ReactElement } from 'react';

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
  return (
    <Photo
      {...photo}
      aspectRatio={1}
      iconSize={size / 2}
      style={{ width: size, height: size }}
    />
  );
}
