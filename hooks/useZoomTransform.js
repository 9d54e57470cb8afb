import { useState } from 'react';
import { usePinchGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset } from '../libs/geometry';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;
const IDENTITY = { scale: 1, x: 0, y: 0 };

/**
 * The scale and offset of `content` centered in `viewport`, both `{ width, height }`, with the
 * pinch gesture and the worklets that change them. `zoomStyle` belongs on the content.
 */
export function useZoomTransform(content, viewport, initialTransform = IDENTITY) {
  const [isZoomed, setIsZoomed] = useState(initialTransform.scale > 1);
  const transform = useSharedValue(initialTransform);

  function constrain(scale, x, y) {
    'worklet';
    return {
      scale,
      x: clampOffset(x, content.width * scale, viewport.width),
      y: clampOffset(y, content.height * scale, viewport.height)
    };
  }

  /** Returns the transform with `scale` that keeps the viewport's point at (focalX, focalY) fixed. */
  function scaleAround(scale, focalX, focalY) {
    'worklet';
    const { x, y, scale: previousScale } = transform.get();
    const ratio = scale / previousScale;
    const centerX = focalX - viewport.width / 2;
    const centerY = focalY - viewport.height / 2;
    return constrain(scale, centerX + (x - centerX) * ratio, centerY + (y - centerY) * ratio);
  }

  function toggleZoomAt(focalX, focalY) {
    'worklet';
    const scale = transform.get().scale > 1 ? 1 : TOGGLED_SCALE;
    transform.set(withTiming(scaleAround(scale, focalX, focalY)));
    scheduleOnRN(setIsZoomed, scale > 1);
  }

  function moveBy(changeX, changeY) {
    'worklet';
    const { scale, x, y } = transform.get();
    transform.set(constrain(scale, x + changeX, y + changeY));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(scaleAround(scale, focalX, focalY));
    },
    onDeactivate: () => {
      scheduleOnRN(setIsZoomed, transform.get().scale > 1);
    }
  });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    transform,
    pinch,
    moveBy,
    toggleZoomAt,
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(viewport.width / 2, viewport.height / 2)
  };
}
