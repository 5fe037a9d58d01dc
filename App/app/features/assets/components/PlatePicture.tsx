import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { PlateFrame } from '@home-equipment/data/readings';

import Photo from '@app/components/Photo';
import Touchable from '@app/components/Touchable';
import { usePhotoUri } from '@app/features/documents';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import { placeOnPlate, type Size } from '../plateGeometry';

import PlacedPhoto from './PlacedPhoto';

interface Props {
  documentId: string;
  /** A photo that was never read has none, and shows its middle. */
  frame?: PlateFrame;
  label?: string;
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

/** A nameplate photo, cropped to the plate and turned level. A tap opens all of it. */
export default function PlatePicture({
  documentId,
  frame,
  label = 'Nameplate photo',
  style,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const uri = usePhotoUri(documentId, 'display');
  const [size, setSize] = useState<Size>();
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Photo', { documentId, title: label })}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width && setSize(layout)
      }
      style={[styles.frame, { backgroundColor: colors.fill }, style]}
    >
      {uri && frame ? (
        size && (
          <PlacedPhoto
            uri={uri}
            at={placeOnPlate(frame, size, true)}
            turn={frame.turn}
          />
        )
      ) : (
        <Photo uri={uri} style={styles.whole} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: METRICS.radius },
  whole: { width: '100%', height: '100%', aspectRatio: 'auto' },
});
