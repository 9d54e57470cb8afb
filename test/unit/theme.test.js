import tinycolor from 'tinycolor2';

import { colors } from '../../constants/theme';

test.each([
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surfaceMuted'],
  ['primary', 'surface'],
  ['primaryDark', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['danger', 'dangerTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint']
])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
  expect(tinycolor.readability(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
});
