import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { aspectRatios, COMPACT_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { COLUMN_GAP, useColumnWidth } from '../../hooks/useColumnWidth';
import { changeStyle } from '../../libs/style';
import { AppText } from '../AppText';
import { StyleIllustration } from '../illustrations/StyleIllustration';
import { Section } from '../Section';
import { SelectionRing } from '../SelectionRing';
import { Touchable } from '../Touchable';

/**
 * The illustrated `values` of one `field` of `style`. Two columns leave room for an explanation
 * under each value; with more, the selected value's explanation is the section's caption.
 */
export function StyleChoices({
  title,
  note,
  field,
  values,
  columnCount = values.length,
  style,
  fabricHex,
  isAvailable = () => true,
  onChange
}) {
  const { t } = useTranslation();
  const width = useColumnWidth(columnCount);
  const isWide = columnCount === 2;
  const describeValue = (value) => t(`${field}.${value}.description`, { context: style.treatment });

  function renderOption(value) {
    const label = t(`${field}.${value}.label`);
    const isSelected = style[field] === value;
    const isDisabled = !isAvailable(value);
    // An unavailable value is drawn as it would look with the mount that allows it.
    const baseStyle = isDisabled ? { ...style, mount: 'outside' } : style;
    const optionStyle = { ...changeStyle(baseStyle, field, value) };
    optionStyle.hardwareFinish ??= style.hardwareFinish;

    return (
      <Touchable
        key={value}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        accessibilityHint={describeValue(value)}
        disabled={isDisabled}
        onPress={() => onChange(field, value)}
        style={[{ width }, isDisabled && styles.disabled]}
      >
        <View style={styles.frame}>
          <View style={[styles.illustration, isWide && styles.wideIllustration]}>
            <StyleIllustration field={field} style={optionStyle} fabricHex={fabricHex} />
          </View>
          {isSelected && <SelectionRing />}
        </View>
        <AppText
          variant={isWide ? 'bodyStrong' : 'captionStrong'}
          color={isSelected ? 'primaryDark' : 'text'}
          isCentered={!isWide}
          maxFontSizeMultiplier={isWide ? undefined : COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
        {isWide && (
          <AppText variant="caption" color="textMuted">
            {describeValue(value)}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Section title={title} caption={note ?? (!isWide && describeValue(style[field]))}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {values.map(renderOption)}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: spacing.lg,
    paddingTop: spacing.xs
  },
  frame: { marginBottom: spacing.sm },
  illustration: {
    aspectRatio: aspectRatios.square,
    overflow: 'hidden',
    borderRadius: radii.control
  },
  wideIllustration: { aspectRatio: aspectRatios.photo },
  disabled: { opacity: 0.4 }
});
