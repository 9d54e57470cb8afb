import { convertWidth, formatWidthValue, parseWidth, widthSchema } from '../../libs/editor/width';

test.each([
  ['48', 48],
  ['  48 ', 48],
  ['48.', 48],
  ['４８', 48],
  ['47.5', 47.5],
  ['47,5', 47.5],
  ['47 1/2', 47.5],
  ['47-1/2', 47.5],
  ['47\u00a01 / 2', 47.5],
  ['47½', 47.5],
  ['47 ½', 47.5],
  ['47¹⁄₂', 47.5],
  ['35 13/16', 35.8125]
])('%j is %d of the selected unit', (text, value) => {
  expect(parseWidth(text, 'in')).toEqual({ value, unit: 'in' });
});

test.each([
  ['48"', 48],
  ['48”', 48],
  ['48″', 48],
  ['48’’', 48],
  ['48in', 48],
  ['47 1/2 Inches', 47.5],
  ['47½ in.', 47.5],
  ['4 ft', 48],
  ['4.5 feet', 54],
  ['4’6', 54],
  ['4\'-6 1/2"', 54.5],
  ['4 ft 6 in', 54]
])('%j is %d inches although centimeters are selected', (text, value) => {
  expect(parseWidth(text, 'cm')).toEqual({ value, unit: 'in' });
});

test.each([
  ['120,5 cm', 120.5],
  ['120.5CM', 120.5],
  ['120 centimetres', 120],
  ['1,15 m', 115],
  ['1,205 m', 120.5],
  ['1205mm', 120.5],
  ['1,205 mm', 120.5]
])('%j is %d centimeters although inches are selected', (text, value) => {
  expect(parseWidth(text, 'in')).toEqual({ value, unit: 'cm' });
});

test.each(['wide', 'cm', '-48', '4 8', '48 x 60', '471/2', '47 1/0', '1.2.3', '1e2', '4 ft 6 cm'])(
  '%j is not a width',
  (text) => {
    expect(parseWidth(text, 'in')).toBeNull();
  }
);

test.each([
  [47.5, 'in'],
  [35.8125, 'in'],
  [48, 'in'],
  [120.5, 'cm']
])('the text shown for %d %s parses to the same width', (value, unit) => {
  expect(parseWidth(formatWidthValue({ value, unit }), unit)).toEqual({ value, unit });
});

test('a width converts to the other unit', () => {
  expect(convertWidth({ value: 48, unit: 'in' })).toEqual({ value: 121.9, unit: 'cm' });
  expect(convertWidth({ value: 120.5, unit: 'cm' })).toEqual({ value: 47.5, unit: 'in' });
});

test('an empty field clears the width', () => {
  expect(widthSchema.parse({ text: ' ', unit: 'in' })).toEqual({ width: null });
});

test.each([
  ['1.2', 'cm', 'editor.width.outOfRange.cm'],
  ['1200', 'in', 'editor.width.outOfRange.in'],
  ['wide', 'in', 'editor.width.invalid']
])('the form refuses %j in %s', (text, unit, message) => {
  expect(widthSchema.safeParse({ text, unit }).error.issues).toMatchObject([{ message }]);
});
