import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CREDITS_PER_VARIANT } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { AppText } from '../AppText';
import { IconCircle } from '../IconCircle';
import { IconList } from '../IconList';
import { ScrollScreen } from '../Screen';
import { Section } from '../Section';

/** The balance above `children`, and what credits buy below them. */
export function StoreLayout({ children, footer }) {
  const { t } = useTranslation();
  const me = useMe();
  const cost = t('common.credits', { count: CREDITS_PER_VARIANT });

  const costs = [
    { icon: 'image', text: t('store.costs.preview'), value: cost },
    { icon: 'home', text: t('store.costs.concept'), value: cost },
    { icon: 'droplet', text: t('store.costs.scheme'), value: cost },
    { icon: 'star', text: t('store.costs.recommendations'), value: t('store.free') }
  ];

  return (
    <ScrollScreen footer={footer} onRefresh={me.refetch}>
      {me.data && (
        <View accessible aria-live="polite" style={styles.balance}>
          <IconCircle icon="zap" />
          <View style={styles.text}>
            <AppText variant="label" color="textMuted">
              {t('store.balance')}
            </AppText>
            <AppText variant="display">
              {t('common.credits', { count: me.data.quotaBalance })}
            </AppText>
          </View>
        </View>
      )}
      {children}
      <Section title={t('store.costsTitle')} caption={t('store.costsCaption')}>
        <IconList items={costs} />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 }
});
