import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Profile } from '../components/account/Profile';
import { SettingsGroup } from '../components/account/SettingsGroup';
import { AppText } from '../components/AppText';
import { ListRowSkeletons } from '../components/ListRow';
import { QueryFallback } from '../components/QueryFallback';
import { ScrollScreen } from '../components/Screen';
import { LEGAL_PAGES } from '../constants/account';
import { useSignOut } from '../hooks/useAuth';
import { useMe } from '../hooks/useMe';
import { ROUTES } from '../navigation/routes';

const LEGAL_ICONS = { terms: 'file-text', privacy: 'shield' };

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const confirmSignOut = useSignOut();

  const accountItems = [
    {
      icon: 'lock',
      label: t('changePassword.title'),
      onPress: () => navigation.navigate(ROUTES.changePassword)
    },
    { icon: 'log-out', label: t('signOut.submit'), opensScreen: false, onPress: confirmSignOut }
  ];
  const legalItems = LEGAL_PAGES.map((page) => ({
    icon: LEGAL_ICONS[page],
    label: t(`legal.${page}`),
    onPress: () => navigation.navigate(ROUTES.legal, { page })
  }));
  const deletionItem = {
    icon: 'trash-2',
    label: t('deleteAccount.title'),
    isDestructive: true,
    onPress: () => navigation.navigate(ROUTES.deleteAccount)
  };

  return (
    <ScrollScreen>
      {me.data ? (
        <Profile me={me.data} />
      ) : (
        <QueryFallback query={me} skeleton={<ListRowSkeletons count={1} />} />
      )}
      <SettingsGroup items={accountItems} />
      <SettingsGroup items={legalItems} />
      <SettingsGroup items={[deletionItem]} />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScrollScreen>
  );
}
