import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { colors, sizes, spacing } from '../../constants/theme';
import { formatPath } from '../../libs/editor/shapes';
import { convertToViewport } from '../../libs/editor/view';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

const DASHES = [spacing.xs, spacing.sm];
const HALO_WIDTH = 2 * sizes.selectionBorder;

function useGuidePath(points, view, isClosed) {
  return useAnimatedProps(() => {
    const path = formatPath(points.get().map((point) => convertToViewport(point, view)));
    return { d: isClosed ? `${path}Z` : path };
  });
}

/** A line through `points`, a shared value. It is legible on any photo and at any zoom. */
export function GuideLine({ points, view, isClosed = false, isDashed = false }) {
  const haloProps = useGuidePath(points, view, isClosed);
  const lineProps = useGuidePath(points, view, isClosed);

  return (
    <Svg {...view.viewport} style={styles.overlay} aria-hidden>
      <G
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isDashed ? DASHES : undefined}
      >
        <AnimatedPath animatedProps={haloProps} stroke={colors.scrim} strokeWidth={HALO_WIDTH} />
        <AnimatedPath
          animatedProps={lineProps}
          stroke={colors.surface}
          strokeWidth={sizes.selectionBorder}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' }
});
