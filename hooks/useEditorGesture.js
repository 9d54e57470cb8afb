import { useEffect, useState } from 'react';
import { usePanGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { beginDrag, updateDrag, VIEW_DRAG } from '../libs/editor/drag';
import { convertToPhoto, getZoomedSize } from '../libs/editor/view';

/**
 * One finger drags one of `targets` (see libs/editor/drag.js); two fingers zoom and move the photo.
 * `drag` is a shared value with the drag in progress, or null. `onRelease` gets the finished drag.
 */
export function useEditorGesture({ view, zoom, targets, onRelease }) {
  const { moveBy, pinch } = zoom;
  const drag = useSharedValue(null);
  const [releaseCount, setReleaseCount] = useState(0);

  function releaseDrag(finishedDrag) {
    onRelease(finishedDrag);
    setReleaseCount((count) => count + 1);
  }

  // A released drag stays visible until its result is rendered, or the shape would flicker.
  useEffect(() => {
    if (drag.get()?.isReleased) drag.set(null);
  }, [drag, releaseCount]);

  function locateTouch({ x, y }) {
    'worklet';
    const { width, height } = view.viewport;
    return convertToPhoto([clamp(x, 0, width), clamp(y, 0, height)], view);
  }

  // A tap never activates the gesture, so a drag lasts from `onBegin` to `onFinalize`.
  const pan = usePanGesture({
    testID: 'editor-drag',
    minDistance: 1,
    averageTouches: true,
    onBegin: (event) => {
      const isMultiTouch = event.numberOfPointers > 1;
      drag.set(
        isMultiTouch ? VIEW_DRAG : beginDrag(locateTouch(event), targets, getZoomedSize(view))
      );
    },
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) drag.set(VIEW_DRAG);
    },
    onUpdate: (event) => {
      const current = drag.get();
      if (!current || current.kind === 'view') moveBy(event.changeX, event.changeY);
      else drag.set(updateDrag(current, locateTouch(event), targets, getZoomedSize(view)));
    },
    onDeactivate: ({ canceled }) => {
      if (canceled) drag.set(null);
    },
    onFinalize: () => {
      const current = drag.get();
      if (!current || current.kind === 'view') {
        drag.set(null);
      } else if (!current.isReleased) {
        drag.set({ ...current, isReleased: true });
        scheduleOnRN(releaseDrag, current);
      }
    }
  });

  return { drag, gesture: useSimultaneousGestures(pinch, pan) };
}
