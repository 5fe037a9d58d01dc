import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PhotoBox, PlatePhoto } from '@home-equipment/data/readings';

import Icon from '@app/components/Icon';
import Touchable from '@app/components/Touchable';
import {
  boxBetween,
  moved,
  onStage,
  PlacedPhoto,
  type Placement,
  placeOnPlate,
  type Point,
  type Size,
} from '@app/features/assets';
import useTheme from '@app/hooks/useTheme';
import { type IconName, METRICS, OVER_PHOTO } from '@app/theme';

const ZOOM_STEP = 1.8;
/** A stroke thinner than this, in points, underlines a line rather than boxes it. */
const THINNEST_BOX = 10;
const MARK_MARGIN = 4;

interface Props {
  uri: string | null;
  photo: PlatePhoto;
  size: Size;
  /** What was pointed at last. */
  marked?: PhotoBox;
  onPoint: (box: PhotoBox) => void;
}

/** The photo with the lines that were read outlined: the small print's would hide it. One finger taps or draws a box; two move and zoom it, as do the buttons. */
export default function PointingStage({
  uri,
  photo,
  size,
  marked,
  onPoint,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { turn } = photo;
  const [chosen, setChosen] = useState<Placement>();
  const [drawn, setDrawn] = useState<PhotoBox>();
  const [isMoving, setMoving] = useState(false);
  const anchor = useRef<Point>({ x: 0, y: 0 });
  const start = placeOnPlate(photo, size);
  const at = chosen ?? start;
  const middle = { x: size.width / 2, y: size.height / 2 };

  function move(scale: number, from: Point, to: Point): void {
    anchor.current = to;
    setChosen(before => moved(before ?? start, size, { scale, from, to }));
  }

  function pointBetween(a: Point, b: Point): void {
    const isBox =
      Math.min(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) >= THINNEST_BOX;
    const centre = { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
    onPoint(
      isBox ? boxBetween(a, b, at, turn) : boxBetween(centre, centre, at, turn),
    );
  }

  const gestures = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onStart(({ focalX: x, focalY: y }) => {
        anchor.current = { x, y };
      })
      .onChange(({ scaleChange, focalX: x, focalY: y, numberOfPointers }) => {
        // As one finger lifts, the focus jumps to the other.
        if (numberOfPointers === 2) move(scaleChange, anchor.current, { x, y });
      }),
    Gesture.Pan()
      .withTestId('plate-drag')
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        anchor.current = { x, y };
      })
      .onUpdate(({ x, y }) => {
        if (isMoving) move(1, anchor.current, { x, y });
        else setDrawn(boxBetween(anchor.current, { x, y }, at, turn));
      })
      .onEnd(({ x, y }, isComplete) => {
        setDrawn(undefined);
        if (isComplete && !isMoving) pointBetween(anchor.current, { x, y });
      }),
    Gesture.Tap()
      .withTestId('plate-tap')
      .runOnJS(true)
      .maxDuration(2000)
      .onEnd(({ x, y }, isComplete) => {
        if (isComplete) pointBetween({ x, y }, { x, y });
      }),
  );

  const tool = (
    label: string,
    icon: IconName,
    onPress: () => void,
    isOn?: boolean,
  ): ReactElement => (
    <Touchable
      aria-label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.tool, isOn && { backgroundColor: colors.solid }]}
    >
      <Icon name={icon} size={24} color={colors.onSolid} />
    </Touchable>
  );
  const mark = drawn ?? marked;
  const markAt = mark && onStage(mark, at, turn);

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          testID="plate-stage"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <View aria-hidden style={styles.drawing}>
            {!!uri && <PlacedPhoto uri={uri} at={at} turn={turn} />}
            {photo.lines
              .filter(line => line.text)
              .map(({ box, text }, i) => (
                <View
                  key={i}
                  testID={`plate-line-${text}`}
                  style={[styles.line, onStage(box, at, turn)]}
                />
              ))}
            {markAt && (
              <View
                style={[
                  styles.mark,
                  {
                    left: markAt.left - MARK_MARGIN,
                    top: markAt.top - MARK_MARGIN,
                    width: markAt.width + 2 * MARK_MARGIN,
                    height: markAt.height + 2 * MARK_MARGIN,
                  },
                ]}
              />
            )}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.tools}>
        {tool(
          'Drag moves the photo',
          'hand-back-right-outline',
          () => setMoving(!isMoving),
          isMoving,
        )}
        {tool('Zoom out', 'magnify-minus-outline', () =>
          move(1 / ZOOM_STEP, middle, middle),
        )}
        {tool('Zoom in', 'magnify-plus-outline', () =>
          move(ZOOM_STEP, middle, middle),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: 3,
    borderColor: OVER_PHOTO.outline,
  },
  mark: {
    position: 'absolute',
    borderWidth: 3,
    borderRadius: 6,
    borderColor: OVER_PHOTO.mark,
    boxShadow: `0 0 0 1px ${OVER_PHOTO.ground}`,
  },
  tools: {
    position: 'absolute',
    right: METRICS.gap,
    bottom: METRICS.gap,
    flexDirection: 'row',
    gap: 8,
  },
  tool: {
    alignItems: 'center',
    borderRadius: METRICS.target / 2,
    backgroundColor: OVER_PHOTO.control,
  },
});
