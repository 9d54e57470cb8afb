import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { colors, COMPACT_FONT_SCALE, radii, shadows, sizes, spacing } from '../constants/theme';

/** `options` is a list of `{ value, label, accessibilityLabel? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="labelStrong"
              color={isSelected ? 'primary' : 'textMuted'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - spacing.xxs
  },
  selected: { backgroundColor: colors.surface, ...shadows.card }
});
