import { Path } from 'react-native-svg';

import { Backdrop } from './Canvas';
import { ROOM_COLORS } from './palette';
import { Room } from './Room';
import { colors } from '../../constants/theme';

const LEAVES =
  'M112 96q-13-8-12-24q11 6 12 24q-6-22 1-38q7 16-1 38q2-20 14-27q1 17-14 27q7-11 17-10q-4 11-17 10z';
const VIEWFINDER_CORNERS = 'M-14 22v-14h14M120 8h14v14M134 100v14h-14M0 114h-14v-14';

/** A bare window inside a viewfinder, with room to spare on every side. */
export function FramingIllustration() {
  return (
    <Backdrop>
      <Room />
      <Path d={LEAVES} fill={ROOM_COLORS.foliageDark} />
      <Path d="M104 96h16l-2 16h-12z" fill={colors.primary} opacity={0.75} />
      <Path
        d="M5 58v53M-1 111h12"
        stroke={colors.textMuted}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path
        d="M-1 44h12l4 15h-20z"
        fill={ROOM_COLORS.trim}
        stroke={ROOM_COLORS.trimLine}
        strokeWidth={0.6}
      />
      <Path
        d={VIEWFINDER_CORNERS}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Backdrop>
  );
}
