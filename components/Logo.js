import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../constants/theme';

// The left panel, tied back; the right panel mirrors it.
const PLEATS = [
  'M14 22h10c0 16-1 29-4 40c1 8 2 16 2 24h-8z',
  'M26.5 22h10c0 18-6 32-14.2 40.6c2.9-11.6 4.2-24.6 4.2-40.6z',
  'M39 22h9c0 20-9 35-22.5 41.5c8.5-9.5 13.5-23.5 13.5-41.5z',
  'M22.8 66c4.2 5 7.2 12 8.2 20h-6.5c0-7-.7-13.5-1.7-20z'
].join('');

/** The app's mark, for a primary-colored background. */
export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G fill={colors.onPrimary}>
        <Rect x={8} y={14.5} width={84} height={4} />
        <Circle cx={7} cy={16.5} r={4} />
        <Circle cx={93} cy={16.5} r={4} />
        <Path d={PLEATS} />
        <Path d={PLEATS} transform="matrix(-1 0 0 1 100 0)" />
      </G>
    </Svg>
  );
}
