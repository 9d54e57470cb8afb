import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function DeleteAction({ progress, onPress }) {
  const { t } = useTranslation();
  // A pressed row is translucent, and the button would show through it.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(progress.get(), 1) }));

  return (
    <Animated.View aria-hidden style={[styles.action, fadeStyle]}>
      <Touchable onPress={onPress} style={styles.button}>
        <Icon name="trash-2" color="onPrimary" />
        <AppText variant="labelStrong" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('history.delete')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

/**
 * A left swipe reveals a Delete button. Screen readers skip it: give the row its own action.
 * `onSwipeChange(isSwiped)` is true from the start of a drag until the row is back in place.
 */
export function SwipeToDelete({ onDelete, onSwipeChange, children }) {
  function renderAction(progress, translation, swipeable) {
    function handlePress() {
      swipeable.close();
      onDelete();
    }
    return <DeleteAction progress={progress} onPress={handlePress} />;
  }

  return (
    <Swipeable
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: { paddingLeft: spacing.sm },
  button: {
    flex: 1,
    width: sizes.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.danger
  }
});
