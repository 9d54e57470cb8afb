// A `view` is `{ viewport, photoSize, transform }`: the photo, of `photoSize`, is centered in the
// viewport and then moved by `transform`, the shared value of `useZoomTransform`.
import { measureWindows } from '../framing';
import { clampOffset, fitSize } from '../geometry';

// Of the viewport's width; the rest shows the wall that the treatment covers.
const MAX_WINDOW_WIDTH_FRACTION = 0.6;
// A smaller gain is not worth cropping the photo.
const MIN_INITIAL_SCALE = 1.25;

/** Returns the size of the photo, and of the `content` that also holds `points` and `margin`. */
export function fitPhoto(photo, points, viewport, margin) {
  const [widthFactor, heightFactor] = [0, 1].map((axis) =>
    Math.max(1, ...points.map((point) => Math.abs(2 * point[axis] - 1)))
  );
  const { width, height } = fitSize(
    { width: photo.width * widthFactor, height: photo.height * heightFactor },
    { width: viewport.width - 2 * margin, height: viewport.height - 2 * margin }
  );
  return {
    photoSize: { width: width / widthFactor, height: height / heightFactor },
    content: { width: width + 2 * margin, height: height + 2 * margin }
  };
}

/**
 * Returns the transform that enlarges `windowCorners` for the first view. The photo's full
 * height stays visible, since the floor is edited too.
 */
export function frameWindows(windowCorners, { photoSize, content }, viewport) {
  const { centerX, width } = measureWindows(windowCorners);
  const widthScale = (MAX_WINDOW_WIDTH_FRACTION * viewport.width) / (width * photoSize.width);
  const largestScale = Math.min(widthScale, viewport.height / content.height);
  const scale = largestScale < MIN_INITIAL_SCALE ? 1 : largestScale;
  const offset = (0.5 - centerX) * photoSize.width * scale;
  return { scale, x: clampOffset(offset, content.width * scale, viewport.width), y: 0 };
}

export function getZoomedSize({ photoSize, transform }) {
  'worklet';
  const { scale } = transform.get();
  return { width: photoSize.width * scale, height: photoSize.height * scale };
}

export function convertToViewport([x, y], view) {
  'worklet';
  const offset = view.transform.get();
  const { width, height } = getZoomedSize(view);
  return [
    view.viewport.width / 2 + offset.x + (x - 0.5) * width,
    view.viewport.height / 2 + offset.y + (y - 0.5) * height
  ];
}

export function convertToPhoto([x, y], view) {
  'worklet';
  const [left, top] = convertToViewport([0, 0], view);
  const { width, height } = getZoomedSize(view);
  return [(x - left) / width, (y - top) / height];
}
