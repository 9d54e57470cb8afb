import { MAX_STROKE_COUNT, MAX_STROKE_POINT_COUNT } from '../../constants/editor';
import { beginDrag, updateDrag } from '../../libs/editor/drag';
import {
  addStroke,
  addWindow,
  createDetectedEdits,
  removeWindow,
  toggleWindow
} from '../../libs/editor/edits';
import { findFloorPoint, isValidOutline } from '../../libs/editor/shapes';
import { convertToPhoto, convertToViewport, fitPhoto } from '../../libs/editor/view';

function createCorners(left, top, right, bottom) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom]
  ];
}

function createEdits(...outlines) {
  return createDetectedEdits({ detectedWindows: outlines.map((corners) => ({ corners })) });
}

const LEFT = createCorners(0.1, 0.2, 0.4, 0.6);
const RIGHT = createCorners(0.6, 0.2, 0.9, 0.6);
const SIZE = { width: 400, height: 300 };
const FLOOR_LINE = { start: [0, 0.9], end: [0.5, 0.8], vanishingPoint: [2, 0.5, 1] };
const TARGETS = {
  windows: createEdits(LEFT, RIGHT).windows,
  selectedIndex: 0,
  floorLine: FLOOR_LINE,
  floorPoint: null,
  mainCorners: LEFT,
  brushRadius: 10
};

function dragThrough(tool, [origin, ...points], size = SIZE) {
  const targets = { ...TARGETS, tool };
  return points.reduce(
    (drag, point) => updateDrag(drag, point, targets, size),
    beginDrag(origin, targets, size)
  );
}

// prettier-ignore
describe('dragging', () => {
  test('a corner moves by as much as the finger, without jumping under it', () => {
    const { corners } = dragThrough('windows', [[0.12, 0.22], [0.17, 0.12]]);

    expect(corners).toEqual([[0.15, 0.1], ...LEFT.slice(1)]);
  });

  test('a corner stops before the outline would cross itself', () => {
    const { corners } = dragThrough('windows', [[0.1, 0.2], [0.2, 0.2], [0.8, 0.9]]);

    expect(corners[0]).toEqual([0.2, 0.2]);
  });

  test('a drag inside a window moves all of it', () => {
    const { corners } = dragThrough('windows', [[0.25, 0.4], [0.3, 0.5]]);

    expect(corners).toEqual(createCorners(0.15, 0.3, 0.45, 0.7));
  });

  test('an unsteady tap selects another window without moving it', () => {
    const drag = dragThrough('windows', [[0.75, 0.4], [0.755, 0.4]]);

    expect(drag).toMatchObject({ windowIndex: 1, corners: RIGHT });
  });

  test('a drag outside the windows moves the photo', () => {
    expect(dragThrough('windows', [[0.5, 0.9]]).kind).toBe('view');
  });

  test('a tap puts the floor line under the finger', () => {
    expect(dragThrough('floor', [[0.3, 0.7]]).focus).toEqual([0.3, 0.7]);
  });

  test('the floor line stops at the bottom of the window', () => {
    expect(dragThrough('floor', [[0.3, 0.7], [0.3, 0.1]]).focus).toEqual([0.3, 0.6]);
  });

  test('a moved floor line keeps the perspective of the wall', () => {
    expect(findFloorPoint(FLOOR_LINE, [0, 0.7], 1)[1]).toBeCloseTo(0.6);
  });

  test('the brush is finer on a zoomed photo', () => {
    const zoomedSize = { width: 2 * SIZE.width, height: 2 * SIZE.height };

    expect(dragThrough('furniture', [[0.5, 0.5]]).radius).toBe(0.025);
    expect(dragThrough('furniture', [[0.5, 0.5]], zoomedSize).radius).toBe(0.0125);
  });
});

describe('edits', () => {
  test('a photo without a detected window starts with one to drag', () => {
    expect(createEdits().windows.map(({ corners }) => isValidOutline(corners))).toEqual([true]);
  });

  test('a detected window that reaches far outside the photo is brought into range', () => {
    const [{ corners }] = createEdits(createCorners(0.5, -2, 3, 0.8)).windows;

    expect(corners).toEqual(createCorners(0.5, -0.5, 1.5, 0.8));
  });

  test('an added window lies beside the existing one', () => {
    const [, { corners }] = addWindow(createEdits(LEFT)).windows;

    expect(corners[0][0]).toBeGreaterThan(LEFT[1][0]);
  });

  test.each([removeWindow, toggleWindow])(
    '%p keeps the floor line only while the main window stays',
    (changeWindow) => {
      const edits = { ...createEdits(LEFT, RIGHT), floorPoint: [0.2, 0.8] };

      expect(changeWindow(edits, 1).floorPoint).toEqual([0.2, 0.8]);
      expect(changeWindow(edits, 0).floorPoint).toBeNull();
    }
  );

  test.each([
    ['strokes', MAX_STROKE_COUNT, 1],
    ['points', 1, MAX_STROKE_POINT_COUNT]
  ])('a stroke past the limit of %s is refused', (_, strokeCount, pointCount) => {
    const stroke = { points: Array(pointCount).fill([0.5, 0.5]) };
    const fullEdits = addStroke({ strokes: Array(strokeCount - 1).fill(stroke) }, stroke);

    expect(fullEdits.strokes).toHaveLength(strokeCount);
    expect(addStroke(fullEdits, { points: [[0, 0]] })).toBeNull();
  });
});

describe('the view', () => {
  const viewport = { width: 420, height: 620 };

  test('a corner outside the photo starts within the viewport', () => {
    const { photoSize } = fitPhoto(SIZE, [[1.5, 0.5]], viewport, 10);
    const transform = { get: () => ({ scale: 1, x: 0, y: 0 }) };

    expect(convertToViewport([1.5, 0.5], { viewport, photoSize, transform })).toEqual([410, 310]);
  });

  test('a touch on a zoomed and moved photo maps to the point under it', () => {
    const transform = { get: () => ({ scale: 2, x: 200, y: -150 }) };

    expect(convertToPhoto([210, 310], { viewport, photoSize: SIZE, transform })).toEqual([
      0.25, 0.75
    ]);
  });
});
