import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getClothTones, METAL_TONES, ROOM_COLORS } from './palette';

/**
 * Drawings use a 120 × 120 view box. Walls, floors and rods span `BLEED`, so that they also fill a
 * container that is wider than it is high.
 */
export const BLEED = { x: -80, width: 280 };

export function Backdrop({ children }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 120" aria-hidden>
      <Rect {...BLEED} y={-10} height={140} fill={ROOM_COLORS.wall} />
      {children}
    </Svg>
  );
}

function Gradient({ id, isVertical, stops }) {
  return (
    <LinearGradient id={id} x1={0} y1={0} x2={isVertical ? 0 : 1} y2={isVertical ? 1 : 0}>
      {stops.map(([offset, color]) => (
        <Stop key={offset} offset={offset} stopColor={color} />
      ))}
    </LinearGradient>
  );
}

/** Calls `children(paints)` with the cloth's tones and the gradients `fold`, `loop` and `metal`. */
export function Canvas({ fabricHex, hardwareFinish, children }) {
  const id = useId().replace(/\W/g, '');
  const cloth = getClothTones(fabricHex);
  const metal = METAL_TONES[hardwareFinish];

  // prettier-ignore
  const gradients = {
    fold: { stops: [[0, cloth.shade], [0.35, cloth.light], [0.65, cloth.base], [1, cloth.shade]] },
    loop: { isVertical: true, stops: [[0, cloth.deep], [0.3, cloth.base], [0.7, cloth.light], [1, cloth.base]] },
    metal: { isVertical: true, stops: [[0, metal.base], [0.28, metal.light], [0.55, metal.base], [1, metal.shade]] }
  };
  const fills = Object.keys(gradients).map((name) => [name, `url(#${name}${id})`]);

  return (
    <Backdrop>
      <Defs>
        {Object.entries(gradients).map(([name, gradient]) => (
          <Gradient key={name} id={name + id} {...gradient} />
        ))}
      </Defs>
      {children({ ...cloth, ...Object.fromEntries(fills) })}
    </Backdrop>
  );
}

export function createRange(count) {
  return Array.from({ length: count }, (_, index) => index);
}
