// `edits` is the API's `SceneEdits`, with a list in both `windows` and `strokes`.
import { getCenter, isValidOutline, limitPoint } from './shapes';
import { MAX_STROKE_COUNT, MAX_STROKE_POINT_COUNT, MAX_WINDOW_COUNT } from '../../constants/editor';

const NEW_WINDOW_HALF_WIDTH = 0.13;
const NEW_WINDOW_HALF_HEIGHT = 0.2;
const NEW_WINDOW_CENTERS = [0.42, 0.6].flatMap((y) =>
  [0.5, 0.18, 0.82, 0.34, 0.66].map((x) => [x, y])
);

function createWindow(corners) {
  return { corners: corners.map(limitPoint), isEnabled: true, width: null };
}

function createRectangle(left, top, right, bottom) {
  return createWindow([
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom]
  ]);
}

/** An outline that reaches far outside the photo can be invalid once its corners are in range. */
function convertDetectedWindow({ corners }) {
  const window = createWindow(corners);
  if (isValidOutline(window.corners)) return window;
  const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
  return createRectangle(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
}

/** Adds a window where it is farthest from the others. */
export function addWindow(edits) {
  const centers = edits.windows.map(({ corners }) => getCenter(corners));
  const clearances = NEW_WINDOW_CENTERS.map(([x, y]) =>
    Math.min(...centers.map(([otherX, otherY]) => Math.hypot(x - otherX, (y - otherY) / 10)))
  );
  const [x, y] = NEW_WINDOW_CENTERS[clearances.indexOf(Math.max(...clearances))];
  const window = createRectangle(
    x - NEW_WINDOW_HALF_WIDTH,
    y - NEW_WINDOW_HALF_HEIGHT,
    x + NEW_WINDOW_HALF_WIDTH,
    y + NEW_WINDOW_HALF_HEIGHT
  );
  return { ...edits, windows: [...edits.windows, window] };
}

/** Returns the edits that repeat the detection, with a window to drag if none was detected. */
export function createDetectedEdits(project) {
  const windows = project.detectedWindows
    .map(convertDetectedWindow)
    .filter(({ corners }) => isValidOutline(corners))
    .slice(0, MAX_WINDOW_COUNT);
  const edits = { windows, floorPoint: null, strokes: [] };
  return windows.length > 0 ? edits : addWindow(edits);
}

export function createSavedEdits(project) {
  const { windows, floorPoint, strokes } = project.edits;
  return {
    windows: windows ?? createDetectedEdits(project).windows,
    floorPoint,
    strokes: strokes ?? []
  };
}

/** The floor line belongs to the wall of this window. */
export function findMainWindow({ windows }) {
  return windows.find((window) => window.isEnabled);
}

function replaceWindows(edits, windows) {
  const isSameWall = findMainWindow({ windows })?.corners === findMainWindow(edits)?.corners;
  return { ...edits, windows, floorPoint: isSameWall ? edits.floorPoint : null };
}

export function changeWindow(edits, windowIndex, changes) {
  const windows = edits.windows.map((window, index) =>
    index === windowIndex ? { ...window, ...changes } : window
  );
  return { ...edits, windows };
}

export function toggleWindow(edits, windowIndex) {
  const isEnabled = !edits.windows[windowIndex].isEnabled;
  return replaceWindows(edits, changeWindow(edits, windowIndex, { isEnabled }).windows);
}

export function removeWindow(edits, windowIndex) {
  return replaceWindows(
    edits,
    edits.windows.filter((_, index) => index !== windowIndex)
  );
}

/** Returns null if `stroke` would exceed the API's limits. */
export function addStroke(edits, stroke) {
  const strokes = [...edits.strokes, stroke];
  const pointCount = strokes.reduce((sum, { points }) => sum + points.length, 0);
  const isWithinLimits = strokes.length <= MAX_STROKE_COUNT && pointCount <= MAX_STROKE_POINT_COUNT;
  return isWithinLimits ? { ...edits, strokes } : null;
}
