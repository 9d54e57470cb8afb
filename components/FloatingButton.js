import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { colors, shadows, sizes, spacing } from '../constants/theme';

/** The height that a list must leave free below its last row. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + spacing.sm;

/** A list's primary action, in the bottom corner. */
export function FloatingButton(buttonProps) {
  const insets = useSafeAreaInsets();

  return (
    <IconButton
      color="onPrimary"
      style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    backgroundColor: colors.primary,
    ...shadows.floating
  }
});
