import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { BLEED, createRange } from './Canvas';

const BOTTOM = 130;

/** Draws `children`, which start at x = 0, every `period` units across the canvas. */
function Repeat({ period, children }) {
  const sideCount = Math.ceil(100 / period);

  return createRange(2 * sideCount + 1).map((index) => (
    <G key={index} transform={`translate(${60 + (index - sideCount) * period} 0)`}>
      {children}
    </G>
  ));
}

function Rod({ paints, y, height = 7 }) {
  return <Rect {...BLEED} y={y} height={height} fill={paints.metal} />;
}

function PinchPleat({ paints }) {
  const outline = { stroke: paints.deep, strokeWidth: 0.5, fill: paints.fold };

  return (
    <G>
      <Rod paints={paints} y={14} />
      <Rect {...BLEED} y={33} height={BOTTOM} fill={paints.base} />
      <Repeat period={40}>
        <Path d={`M-4 58Q-21 84 -20 ${BOTTOM}H20Q21 84 4 58z`} fill={paints.shade} opacity={0.7} />
        <Path d={`M-3.5 58Q-14 86 -15 ${BOTTOM}H-5L-1 58z`} {...outline} />
        <Path d={`M3.5 58Q14 86 15 ${BOTTOM}H5L1 58z`} {...outline} />
        <Path d={`M-1.3 58Q-6 90 -6 ${BOTTOM}H6Q6 90 1.3 58z`} {...outline} />
        <Path d="M-3.5 58Q-5 44 -11 32q3.5-3 7.5-1L-1 58z" {...outline} />
        <Path d="M3.5 58Q5 44 11 32q-3.5-3-7.5-1L1 58z" {...outline} />
        <Path d="M-1.3 58L-4 31q4-3 8 0L1.3 58z" {...outline} />
        <Rect x={-4} y={57} width={8} height={2} rx={1} fill={paints.deep} />
        <Ellipse cx={0} cy={20} rx={3} ry={8} fill="none" stroke={paints.metal} strokeWidth={2} />
      </Repeat>
    </G>
  );
}

function RippleFold({ paints }) {
  return (
    <G>
      <Rect {...BLEED} y={26} height={BOTTOM} fill={paints.deep} />
      <Repeat period={22}>
        <Rect x={-0.8} y={19} width={1.6} height={7} fill={paints.metal} />
        <Path d={`M-10 27C-9 22 9 22 10 27V${BOTTOM}H-10z`} fill={paints.fold} />
      </Repeat>
      <Rod paints={paints} y={14} height={6} />
    </G>
  );
}

function Grommet({ paints }) {
  const ring = { cy: 31, rx: 4, ry: 8.5, stroke: paints.metal, strokeWidth: 3, fill: paints.deep };

  return (
    <G>
      <Rect {...BLEED} y={19} height={BOTTOM} fill={paints.deep} />
      <Repeat period={48}>
        <Rect x={14} y={19} width={20} height={BOTTOM} fill={paints.shade} opacity={0.6} />
        <Path d={`M-18 18Q0 10 18 18L20 ${BOTTOM}H-20z`} fill={paints.fold} />
      </Repeat>
      <Repeat period={48}>
        <Ellipse cx={12} {...ring} />
        <Ellipse cx={36} {...ring} />
        <Rect x={11} y={27.5} width={26} height={7} rx={2} fill={paints.metal} />
      </Repeat>
    </G>
  );
}

function RodPocket({ paints }) {
  const outline = { stroke: paints.shade, strokeWidth: 0.5, fill: paints.fold };

  return (
    <G>
      <Rect {...BLEED} y={22} height={BOTTOM} fill={paints.shade} />
      <Repeat period={27}>
        <Path d={`M-13 40Q-14 80 -15 ${BOTTOM}H-3Q-6 80 -6 40z`} {...outline} />
        <Path d={`M-6 40Q-6 80 -3 ${BOTTOM}H2Q3 80 1 40z`} {...outline} />
        <Path d={`M1 40Q3 80 2 ${BOTTOM}H12Q10 70 8 40z`} {...outline} />
        <Path d="M8 40Q10 70 12 104Q14 70 14 40z" {...outline} />
        <Path d="M-13 28L-15 15q5-5 10 0L-6 28z" {...outline} />
        <Path d="M-6 28L-5 17q4-4 8-1L3 28z" {...outline} />
        <Path d="M3 28L3 14q5-4 9 2L14 28z" {...outline} />
      </Repeat>
      <Repeat period={5.4}>
        <Rect x={-2.7} y={26} width={5.4} height={16} rx={2.7} {...outline} />
      </Repeat>
      <Path d="M-80 26.5h280M-80 41.5h280" stroke={paints.deep} strokeWidth={1} opacity={0.6} />
    </G>
  );
}

/** Close-ups of the top of a panel, by heading. */
export const DRAPERY_HEADINGS = {
  pinch_pleat: PinchPleat,
  ripple_fold: RippleFold,
  grommet: Grommet,
  rod_pocket: RodPocket
};

/** A close-up of the end of a rod with its finial, rings and the edge of a panel. */
export function Hardware({ paints }) {
  return (
    <G>
      <Rect x={30} y={37} width={170} height={14} fill={paints.metal} />
      <Rect x={38} y={33} width={7} height={22} rx={2.5} fill={paints.metal} />
      <Circle cx={24} cy={44} r={16} fill={paints.metal} />
      {[70, 96, 122].map((x) => (
        <G key={x}>
          <Path d={`M${x - 13} 72q13-9 26 0V${BOTTOM}h-26z`} fill={paints.fold} />
          <Ellipse
            cx={x}
            cy={50}
            rx={5}
            ry={17}
            fill="none"
            stroke={paints.metal}
            strokeWidth={4}
          />
        </G>
      ))}
    </G>
  );
}
