import { getCropAspectRatio, getCropPosition, getDividerFraction } from '../../libs/framing';

const PHOTO = { width: 800, height: 400 };

function createWindow(left, right, top = 0.2, bottom = 0.6) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom]
  ];
}

test.each([
  ['the middle of the main window', [createWindow(0.6, 0.8), createWindow(0.1, 0.2)], 0.7],
  ['its margin for a window at the edge', [createWindow(-0.2, 0.2)], 0.15],
  ['the middle without a window', [], 0.5],
  ['the middle for a response that an earlier version cached', undefined, 0.5]
])('the divider starts at %s', (_, windowCorners, expected) => {
  expect(getDividerFraction(windowCorners)).toBeCloseTo(expected);
});

test.each([
  ['a narrow crop centers the window', createWindow(0.5, 0.7), 1, { left: '70%', top: '50%' }],
  ["a crop ends at the photo's edge", createWindow(0.8, 1), 1, { left: '100%', top: '50%' }],
  ['a wide crop moves vertically', createWindow(0.5, 0.7), 4, { left: '50%', top: '30%' }]
])('%s', (_, corners, aspectRatio, expected) => {
  expect(getCropPosition(PHOTO, [corners], aspectRatio)).toEqual(expected);
});

test.each([
  ['is no narrower than its minimum', [createWindow(0.5, 0.6)], 0.75],
  ['leaves room beside the window', [createWindow(0.25, 0.75)], 1.6],
  ['is the whole photo for windows far apart', [createWindow(0, 0.2), createWindow(0.8, 1)], 2]
])('a crop %s', (_, windowCorners, expected) => {
  expect(getCropAspectRatio(PHOTO, windowCorners, 0.75)).toBeCloseTo(expected);
});
