import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import Photo from '@app/components/Photo';

const STRIP_HEIGHT = 40;

/** The part of the photo that a value was read from. */
export default function PlateStrip({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(6);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  return (
    <Photo
      uri={uri}
      label={`${label} on the plate`}
      fit="contain"
      aspectRatio={aspectRatio}
      style={[styles.strip, { width: STRIP_HEIGHT * aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  strip: { maxWidth: '100%', borderRadius: 4 },
});
