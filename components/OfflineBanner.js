import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, sizes, spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';

/** Renders nothing while the device is online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" color="onPrimary" size={sizes.iconSmall} />
      <AppText variant="labelStrong" color="onPrimary">
        {t('offline.banner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.text
  }
});
