import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../components/FloatingButton';
import { HistoryRow } from '../components/history/HistoryRow';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { spacing } from '../constants/theme';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useDraftActions } from '../hooks/useDraftActions';
import { useGenerationDeletion } from '../hooks/useGenerationDeletion';
import { useHistory } from '../hooks/useHistory';
import { ROUTES } from '../navigation/routes';

// Memoized, so that typing a search does not render the rows.
const HistoryList = memo(function HistoryList({ navigation, search, onChangeSearch }) {
  const { t } = useTranslation();
  const { query, generations } = useHistory(search);
  const { confirmDeletion, deletingIds } = useGenerationDeletion();
  const { startDraft } = useDraftActions();

  async function startProject() {
    if (await startDraft()) navigation.navigate(ROUTES.photo);
  }

  const emptyState = search ? (
    <EmptyState
      icon="search"
      title={t('history.noMatches')}
      message={t('history.noMatchesHint', { search })}
      action={{ label: t('history.showAll'), onPress: () => onChangeSearch('') }}
    />
  ) : (
    <EmptyState
      icon="image"
      message={t('home.empty')}
      action={{ label: t('history.addPhoto'), onPress: startProject }}
    />
  );

  return (
    <>
      <PagedList
        // A new search starts at the top.
        key={search}
        query={query}
        data={generations}
        caption={t('history.swipeHint')}
        emptyState={emptyState}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
        renderItem={({ item }) => (
          <HistoryRow
            generation={item}
            isDeleting={deletingIds.includes(item.id)}
            onOpen={() => navigation.navigate(ROUTES.result, { generationId: item.id })}
            onDelete={() => confirmDeletion(item)}
          />
        )}
      />
      <FloatingButton icon="plus" label={t('home.newProject')} onPress={startProject} />
    </>
  );
});

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  return (
    <Screen>
      <SearchField
        label={t('history.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <HistoryList navigation={navigation} search={search} onChangeSearch={setSearchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { margin: spacing.lg, marginBottom: spacing.sm }
});
