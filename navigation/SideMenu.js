import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MENU_ITEMS } from './menuItems';
import { ROUTES } from './routes';
import { AppText } from '../components/AppText';
import { CreditsBadge } from '../components/CreditsBadge';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Touchable } from '../components/Touchable';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useMe } from '../hooks/useMe';

function MenuItem({ icon, label, isCurrent, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon name={icon} color={isCurrent ? 'primaryDark' : 'textMuted'} />
      <AppText variant="bodyStrong" color={isCurrent ? 'primaryDark' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SideMenu({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const { data: me } = useMe();

  function openScreen(screen) {
    navigation.navigate(ROUTES.main, { screen, pop: true });
    navigation.closeDrawer();
  }

  return (
    <View aria-hidden={!isOpen} style={styles.menu}>
      <View style={[styles.account, { paddingTop: insets.top + spacing.xl }]}>
        <Logo size={sizes.roundButton} />
        <View>
          <AppText variant="display" color="onPrimary">
            {t('common.appName')}
          </AppText>
          <AppText variant="label" color="onPrimary" numberOfLines={1} ellipsizeMode="middle">
            {me?.email}
          </AppText>
        </View>
        {me && <CreditsBadge balance={me.quotaBalance} />}
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {MENU_ITEMS.map(({ route, icon, labelKey }) => (
          <MenuItem
            key={route}
            icon={icon}
            label={t(labelKey)}
            // The menu opens from Home only.
            isCurrent={route === ROUTES.home}
            onPress={() => openScreen(route)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, backgroundColor: colors.surface },
  account: { gap: spacing.md, padding: spacing.xl, backgroundColor: colors.primary },
  items: { gap: spacing.xs, padding: spacing.md },
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control
  },
  current: { backgroundColor: colors.primaryTint },
  label: { flex: 1 }
});
