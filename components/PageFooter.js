import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { FooterHint } from './FooterHint';
import { spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../libs/errors';

/** The "Load more" button of a `usePagedQuery` list. Renders nothing after the last page. */
export function PageFooter({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;

  return (
    <View style={styles.footer}>
      {!isOnline && <FooterHint message={t('offline.loadMore')} />}
      {isOnline && query.isFetchNextPageError && (
        <FooterHint message={getErrorMessage(query.error)} />
      )}
      <Button
        variant="secondary"
        label={t('common.loadMore')}
        isDisabled={!isOnline}
        isLoading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.sm }
});
