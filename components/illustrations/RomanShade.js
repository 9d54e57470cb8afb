import { G, Path, Rect } from 'react-native-svg';

import { createRange } from './Canvas';
import { ROOM_COLORS } from './palette';
import { GLASS_PANES, HEM_HEIGHTS, MOUNT_BOUNDS } from './Room';

const LOWERED_FRACTIONS = { open: 0.34, half_open: 0.66, closed: 1 };
const STACK_FOLD_HEIGHT = 3.2;
const HOBBLE_HEIGHT = 8;
const RELAXED_SAG = 12;
const SEAM_SPACING = 11;

/** A horizontal band of cloth whose edges curve down by `sag` at their control points. */
function buildBandPath({ left, right }, top, bottom, topSag, bottomSag) {
  return `M${left} ${top}Q60 ${top + topSag} ${right} ${top}V${bottom}Q60 ${bottom + bottomSag} ${left} ${bottom}z`;
}

function listHobbledBands(bounds, bottom) {
  const count = Math.round((bottom - bounds.top) / HOBBLE_HEIGHT);
  const height = (bottom - bounds.top) / count;

  return createRange(count).map((index) => {
    const top = bounds.top + index * height;
    return `M${bounds.left + 0.6} ${top}H${bounds.right - 0.6}q2.4 ${height} -1 ${height}H${bounds.left + 1.6}q-3.4 0 -1 ${-height}z`;
  });
}

function listStackBands(bounds, bottom, count, sag) {
  return createRange(count).map((index) => {
    const top = bottom - (count - index) * STACK_FOLD_HEIGHT;
    const [topSag, bottomSag] = [index, index + 1].map((edge) => sag * (0.5 + edge / count / 2));
    return buildBandPath(bounds, top, top + STACK_FOLD_HEIGHT, topSag, bottomSag);
  });
}

function buildSeamsPath({ left, right, top }, bottom) {
  return createRange(Math.floor((bottom - top) / SEAM_SPACING))
    .map((index) => `M${left} ${top + (index + 1) * SEAM_SPACING}H${right}`)
    .join('');
}

/** A shade over the window of `Room`. */
export function RomanShade({ paints, style: { heading, mount, length, openingState } }) {
  const bounds = MOUNT_BOUNDS[mount];
  const sag = heading === 'relaxed' ? RELAXED_SAG : 0;
  const drop = (HEM_HEIGHTS[length] - bounds.top) * LOWERED_FRACTIONS[openingState];
  const bottom = bounds.top + drop - sag / 3;
  const face = buildBandPath(bounds, bounds.top, bottom, 0, sag);
  const bands =
    heading === 'hobbled'
      ? listHobbledBands(bounds, bottom)
      : listStackBands(bounds, bottom, openingState === 'closed' ? 1 : 3, sag);

  return (
    <G stroke={paints.shade} strokeWidth={0.3}>
      <Path d={face} fill={ROOM_COLORS.shadow} stroke="none" transform="translate(0.8 1.6)" />
      <Path d={face} fill={paints.base} />
      {openingState === 'closed' && (
        <Path d={GLASS_PANES} fill={paints.light} stroke="none" opacity={0.6} />
      )}
      <Path d={buildSeamsPath(bounds, bottom - sag)} opacity={0.6} />
      {bands.map((path) => (
        <Path key={path} d={path} fill={paints.loop} />
      ))}
      <Rect
        x={bounds.left}
        y={bounds.top}
        width={bounds.right - bounds.left}
        height={2.4}
        fill={paints.light}
      />
    </G>
  );
}
