import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Recommendations } from '../components/advice/Recommendations';
import { EmptyState } from '../components/EmptyState';
import { FabricDetailSheet } from '../components/fabric/FabricDetailSheet';
import { FabricFilters } from '../components/fabric/FabricFilters';
import { FabricGridSkeleton } from '../components/fabric/FabricGridSkeleton';
import { FabricTile } from '../components/fabric/FabricTile';
import { SelectionBar } from '../components/fabric/SelectionBar';
import { PageFooter } from '../components/PageFooter';
import { StepIndicator } from '../components/project/StepIndicator';
import { UploadError } from '../components/project/UploadError';
import { PullToRefresh } from '../components/PullToRefresh';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { Thumbnail } from '../components/Thumbnail';
import { Touchable } from '../components/Touchable';
import { sizes, spacing } from '../constants/theme';
import { COLUMN_GAP, useColumnWidth } from '../hooks/useColumnWidth';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useDraftProject } from '../hooks/useDraftProject';
import { useDraftStore } from '../hooks/useDraftStore';
import { useFabrics } from '../hooks/useFabrics';
import { useFabricSelection } from '../hooks/useFabricSelection';
import { splitIntoRows } from '../libs/geometry';
import { openStep } from '../navigation/projectSteps';
import { ROUTES } from '../navigation/routes';

const COLUMN_COUNT = 3;
const NO_FILTERS = { search: '', colorFamily: null, opacity: null };

function CatalogHeader({ filters, onChangeFilters, onChangePhoto, onShowDetails }) {
  const { t } = useTranslation();
  const photo = useDraftStore((draft) => draft.photo);
  const project = useDraftProject();

  return (
    <View style={styles.header}>
      <StepIndicator step="fabric" />
      <UploadError query={project} onChangePhoto={onChangePhoto} />
      <View style={styles.searchRow}>
        {photo && (
          <Touchable aria-label={t('common.changePhoto')} onPress={onChangePhoto}>
            <Thumbnail image={photo} label={t('photo.preview')} size={sizes.control} />
          </Touchable>
        )}
        <SearchField
          label={t('fabric.search')}
          value={filters.search}
          onChangeText={(search) => onChangeFilters({ search })}
          style={styles.search}
        />
      </View>
      <FabricFilters filters={filters} onChange={onChangeFilters} />
      <Recommendations
        isHidden={Object.values(filters).some(Boolean)}
        onShowDetails={onShowDetails}
      />
    </View>
  );
}

function CatalogFallback({ query, tileWidth, onClearFilters }) {
  const { t } = useTranslation();

  if (!query.data) {
    return <QueryFallback query={query} skeleton={<FabricGridSkeleton tileWidth={tileWidth} />} />;
  }
  return (
    <EmptyState
      icon="search"
      title={t('fabric.noMatches')}
      message={t('fabric.noMatchesHint')}
      action={{ label: t('fabric.clearFilters'), onPress: onClearFilters }}
    />
  );
}

export function FabricScreen({ navigation }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [detailFabric, setDetailFabric] = useState(null);
  const fabrics = useFabrics({ ...filters, search: useDebouncedValue(filters.search.trim()) });
  const { selectedFabrics, isFull, getPosition, toggleFabric } = useFabricSelection();
  const tileWidth = useColumnWidth(COLUMN_COUNT);

  function loadNextPage() {
    if (fabrics.hasNextPage && !fabrics.isFetching && !fabrics.isError) fabrics.fetchNextPage();
  }

  const renderRow = ({ item: row }) => (
    <View style={styles.row}>
      {row.map((fabric) => (
        <FabricTile
          key={fabric.id}
          fabric={fabric}
          width={tileWidth}
          position={getPosition(fabric)}
          onToggle={toggleFabric}
          onShowDetails={setDetailFabric}
        />
      ))}
    </View>
  );

  const footer = (
    <SelectionBar
      fabrics={selectedFabrics}
      onRemove={toggleFabric}
      onContinue={() => openStep(navigation, ROUTES.style)}
    />
  );

  return (
    <Screen footer={footer}>
      <FlatList
        // With `numColumns`, new results would remount every row and drop a tap in progress.
        data={splitIntoRows(fabrics.data ?? [], COLUMN_COUNT)}
        keyExtractor={(_, rowIndex) => String(rowIndex)}
        renderItem={renderRow}
        ListHeaderComponent={
          <CatalogHeader
            filters={filters}
            onChangeFilters={(changes) => setFilters({ ...filters, ...changes })}
            onChangePhoto={() => openStep(navigation, ROUTES.photo)}
            onShowDetails={setDetailFabric}
          />
        }
        ListEmptyComponent={
          <CatalogFallback
            query={fabrics}
            tileWidth={tileWidth}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
        }
        ListFooterComponent={<PageFooter query={fabrics} />}
        onEndReached={loadNextPage}
        refreshControl={<PullToRefresh onRefresh={fabrics.refetch} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {detailFabric && (
        <FabricDetailSheet
          fabric={detailFabric}
          isSelected={getPosition(detailFabric) > 0}
          isSelectionFull={isFull}
          onToggle={toggleFabric}
          onClose={() => setDetailFabric(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.sm, marginBottom: spacing.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  search: { flex: 1 },
  row: { flexDirection: 'row', gap: COLUMN_GAP, marginBottom: spacing.lg }
});
