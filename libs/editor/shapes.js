// Points are [x, y] as fractions of the photo's width and height. A worklet captures other
// functions where it is defined, so each function comes after those that it calls.
import { MAX_COORDINATE, MIN_COORDINATE, MIN_CORNER_AREA } from '../../constants/editor';

const COORDINATE_PRECISION = 10_000;

/** Returns `point` rounded, and within the range that the API accepts. */
export function limitPoint(point) {
  'worklet';
  return point.map((value) => {
    const rounded = Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
    return Math.min(MAX_COORDINATE, Math.max(MIN_COORDINATE, rounded));
  });
}

export function translatePoint([x, y], [offsetX, offsetY]) {
  'worklet';
  return limitPoint([x + offsetX, y + offsetY]);
}

/** Positive if the path through the three points turns clockwise on the screen. */
function measureTurn([x0, y0], [x1, y1], [x2, y2]) {
  'worklet';
  return (x1 - x0) * (y2 - y1) - (y1 - y0) * (x2 - x1);
}

/** Whether `corners` outline an upright, convex window that is not too small. */
export function isValidOutline(corners) {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return (
    topLeft[0] < topRight[0] &&
    bottomLeft[0] < bottomRight[0] &&
    topLeft[1] < bottomLeft[1] &&
    topRight[1] < bottomRight[1] &&
    corners.every(
      (corner, index) =>
        measureTurn(corner, corners[(index + 1) % 4], corners[(index + 2) % 4]) >= MIN_CORNER_AREA
    )
  );
}

export function containsPoint(corners, point) {
  'worklet';
  return corners.every((corner, index) => measureTurn(corner, corners[(index + 1) % 4], point) > 0);
}

export function getCenter(points) {
  'worklet';
  return [0, 1].map((axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length);
}

/** Moves the corner at `cornerIndex`, or all if it is null. Returns null for an invalid result. */
export function moveCorners(corners, cornerIndex, offset) {
  'worklet';
  const movedCorners = corners.map((corner, index) =>
    cornerIndex === null || index === cornerIndex ? translatePoint(corner, offset) : corner
  );
  return isValidOutline(movedCorners) ? movedCorners : null;
}

/** Returns the y at `x` of the line through `point` and the homogeneous point `target`. */
function findLineY([pointX, pointY], [targetX, targetY, weight], x) {
  'worklet';
  return pointY + ((x - pointX) * (targetY - pointY * weight)) / (targetX - pointX * weight);
}

/** Returns the point at `x` of the server's `floorLine`, moved to `floorPoint` if there is one. */
export function findFloorPoint(floorLine, floorPoint, x) {
  'worklet';
  return [x, findLineY(floorPoint ?? floorLine.start, floorLine.vanishingPoint, x)];
}

/** Returns the middle of the part of that line that lies between the photo's sides. */
export function findFloorCenter(floorLine, floorPoint) {
  'worklet';
  const x = (Math.max(0, floorLine.start[0]) + Math.min(1, floorLine.end[0])) / 2;
  return findFloorPoint(floorLine, floorPoint, x);
}

/** Returns the nearest point to [x, y] within the span of `floorLine` and below `corners`. */
export function limitFloorPoint([x, y], floorLine, corners) {
  'worklet';
  const limitedX = Math.min(floorLine.end[0], Math.max(floorLine.start[0], x));
  const sillY = findLineY(corners[3], [...corners[2], 1], limitedX);
  return limitPoint([limitedX, Math.max(y, sillY)]);
}

/** Returns SVG path data. A single point becomes a dot under round line caps. */
export function formatPath(points) {
  'worklet';
  const pairs = points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return `M${pairs[0]}L${pairs.length > 1 ? pairs.slice(1).join('L') : `${pairs[0]}h0.01`}`;
}
