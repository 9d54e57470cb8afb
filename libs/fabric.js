import { i18n } from '../locales';

const METERS_PER_INCH = 0.0254;
const CENTIMETERS_PER_METER = 100;

function formatLengths(lengthsInMeters, unitsPerMeter) {
  return lengthsInMeters.map((length) => Number((length * unitsPerMeter).toFixed(1))).join(' × ');
}

/** For example "4 × 6 in (10.2 × 15.2 cm)"; null for a fabric without a repeat. */
export function describeRepeat({ repeatWidthM, repeatHeightM }) {
  const lengths = [repeatWidthM, repeatHeightM].filter(Boolean);
  if (lengths.length === 0) return null;
  return i18n.t('fabric.repeatSize', {
    inches: formatLengths(lengths, 1 / METERS_PER_INCH),
    centimeters: formatLengths(lengths, CENTIMETERS_PER_METER)
  });
}
