import { Image, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Block from '@app/components/Block';
import Photo from '@app/components/Photo';
import { METRICS } from '@app/theme';

import usePhotoUri from '../hooks/usePhotoUri';

interface Props {
  documentId: string;
  label: string;
  aspectRatio?: number;
  /** By default, a tap opens the photo to zoom. */
  onPress?: () => void;
}

/** The whole photo over a blur of itself: a crop would cut off the lines that it was taken for. */
export default function AttachedPhoto({
  documentId,
  label,
  aspectRatio = 16 / 10,
  onPress,
}: Props): ReactElement {
  const navigation = useNavigation();
  const uri = usePhotoUri(documentId, 'display');
  const small = usePhotoUri(documentId, 'thumbnail');
  const zoom = (): void =>
    navigation.navigate('Photo', { documentId, title: label });
  return (
    <Block>
      <View style={styles.frame}>
        {!!small && (
          <Image
            aria-hidden
            source={{ uri: small }}
            resizeMethod="resize"
            blurRadius={24}
            accessibilityIgnoresInvertColors
            style={styles.backdrop}
          />
        )}
        <Photo
          uri={uri}
          label={label}
          fit="contain"
          aspectRatio={aspectRatio}
          onPress={onPress ?? zoom}
          style={!!small && styles.clear}
        />
      </View>
    </Block>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: METRICS.radius },
  // Larger than the frame, as a blur fades out at its edges.
  backdrop: {
    position: 'absolute',
    top: -48,
    right: -48,
    bottom: -48,
    left: -48,
    opacity: 0.7,
  },
  clear: { backgroundColor: 'transparent' },
});
