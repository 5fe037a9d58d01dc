import { type ReactElement, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  StyleSheet,
} from 'react-native';

import useTheme from '@app/hooks/useTheme';

const SWEEP_MS = 1100;

/** Moves up and down its parent, unless the user asked for less motion. */
export default function SweepLine({
  height,
}: {
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  const [place] = useState(() => new Animated.Value(0.5));
  useEffect(() => {
    const sweep = Animated.loop(
      Animated.sequence(
        [0.9, 0.1].map(toValue =>
          Animated.timing(place, {
            toValue,
            duration: SWEEP_MS,
            useNativeDriver: Platform.OS !== 'web',
          }),
        ),
      ),
      { resetBeforeIteration: false },
    );
    let isShown = true;
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
      if (isShown && !isReduced) sweep.start();
    });
    return () => {
      isShown = false;
      sweep.stop();
    };
  }, [place]);
  return (
    <Animated.View
      style={[
        styles.line,
        {
          backgroundColor: colors.accent,
          boxShadow: `0 0 14px 4px ${colors.accent}`,
          transform: [{ translateY: Animated.multiply(place, height) }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, left: 12, right: 12, height: 2 },
});
