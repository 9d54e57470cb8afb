import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ListRowSkeletons } from './ListRow';
import { PageFooter } from './PageFooter';
import { PullToRefresh } from './PullToRefresh';
import { QueryFallback } from './QueryFallback';
import { spacing } from '../constants/theme';

const SKELETON_COUNT = 6;
// In viewport heights. The default of 21 would keep about 200 rows mounted.
const WINDOW_SIZE = 7;

/**
 * A virtualized list of the rows of a `usePagedQuery`, with "Load more" and every state.
 * `caption` goes above the rows, and `bottomClearance` keeps the last one clear of a floating
 * button. Other props go to `FlatList`.
 */
export function PagedList({
  query,
  data = query.data,
  caption,
  emptyState,
  bottomClearance = 0,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const header = (
    <AppText variant="caption" color="textMuted">
      {caption}
    </AppText>
  );
  const skeleton = <ListRowSkeletons count={SKELETON_COUNT} />;

  return (
    <FlatList
      testID="paged-list"
      data={data}
      ListHeaderComponent={data?.length > 0 ? header : null}
      ListEmptyComponent={data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<PageFooter query={query} />}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg + bottomClearance }
      ]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs }
});
