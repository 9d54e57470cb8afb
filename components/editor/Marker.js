import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { NUDGE_DISTANCE } from '../../constants/editor';
import { colors, radii, shadows, sizes } from '../../constants/theme';
import { convertToViewport } from '../../libs/editor/view';

const LABEL_WIDTH = 4 * sizes.touchTarget;
const NUDGE_OFFSETS = {
  moveLeft: [-NUDGE_DISTANCE, 0],
  moveRight: [NUDGE_DISTANCE, 0],
  moveUp: [0, -NUDGE_DISTANCE],
  moveDown: [0, NUDGE_DISTANCE]
};

/**
 * Centers `children` on `point`, a shared value with a point of the photo. With `onNudge(offset)`
 * it has accessibility actions that move it, and with `onActivate` it can also be activated.
 */
export function Marker({ point, view, label, onNudge, onActivate, children }) {
  const { t } = useTranslation();
  const positionStyle = useAnimatedStyle(() => {
    const [x, y] = convertToViewport(point.get(), view);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const actionNames = [...Object.keys(NUDGE_OFFSETS), ...(onActivate ? ['activate'] : [])];
  const accessibilityProps = onNudge && {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: actionNames.map((name) => ({ name, label: t(`editor.actions.${name}`) })),
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      actionName === 'activate' ? onActivate?.() : onNudge(NUDGE_OFFSETS[actionName])
  };

  return (
    <Animated.View
      style={[styles.marker, onNudge ? styles.handle : styles.label, positionStyle]}
      {...accessibilityProps}
    >
      {children}
    </Animated.View>
  );
}

/** The visible grip of a draggable `Marker`. */
export function Knob() {
  return <View style={styles.knob} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -sizes.touchTarget / 2,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center'
  },
  handle: { left: -sizes.touchTarget / 2, width: sizes.touchTarget },
  label: { left: -LABEL_WIDTH / 2, width: LABEL_WIDTH, pointerEvents: 'box-none' },
  knob: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.round,
    borderWidth: sizes.selectionBorder + sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    ...shadows.floating
  }
});
