import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../constants/theme';

export function Chip({ label, isSelected = false, leading, trailingIcon, role, ...otherProps }) {
  const color = isSelected ? 'primaryDark' : 'text';
  const selectionProps =
    role === 'button' ? { role } : { role: role ?? 'checkbox', 'aria-checked': isSelected };

  return (
    <Touchable aria-label={label} style={styles.target} {...selectionProps} {...otherProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <AppText variant={isSelected ? 'labelStrong' : 'label'} color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={sizes.iconSmall} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint }
});
