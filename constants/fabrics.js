export const OPACITIES = ['sheer', 'filtering', 'blackout'];

/** Each color family with the color that represents it in the filter. */
export const COLOR_FAMILY_SAMPLES = {
  white: '#F7F4EE',
  beige: '#D9C8A9',
  gray: '#9A9A98',
  black: '#2A2A2C',
  brown: '#7A5539',
  red: '#A33A35',
  pink: '#DBA5A3',
  orange: '#CE7A45',
  yellow: '#DBB24F',
  green: '#6C8763',
  blue: '#3F6489',
  purple: '#7A5C85'
};
