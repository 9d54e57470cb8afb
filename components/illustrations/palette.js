import tinycolor from 'tinycolor2';

export const ROOM_COLORS = {
  wall: '#EFE8DE',
  floor: '#CDB08C',
  floorLine: '#BD9E78',
  trim: '#FFFFFF',
  trimLine: '#D6CDC0',
  sky: '#CFE3EE',
  foliage: '#B3CDB0',
  foliageDark: '#8FB08E',
  shadow: 'rgba(38, 33, 29, 0.12)'
};

/** Each finish from its highlight to its shadow. */
export const METAL_TONES = {
  black: { light: '#77736F', base: '#33312F', shade: '#151413' },
  brass: { light: '#F6E2A6', base: '#C79C45', shade: '#8A6623' },
  nickel: { light: '#FAFAFA', base: '#B4B7B9', shade: '#777B7E' },
  wood: { light: '#C4946A', base: '#96633B', shade: '#663F22' }
};

const MIN_LIGHTNESS = 0.36;
const MAX_LIGHTNESS = 0.8;

/** Returns tones of `hex` whose folds stay visible for white and black fabrics too. */
export function getClothTones(hex) {
  const { h, s, l } = tinycolor(hex).toHsl();
  const base = tinycolor({ h, s, l: Math.min(MAX_LIGHTNESS, Math.max(MIN_LIGHTNESS, l)) });
  const mixWith = (color, percentage) => tinycolor.mix(base, color, percentage).toHexString();

  return {
    light: mixWith('white', 24),
    base: base.toHexString(),
    shade: mixWith('black', 22),
    deep: mixWith('black', 42)
  };
}
