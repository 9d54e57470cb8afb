import { DEFAULT_STYLE_BY_TREATMENT } from '../../constants/treatments';
import { describeDifference } from '../../libs/variants';

const { drapery, roman } = DEFAULT_STYLE_BY_TREATMENT;
const VARIANT = { ...drapery, hardwareFinish: 'black', fabric: { name: 'Oat Linen' } };

test.each([
  ['fabric', { fabric: { name: 'Harbor Velvet' } }, 'Oat Linen'],
  ['treatment', roman, 'Oat Linen · Pinch pleat'],
  ['opening state', { openingState: 'closed' }, 'Oat Linen · Open'],
  ['hardware', { hardwareFinish: 'brass' }, 'Oat Linen · Black']
])('beside a variant with another %s', (_, changes, expected) => {
  expect(describeDifference(VARIANT, { ...VARIANT, ...changes })).toBe(expected);
});
