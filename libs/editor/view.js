// A `view` is `{ viewport, photoSize, transform }`: the photo, of `photoSize`, is centered in the
// viewport and then moved by `transform`, the shared value of `useZoomTransform`.
import { fitSize } from '../geometry';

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
