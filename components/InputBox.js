import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../constants/theme';

/** A bordered `TextInput` with optional elements before and after it. */
export function InputBox({ leading, trailing, hasError, onBlur, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text
  },
  multiline: { minHeight: sizes.emblem, textAlignVertical: 'top' }
});
