import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListRowSkeletons } from './ListRow';
import { PageFooter } from './PageFooter';
import { PullToRefresh } from './PullToRefresh';
import { QueryFallback } from './QueryFallback';
import { spacing } from '../constants/theme';

const SKELETON_COUNT = 6;

/**
 * A virtualized list of the rows of a `usePagedQuery`, with "Load more" and every state.
 * `bottomClearance` keeps its end clear of a floating button. Other props go to `FlatList`.
 */
export function PagedList({ query, emptyState, bottomClearance = 0, ...listProps }) {
  const insets = useSafeAreaInsets();
  const skeleton = <ListRowSkeletons count={SKELETON_COUNT} />;

  return (
    <FlatList
      testID="paged-list"
      data={query.data}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<PageFooter query={query} />}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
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
