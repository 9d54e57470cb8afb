import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated';

import { colors, radii, sizes } from '../constants/theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

/** A pulsing placeholder; one line of text unless `style` sizes it. */
export function Skeleton({ style }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated skips the animation when the system asks for reduced motion.
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.skeleton, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  skeleton: {
    minHeight: sizes.iconSmall,
    borderRadius: radii.small,
    backgroundColor: colors.border
  }
});
