import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../constants/theme';

const PALETTES = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryTint', content: 'primaryDark' },
  danger: { background: 'danger', content: 'onPrimary' },
  link: { background: 'transparent', content: 'primaryDark' }
};

function getPalette(variant, isDisabled) {
  if (!isDisabled) return PALETTES[variant];
  return { background: variant === 'link' ? 'transparent' : 'surfaceMuted', content: 'textMuted' };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const { background, content } = getPalette(variant, isDisabled);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        variant === 'link' && styles.link,
        { backgroundColor: colors[background] },
        style
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} color={content} />}
      <AppText variant="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control
  },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 }
});
