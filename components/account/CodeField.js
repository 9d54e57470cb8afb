import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../../constants/limits';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { extractCode } from '../../libs/accountSchemas';
import { AppText } from '../AppText';

// iOS gives no touches to a view whose opacity is below 0.01.
const INPUT_OPACITY = 0.02;

/**
 * The field `code` of a react-hook-form, one box per digit. One invisible input covers the boxes,
 * so that paste, autofill and screen readers work. `onComplete` follows the last digit.
 */
export function CodeField({ control, onComplete }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error }
  } = useController({ control, name: 'code' });
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text) {
    const code = extractCode(text);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <View style={styles.field}>
      <AppText variant="labelStrong">{t('code.label')}</AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, error && styles.invalid, index === activeIndex && styles.active]}
            >
              <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('code.label')}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          // Typing replaces a rejected code.
          selectTextOnFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
      {error && (
        <AppText variant="label" color="danger" role="alert" aria-live="polite">
          {t(error.message)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: sizes.header,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  invalid: { borderColor: colors.danger },
  active: { borderWidth: sizes.selectionBorder, borderColor: colors.text },
  input: { ...StyleSheet.absoluteFill, opacity: INPUT_OPACITY, color: colors.surface }
});
