// What one finger does on the photo. `size` is the photo's zoomed size in points, and `targets` is
// `{ tool, windows, selectedIndex, floorLine, floorPoint, mainCorners, brushRadius }`.
// A drag has a `kind`, and a `focus` if the magnifier should follow it.
import {
  containsPoint,
  findFloorPoint,
  limitFloorPoint,
  limitPoint,
  moveCorners,
  translatePoint
} from './shapes';
import { MAX_STROKE_RADIUS, MIN_STROKE_RADIUS } from '../../constants/editor';

const GRAB_DISTANCE = 32;
const TAP_SLOP = 6;
const STROKE_POINT_SPACING = 3;

export const VIEW_DRAG = { kind: 'view' };

function measureDistance([x0, y0], [x1, y1], size) {
  'worklet';
  return Math.hypot((x1 - x0) * size.width, (y1 - y0) * size.height);
}

function beginOutlineDrag(origin, { windows, selectedIndex }, size) {
  'worklet';
  const selectedCorners = windows[selectedIndex]?.corners ?? [];
  const distances = selectedCorners.map((corner) => measureDistance(corner, origin, size));
  const nearestDistance = Math.min(...distances);
  const cornerIndex = nearestDistance <= GRAB_DISTANCE ? distances.indexOf(nearestDistance) : null;
  const isOnSelected =
    cornerIndex !== null || (selectedCorners.length > 0 && containsPoint(selectedCorners, origin));
  const windowIndex = isOnSelected
    ? selectedIndex
    : windows.findIndex(({ corners }) => containsPoint(corners, origin));
  if (windowIndex < 0) return VIEW_DRAG;

  const { corners } = windows[windowIndex];
  const focus = cornerIndex === null ? null : corners[cornerIndex];
  return { kind: 'outline', origin, windowIndex, cornerIndex, start: corners, corners, focus };
}

function beginFloorDrag(origin, { floorLine, floorPoint, mainCorners }, size) {
  'worklet';
  if (!floorLine || !mainCorners) return VIEW_DRAG;
  const touchedPoint = limitFloorPoint(origin, floorLine, mainCorners);
  const linePoint = findFloorPoint(floorLine, floorPoint, touchedPoint[0]);
  const isOnLine = measureDistance(linePoint, touchedPoint, size) <= TAP_SLOP * 2;
  const focus = isOnLine ? limitPoint(linePoint) : touchedPoint;
  return { kind: 'floor', origin, start: focus, focus };
}

export function createStroke(origin, brushRadius, size) {
  'worklet';
  const fraction = Number((brushRadius / Math.max(size.width, size.height)).toFixed(4));
  const radius = Math.min(MAX_STROKE_RADIUS, Math.max(MIN_STROKE_RADIUS, fraction));
  return { kind: 'stroke', radius, points: [limitPoint(origin)] };
}

export function beginDrag(point, targets, size) {
  'worklet';
  if (targets.tool === 'windows') return beginOutlineDrag(point, targets, size);
  if (targets.tool === 'floor') return beginFloorDrag(point, targets, size);
  return targets.tool ? createStroke(point, targets.brushRadius, size) : VIEW_DRAG;
}

function updateOutlineDrag(drag, point, offset, size) {
  'worklet';
  const { cornerIndex, origin, start } = drag;
  const isTap = !drag.hasMoved && measureDistance(origin, point, size) < TAP_SLOP;
  if (cornerIndex === null && isTap) return drag;
  const corners = moveCorners(start, cornerIndex, offset) ?? drag.corners;
  const focus = cornerIndex === null ? null : corners[cornerIndex];
  return { ...drag, corners, focus, hasMoved: true };
}

function extendStroke(drag, point, size) {
  'worklet';
  const lastPoint = drag.points[drag.points.length - 1];
  if (measureDistance(lastPoint, point, size) < STROKE_POINT_SPACING) return drag;
  return { ...drag, points: [...drag.points, limitPoint(point)] };
}

/** Returns `drag` with the finger at `point`. An outline keeps its last valid shape. */
export function updateDrag(drag, point, targets, size) {
  'worklet';
  if (drag.kind === 'stroke') return extendStroke(drag, point, size);
  const offset = [point[0] - drag.origin[0], point[1] - drag.origin[1]];
  if (drag.kind === 'outline') return updateOutlineDrag(drag, point, offset, size);
  const movedPoint = translatePoint(drag.start, offset);
  return { ...drag, focus: limitFloorPoint(movedPoint, targets.floorLine, targets.mainCorners) };
}
