import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { AnimatedPath } from './GuideLine';
import { BRUSH_COLORS } from '../../constants/editor';
import { colors } from '../../constants/theme';
import { formatPath } from '../../libs/editor/shapes';

const STROKE_OPACITY = 0.65;
const HIDDEN_PATH_PROPS = { d: 'M0 0', strokeWidth: 0 };

function getPathProps({ points, radius }, { width, height }) {
  'worklet';
  return {
    d: formatPath(points.map(([x, y]) => [x * width, y * height])),
    strokeWidth: 2 * radius * Math.max(width, height)
  };
}

/** Draws `strokes`, and the one that `drag` is painting in `mode`, over a photo of `size`. */
export function StrokeLayer({ strokes, mode, drag, size }) {
  const activeProps = useAnimatedProps(() =>
    drag.get()?.kind === 'stroke' ? getPathProps(drag.get(), size) : HIDDEN_PATH_PROPS
  );

  return (
    <Svg {...size} style={styles.layer} aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {strokes.map((stroke, index) => (
          <Path
            key={index}
            stroke={colors[BRUSH_COLORS[stroke.mode]]}
            {...getPathProps(stroke, size)}
          />
        ))}
        <AnimatedPath animatedProps={activeProps} stroke={colors[BRUSH_COLORS[mode]]} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none', opacity: STROKE_OPACITY }
});
