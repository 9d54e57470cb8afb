import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { SelectionRing } from '../SelectionRing';
import { Touchable } from '../Touchable';

/**
 * The swatch selects the fabric and the caption opens its details. `position` is the fabric's
 * 1-based position in the selection, or 0 if it is not selected.
 */
export function FabricTile({ fabric, width, position, onToggle, onShowDetails }) {
  const { t } = useTranslation();
  const isSelected = position > 0;
  const opacityLabel = t(`opacity.${fabric.opacity}.label`);

  return (
    <View style={{ width }}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${fabric.name}, ${opacityLabel}`}
        onPress={() => onToggle(fabric)}
      >
        <Picture
          image={{ path: fabric.swatchUrl }}
          recyclingKey={fabric.id}
          style={[styles.swatch, { height: width, backgroundColor: fabric.hex }]}
        />
        {isSelected && <SelectionRing />}
        {isSelected && (
          <View style={styles.position}>
            <AppText
              variant="captionStrong"
              color="onPrimary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {position}
            </AppText>
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={t('fabric.showDetails', { name: fabric.name })}
        onPress={() => onShowDetails(fabric)}
        style={styles.caption}
      >
        <AppText variant="labelStrong">{fabric.name}</AppText>
        <View style={styles.opacityRow}>
          <AppText variant="caption" color="textMuted" style={styles.opacity}>
            {opacityLabel}
          </AppText>
          <Icon name="info" color="textMuted" size={sizes.iconTiny} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.control },
  position: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary
  },
  caption: { minHeight: sizes.touchTarget, paddingTop: spacing.sm },
  opacityRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.sm
  },
  opacity: { flexShrink: 1 }
});
