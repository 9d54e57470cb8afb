import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PaneLabel } from './PaneLabel';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { Icon } from '../Icon';
import { Picture } from '../Picture';

const ACCESSIBILITY_STEPS = { increment: 0.25, decrement: -0.25 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));
// A vertical drag scrolls the screen instead.
const HORIZONTAL_ACTIVATION_RANGE = [-spacing.xs, spacing.xs];

/** Shows `left` and `right`, each `{ image, label }`, on the two sides of a draggable divider. */
export function SwipeComparison({ left, right, size, initialFraction, onError }) {
  const { t } = useTranslation();
  const { width } = size;
  const fraction = useSharedValue(initialFraction);
  const [restingFraction, setRestingFraction] = useState(initialFraction);

  const pan = usePanGesture({
    activeOffsetX: HORIZONTAL_ACTIVATION_RANGE,
    onUpdate: (event) => {
      fraction.set(clamp(event.x / width, 0, 1));
    },
    onDeactivate: () => {
      scheduleOnRN(setRestingFraction, fraction.get());
    }
  });
  const clipStyle = useAnimatedStyle(() => ({ width: fraction.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * width }]
  }));

  function moveDivider({ nativeEvent: { actionName } }) {
    const nextFraction = clamp(restingFraction + ACCESSIBILITY_STEPS[actionName], 0, 1);
    fraction.set(nextFraction);
    setRestingFraction(nextFraction);
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('result.compare', { left: left.label, right: right.label })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(restingFraction * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveDivider}
        style={[styles.comparison, size]}
      >
        <Picture image={right.image} style={size} onError={onError} />
        <PaneLabel label={right.label} side="right" />
        <Animated.View style={[styles.clip, clipStyle]}>
          <View style={size}>
            <Picture image={left.image} style={size} onError={onError} />
            <PaneLabel label={left.label} />
          </View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.handle}>
            <Icon name="code" size={sizes.iconSmall} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  comparison: { overflow: 'hidden' },
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -sizes.border,
    width: sizes.selectionBorder,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.floating
  }
});
