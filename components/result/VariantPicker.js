import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { SwatchDot } from '../fabric/SwatchDot';
import { SelectionRing } from '../SelectionRing';
import { Thumbnail } from '../Thumbnail';
import { Touchable } from '../Touchable';

export function VariantPicker({ variants, selectedIndex, onSelect }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('review.previews')} style={styles.variants}>
      {variants.map(({ imageKey, thumbnailKey, fabric, label }, index) => (
        <Touchable
          key={imageKey}
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={t('result.variant', { number: index + 1, label })}
          onPress={() => onSelect(index)}
        >
          <Thumbnail image={{ mediaKey: thumbnailKey }} size={sizes.roundButton} />
          <SwatchDot fabric={fabric} style={styles.swatch} />
          {index === selectedIndex && <SelectionRing />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  variants: { flexDirection: 'row', gap: spacing.md },
  swatch: {
    position: 'absolute',
    right: spacing.xxs,
    bottom: spacing.xxs,
    width: sizes.icon,
    height: sizes.icon,
    borderColor: colors.surface
  }
});
