import { StyleSheet } from 'react-native';
import Svg, { G, Polygon } from 'react-native-svg';

import { colors } from '../../constants/theme';

const STROKE_FRACTION = 0.006;

/** Outlines `windows` over a `RoomPhoto`. Corners are fractions of the photo's size. */
export function WindowOutlines({ photo: { width, height }, windows }) {
  const strokeWidth = Math.max(width, height) * STROKE_FRACTION;
  const outlines = windows.map(({ corners }) =>
    corners.map(([x, y]) => `${x * width},${y * height}`).join(' ')
  );

  return (
    <Svg viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill} aria-hidden>
      {outlines.map((points) => (
        <G key={points} fill="none" strokeLinejoin="round">
          <Polygon points={points} stroke={colors.surface} strokeWidth={2 * strokeWidth} />
          <Polygon points={points} stroke={colors.primary} strokeWidth={strokeWidth} />
        </G>
      ))}
    </Svg>
  );
}
