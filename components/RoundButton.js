import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { colors, COMPACT_FONT_SCALE, radii, shadows, sizes, spacing } from '../constants/theme';

/** A round icon over its label; `isTinted` suits a white surface. Siblings share a row equally. */
export function RoundButton({
  icon,
  label,
  isTinted,
  isDisabled = false,
  isLoading = false,
  onPress,
  style
}) {
  const color = isDisabled ? 'textMuted' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View
        style={[
          styles.circle,
          isTinted ? styles.tintedCircle : shadows.card,
          isDisabled && styles.disabledCircle
        ]}
      >
        {isLoading ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name={icon} color={isTinted && !isDisabled ? 'primaryDark' : color} />
        )}
      </View>
      <AppText
        variant="caption"
        color={color}
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface
  },
  tintedCircle: { backgroundColor: colors.primaryTint },
  disabledCircle: { backgroundColor: colors.surfaceMuted }
});
