/** Returns the largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content, bounds) {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Limits the offset of centered content of `length` so that it leaves no gap in its viewport. */
export function clampOffset(offset, length, viewportLength) {
  'worklet';
  const limit = Math.max(0, (length - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

export function splitIntoRows(items, columnCount) {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );
}
