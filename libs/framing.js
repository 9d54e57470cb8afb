// Positions are fractions of the photo's size. `windowCorners` is the field of a generation; a
// response that an earlier version cached lacks it.

const WHOLE_PHOTO = { centerX: 0.5, centerY: 0.5, width: 1 };
// Open drapery stacks on the wall beside the window.
const TREATMENT_WIDTH_RATIO = 1.6;
// Keeps the divider's handle on the picture, and some of both sides in view.
const DIVIDER_MARGIN = 0.15;

function clamp(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the center and the width of the box around all of `windowCorners`. */
export function measureWindows(windowCorners) {
  if (!windowCorners?.length) return WHOLE_PHOTO;
  const [[left, right], [top, bottom]] = [0, 1].map((axis) => {
    const coordinates = windowCorners.flat().map((point) => point[axis]);
    return [Math.min(...coordinates), Math.max(...coordinates)];
  });
  return { centerX: (left + right) / 2, centerY: (top + bottom) / 2, width: right - left };
}

function formatCropOffset(center, visibleFraction) {
  if (visibleFraction >= 1) return '50%';
  const offset = (center - visibleFraction / 2) / (1 - visibleFraction);
  return `${Math.round(100 * clamp(offset, 0, 1))}%`;
}

/** Returns the horizontal position that splits the main window in two. */
export function getDividerFraction(windowCorners) {
  const { centerX } = measureWindows(windowCorners?.slice(0, 1));
  return clamp(centerX, DIVIDER_MARGIN, 1 - DIVIDER_MARGIN);
}

/** Returns the `contentPosition` that centers the windows when `photo` is cropped to `aspectRatio`. */
export function getCropPosition(photo, windowCorners, aspectRatio) {
  const { centerX, centerY } = measureWindows(windowCorners);
  const widthFraction = aspectRatio / (photo.width / photo.height);
  return {
    left: formatCropOffset(centerX, widthFraction),
    top: formatCropOffset(centerY, 1 / widthFraction)
  };
}

/** Returns the narrowest aspect ratio, from `minAspectRatio` up, that still shows every treatment. */
export function getCropAspectRatio(photo, windowCorners, minAspectRatio) {
  const photoAspectRatio = photo.width / photo.height;
  const widthFraction = measureWindows(windowCorners).width * TREATMENT_WIDTH_RATIO;
  return clamp(widthFraction * photoAspectRatio, minAspectRatio, photoAspectRatio);
}
