import { Circle, G, Path, Rect } from 'react-native-svg';

import { createRange } from './Canvas';
import { ROOM_COLORS } from './palette';
import { HEM_HEIGHTS, MOUNT_BOUNDS } from './Room';

const FOLD_COUNT = 5;
const OUTSIDE_OVERHANG = 9;
const MIRROR = 'matrix(-1 0 0 1 120 0)';

/** A panel's width at the rod, at tieback height and at the hem, as fractions of its closed width. */
const PANEL_WIDTHS = {
  open: [0.42, 0.44, 0.46],
  half_open: [0.68, 0.69, 0.7],
  closed: [1, 1, 1],
  tied_back: [0.96, 0.22, 0.42]
};

function buildFoldPath(index, { left, top, tieY, hem, widths }) {
  const [outer, inner] = [index, index + 1].map((edgeIndex) => {
    const [topX, tieX, hemX] = widths.map((width) => left + (width * edgeIndex) / FOLD_COUNT);
    return { topX, tieX, hemX };
  });
  const sweepY = top + (tieY - top) * 0.75;
  const flareY = tieY + (hem - tieY) * 0.25;

  return `M${outer.topX} ${top}
    Q${outer.topX} ${sweepY} ${outer.tieX} ${tieY} Q${outer.hemX} ${flareY} ${outer.hemX} ${hem - 1}
    Q${(outer.hemX + inner.hemX) / 2} ${hem + 1.2} ${inner.hemX} ${hem - 1}
    Q${inner.hemX} ${flareY} ${inner.tieX} ${tieY} Q${inner.topX} ${sweepY} ${inner.topX} ${top}z`;
}

function Panel({ paints, shape, isTiedBack }) {
  const folds = createRange(FOLD_COUNT).map((index) => buildFoldPath(index, shape));

  return (
    <G>
      <Path d={folds.join('')} fill={ROOM_COLORS.shadow} transform="translate(1.2 0.8)" />
      {folds.map((path) => (
        <Path key={path} d={path} fill={paints.fold} stroke={paints.shade} strokeWidth={0.3} />
      ))}
      {isTiedBack && (
        <Path
          d={`M${shape.left - 0.5} ${shape.tieY - 2}q4 3.5 ${shape.widths[1] + 1} 2.5`}
          fill="none"
          stroke={paints.deep}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      )}
    </G>
  );
}

/** A pair of panels on a rod, over the window of `Room`. */
export function Drapery({ paints, style: { mount, length, openingState } }) {
  const isOutside = mount === 'outside';
  const left = MOUNT_BOUNDS[mount].left - (isOutside ? OUTSIDE_OVERHANG : 0);
  const rodLeft = left - (isOutside ? 4 : 0);
  const rodY = MOUNT_BOUNDS[mount].top + (isOutside ? -1 : 1.5);
  const hem = HEM_HEIGHTS[length];
  const shape = {
    left,
    top: rodY + 1.5,
    tieY: rodY + (hem - rodY) * 0.62,
    hem,
    widths: PANEL_WIDTHS[openingState].map((fraction) => fraction * (60 - left))
  };
  const half = (
    <G>
      <Panel paints={paints} shape={shape} isTiedBack={openingState === 'tied_back'} />
      <Rect x={rodLeft} y={rodY - 1} width={60.5 - rodLeft} height={2} fill={paints.metal} />
      {isOutside && <Circle cx={rodLeft} cy={rodY} r={2.4} fill={paints.metal} />}
    </G>
  );

  return (
    <G>
      {half}
      <G transform={MIRROR}>{half}</G>
    </G>
  );
}
