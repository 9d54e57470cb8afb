import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ROUTES } from './routes';
import { CreditsBadge } from '../components/CreditsBadge';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { sizes, spacing } from '../constants/theme';
import { useMe } from '../hooks/useMe';

export function MenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="menu"
      label={t('menu.open')}
      color="onPrimary"
      onPress={() => navigation.openDrawer()}
    />
  );
}

export function HomeHeaderBalance() {
  const navigation = useNavigation();
  const { data: me } = useMe();
  if (!me) return null;

  return (
    <Touchable onPress={() => navigation.navigate(ROUTES.store)} style={styles.balance}>
      <CreditsBadge balance={me.quotaBalance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  balance: { minHeight: sizes.touchTarget, justifyContent: 'center', marginRight: spacing.md }
});
