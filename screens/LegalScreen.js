import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { colors, spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLegalPage } from '../hooks/useLegalPage';
import { useServices } from '../hooks/useServices';

const SKELETON_LINE_WIDTHS = ['50%', '100%', '95%', '100%', '70%', '40%', '100%', '90%', '60%'];

function PageSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {SKELETON_LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} style={{ width }} />
      ))}
    </View>
  );
}

export function LegalScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { WebPage } = useServices();
  const isOnline = useIsOnline();
  const { url, status, markLoaded, markFailed, retryLoad } = useLegalPage(route.params.page);
  const title = t(`legal.${route.params.page}`);

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('common.loadFailed')}
        message={t('errors.network')}
        action={{ label: t('common.tryAgain'), onPress: retryLoad }}
      />
    );
  }
  if (status === 'loading' && !isOnline) {
    return (
      <EmptyState icon="wifi-off" title={t('offline.title')} message={t('offline.notCached')} />
    );
  }

  return (
    <Screen>
      <WebPage url={url} title={title} onLoad={markLoaded} onError={markFailed} />
      {status === 'loading' && <PageSkeleton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    ...StyleSheet.absoluteFill,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    backgroundColor: colors.background
  }
});
