import { Image, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { Placement } from '../plateGeometry';

interface Props {
  uri: string;
  at: Placement;
  turn: number;
}

/** A photo, turned and placed in a parent that clips it. */
export default function PlacedPhoto({ uri, at, turn }: Props): ReactElement {
  const [width, height] =
    turn % 180 ? [at.height, at.width] : [at.width, at.height];
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="stretch"
      resizeMethod="scale"
      accessibilityIgnoresInvertColors
      style={[
        styles.photo,
        {
          left: at.x + (at.width - width) / 2,
          top: at.y + (at.height - height) / 2,
          width,
          height,
          transform: [{ rotate: `${turn}deg` }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute' } });
