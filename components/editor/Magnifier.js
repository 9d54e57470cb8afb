import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { convertToViewport } from '../../libs/editor/view';
import { Picture } from '../Picture';

const MAGNIFICATION = 3;
const MAX_SCALE = 10;
const FINGER_CLEARANCE = sizes.touchTarget;

/** Returns the lens's center: above the finger at [x, y], or beside it near the top edge. */
function locateLens([x, y], viewport) {
  'worklet';
  const margin = sizes.magnifier / 2 + spacing.xs;
  const distance = sizes.magnifier / 2 + FINGER_CLEARANCE;
  const lensY = Math.max(margin, y - distance);
  const sideOffset = Math.sqrt(Math.max(0, distance ** 2 - Math.max(0, y - lensY) ** 2));
  const lensX = x + (x < viewport.width / 2 ? sideOffset : -sideOffset);
  return [Math.min(viewport.width - margin, Math.max(margin, lensX)), lensY];
}

/** Shows the bare photo around the `focus` of `drag`, which the finger hides. */
export function Magnifier({ photo, view, drag }) {
  const focus = useDerivedValue(() => (drag.get()?.isReleased ? null : drag.get()?.focus));

  const lensStyle = useAnimatedStyle(() => {
    const [x, y] = locateLens(convertToViewport(focus.get() ?? [0, 0], view), view.viewport);
    return { opacity: focus.get() ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  const photoStyle = useAnimatedStyle(() => {
    const [x, y] = focus.get() ?? [0, 0];
    const scale = Math.min(MAX_SCALE, view.transform.get().scale * MAGNIFICATION);
    return {
      transform: [
        { translateX: (0.5 - x) * view.photoSize.width * scale },
        { translateY: (0.5 - y) * view.photoSize.height * scale },
        { scale }
      ]
    };
  });

  return (
    <Animated.View testID="magnifier" aria-hidden style={[styles.lens, lensStyle]}>
      <View style={styles.glass}>
        <Animated.View style={photoStyle}>
          <Picture image={photo} allowDownscaling={false} style={view.photoSize} />
        </Animated.View>
        <View style={[styles.hairline, styles.horizontal]} />
        <View style={[styles.hairline, styles.vertical]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    left: -sizes.magnifier / 2,
    top: -sizes.magnifier / 2,
    width: sizes.magnifier,
    height: sizes.magnifier,
    padding: sizes.selectionBorder + sizes.border,
    pointerEvents: 'none',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.floating
  },
  glass: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.viewer
  },
  hairline: {
    position: 'absolute',
    outlineWidth: sizes.border,
    outlineStyle: 'solid',
    outlineColor: colors.surface,
    backgroundColor: colors.primary
  },
  horizontal: { width: sizes.touchTarget, height: sizes.selectionBorder },
  vertical: { width: sizes.selectionBorder, height: sizes.touchTarget }
});
