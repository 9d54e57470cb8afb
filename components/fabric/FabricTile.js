import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { SelectionRing } from '../SelectionRing';
import { Touchable } from '../Touchable';

/** `position` is the fabric's 1-based position in the selection, or 0 if it is not selected. */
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
        onLongPress={() => onShowDetails(fabric)}
      >
        <View style={styles.swatchFrame}>
          <Picture
            image={{ path: fabric.swatchUrl }}
            recyclingKey={fabric.id}
            style={[styles.swatch, { height: width, backgroundColor: fabric.hex }]}
          />
          {isSelected && <SelectionRing />}
          {isSelected && (
            <View style={[styles.circle, styles.position]}>
              <AppText
                variant="captionStrong"
                color="onPrimary"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {position}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="labelStrong">{fabric.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {opacityLabel}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('fabric.showDetails', { name: fabric.name })}
        onPress={() => onShowDetails(fabric)}
        style={[styles.detailsButton, { top: width - sizes.touchTarget }]}
      >
        <View style={[styles.circle, styles.detailsCircle]}>
          <Icon name="maximize-2" size={sizes.iconTiny} />
        </View>
      </Touchable>
    </View>
  );
}

const BADGE_INSET = spacing.xs + spacing.xxs;

const styles = StyleSheet.create({
  swatchFrame: { marginBottom: spacing.sm },
  swatch: { borderRadius: radii.control },
  circle: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round
  },
  position: {
    position: 'absolute',
    top: BADGE_INSET,
    right: BADGE_INSET,
    backgroundColor: colors.primary
  },
  detailsButton: {
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: BADGE_INSET
  },
  detailsCircle: { backgroundColor: colors.surfaceTranslucent }
});
