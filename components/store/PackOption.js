import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { formatMoney } from '../../libs/purchases';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';

export function PackOption({ pack, isSelected, onSelect }) {
  const { t } = useTranslation();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isPadded={false}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
      <View style={styles.text}>
        <AppText variant="heading">{t('common.credits', { count: pack.units })}</AppText>
        <AppText variant="label" color="textMuted">
          {t('store.unitPrice', { price: formatMoney(pack.unitPrice, pack.currency) })}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="heading">{pack.displayPrice}</AppText>
        {pack.savingPercent > 0 && (
          <Badge tone="success" label={t('store.saving', { percent: pack.savingPercent })} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.emblem + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: sizes.selectionBorder,
    borderColor: colors.surface
  },
  selected: { borderColor: colors.primary },
  text: { flex: 1, gap: spacing.xxs },
  price: { alignItems: 'flex-end', gap: spacing.xxs }
});
