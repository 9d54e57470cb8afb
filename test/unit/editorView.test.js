import { fitPhoto, frameWindows } from '../../libs/editor/view';

const PHOTO = { width: 800, height: 600 };
const VIEWPORT = { width: 400, height: 600 };

function frameSpan(...xValues) {
  const points = xValues.map((x) => [x, 0.5]);
  return frameWindows(
    points.length > 0 ? [points] : [],
    fitPhoto(PHOTO, points, VIEWPORT, 0),
    VIEWPORT
  );
}

test("a small window is centered, and enlarged until the photo fills the viewport's height", () => {
  expect(frameSpan(0.55, 0.7)).toEqual({ scale: 2, x: -100, y: 0 });
});

test.each([
  ['a wide window', [0.1, 0.9]],
  ['no window', []]
])('a photo with %s opens whole', (_, xValues) => {
  expect(frameSpan(...xValues).scale).toBe(1);
});
