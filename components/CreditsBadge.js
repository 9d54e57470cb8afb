import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../constants/theme';

/** The balance on a primary-colored background. */
export function CreditsBadge({ balance }) {
  const { t } = useTranslation();

  return (
    <View style={styles.badge}>
      <Icon name="zap" color="onPrimary" size={sizes.iconSmall} />
      <AppText variant="labelStrong" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('common.credits', { count: balance })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.primaryDark
  }
});
