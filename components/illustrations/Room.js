import { G, Path, Rect } from 'react-native-svg';

import { BLEED } from './Canvas';
import { ROOM_COLORS } from './palette';

/** Where a treatment starts and ends on the window of `Room`. */
export const MOUNT_BOUNDS = {
  inside: { left: 35, right: 85, top: 27 },
  outside: { left: 27, right: 93, top: 15 }
};
export const HEM_HEIGHTS = { sill: 77, apron: 92, floor: 109 };
export const GLASS_PANES = 'M37 30h22v21h-22zM61 30h22v21h-22zM37 53h22v20h-22zM61 53h22v20h-22z';

const TRIM = { fill: ROOM_COLORS.trim, stroke: ROOM_COLORS.trimLine, strokeWidth: 0.6 };

/** A wall with a cased window, its sill and apron, a baseboard and the floor. */
export function Room() {
  return (
    <G>
      <Rect {...BLEED} y={104} height={6} {...TRIM} />
      <Rect {...BLEED} y={110} height={20} fill={ROOM_COLORS.floor} />
      <Path d="M-80 113.5h280M-80 117.5h280" stroke={ROOM_COLORS.floorLine} strokeWidth={0.5} />
      <Rect x={30} y={22} width={60} height={63} {...TRIM} />
      <Rect x={35} y={27} width={50} height={50} fill={ROOM_COLORS.sky} />
      <Path d="M35 64q7-9 15-3q9-10 19-2q9-5 16 2v16h-50z" fill={ROOM_COLORS.foliage} />
      <Path d="M35 71q12-7 24-1q13-7 26-1v8h-50z" fill={ROOM_COLORS.foliageDark} />
      <Path d="M60 27v50M35 52h50" stroke={ROOM_COLORS.trim} strokeWidth={2} />
      <Rect x={35} y={27} width={50} height={50} {...TRIM} fill="none" />
      <Rect x={27} y={77} width={66} height={3} rx={1} {...TRIM} />
    </G>
  );
}
