import { type ReactElement, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMutation } from '@tanstack/react-query';

import type { PhotoBox } from '@home-equipment/data/readings';

import ActionButton from '@app/components/ActionButton';
import AppText from '@app/components/AppText';
import SegmentedTabs from '@app/components/SegmentedTabs';
import { PLATE_LABELS, type PlateField, type Size } from '@app/features/assets';
import { usePhotoUri } from '@app/features/documents';
import useTheme from '@app/hooks/useTheme';
import { COLUMN, METRICS, OVER_PHOTO } from '@app/theme';

import type { SpotAnswer } from '../hooks/useReview';
import type { ScanPhoto } from '../types';

import PointingStage from './PointingStage';
import SpotResult from './SpotResult';

interface Props {
  field: PlateField;
  photos: ScanPhoto[];
  startOn: string;
  read: (documentId: string, box: PhotoBox) => Promise<SpotAnswer>;
  onTake: (reading: SpotAnswer['reading']) => void;
  onClose: () => void;
}

/** Covers the form, which keeps its values underneath. */
export default function PointAtPlate({
  field,
  photos,
  startOn,
  read,
  onTake,
  onClose,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [shownId, setShownId] = useState(startOn);
  const [size, setSize] = useState<Size>();
  const uri = usePhotoUri(shownId, 'display');
  const photo = photos.find(({ id }) => id === shownId)?.photo;
  // Only the latest tap's answer is shown.
  const spot = useMutation({
    mutationFn: (box: PhotoBox) => read(shownId, box),
    networkMode: 'always',
  });
  const title = `Point at the ${PLATE_LABELS[field].toLowerCase()}`;

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[
          styles.fill,
          {
            backgroundColor: colors.ground,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            aria-level={2}
            variant="section"
            style={styles.fill}
          >
            {title}
          </AppText>
          <ActionButton label="Close" onPress={onClose} />
        </View>
        {photos.length > 1 && (
          <SegmentedTabs
            label="Photos"
            options={photos.map(({ id }, at) => ({
              value: id,
              label: `Photo ${at + 1}`,
            }))}
            value={shownId}
            onChange={id => {
              spot.reset();
              setShownId(id);
            }}
            style={styles.tabs}
          />
        )}
        <View
          testID="plate-frame"
          style={styles.stage}
          onLayout={event => setSize(event.nativeEvent.layout)}
        >
          {photo && size && (
            <PointingStage
              key={shownId}
              uri={uri}
              photo={photo}
              size={size}
              marked={spot.data?.reading.box ?? spot.variables}
              onPoint={spot.mutate}
            />
          )}
        </View>
        <ScrollView style={styles.panel} contentContainerStyle={styles.result}>
          <SpotResult
            field={field}
            answer={spot.data}
            isReading={spot.isPending}
            error={spot.error?.message}
            onTake={onTake}
          />
        </ScrollView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: METRICS.margin,
    paddingRight: 8,
    paddingVertical: 4,
  },
  tabs: { marginBottom: 4 },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: OVER_PHOTO.ground },
  panel: { flexGrow: 0, maxHeight: '55%' },
  // Tall enough for most answers, so that the photo does not shift under the finger.
  result: {
    ...COLUMN,
    marginHorizontal: 'auto',
    minHeight: 232,
    justifyContent: 'center',
    gap: 6,
    padding: METRICS.margin,
  },
});
