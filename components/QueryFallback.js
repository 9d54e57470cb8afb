import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { getErrorMessage } from '../libs/errors';

/** Shown while `query` has no data: the offline state, the error with a retry, or `skeleton`. */
export function QueryFallback({ query, skeleton }) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState icon="wifi-off" title={t('offline.title')} message={t('offline.notCached')} />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
