import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  useImageResolution,
} from 'react-native-zoom-toolkit';

import EmptyState from './EmptyState';
import Spinner from './Spinner';

interface Props {
  uri: string;
  label: string;
}

/** Fills its parent; pinch or double-tap to zoom. Use in `<Page scroll={false}>`. */
export default function ZoomablePhoto({ uri, label }: Props): ReactElement {
  const [stage, setStage] = useState<{ width: number; height: number }>();
  const { resolution, error } = useImageResolution({ uri });
  if (error) {
    return (
      <EmptyState
        icon="image-broken-variant"
        iconColor="grey"
        title="This photo can’t be shown"
        message="Check your connection and open it again."
      />
    );
  }
  return (
    <View
      style={styles.stage}
      onLayout={event => setStage(event.nativeEvent.layout)}
    >
      {stage && resolution ? (
        <ResumableZoom maxScale={6}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMethod="scale"
            accessibilityIgnoresInvertColors
            style={fitContainer(resolution.width / resolution.height, stage)}
          />
        </ResumableZoom>
      ) : (
        <Spinner large />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
