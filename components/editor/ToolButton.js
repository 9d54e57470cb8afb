import { StyleSheet } from 'react-native';

import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** An `icon`, or `children`, over a label. It is a radio button if `isSelected` is defined. */
export function ToolButton({ icon, children, label, isSelected, isDisabled = false, ...props }) {
  const color = isSelected ? 'primaryDark' : 'text';
  const selectionProps = isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isSelected && styles.selected, isDisabled && styles.disabled]}
      {...selectionProps}
      {...props}
    >
      {children ?? <Icon name={icon} color={color} />}
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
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
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control
  },
  selected: { backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.35 }
});
