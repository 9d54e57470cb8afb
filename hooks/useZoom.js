import {
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture
} from 'react-native-gesture-handler';

import { useZoomTransform } from './useZoomTransform';

/**
 * Pinch, drag and double-tap zoom for `content` centered in `viewport`, both `{ width, height }`.
 * Attach `gesture` to the viewport and `zoomStyle` to the content.
 */
export function useZoom(content, viewport) {
  const { pinch, moveBy, toggleZoomAt, ...zoom } = useZoomTransform(content, viewport);

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      moveBy(changeX, changeY);
    }
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      toggleZoomAt(x, y);
    }
  });

  return { ...zoom, gesture: useSimultaneousGestures(pinch, pan, doubleTap) };
}
