import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { GenerationRow } from '../components/GenerationRow';
import { HeroCard } from '../components/HeroCard';
import { ListRow, ListRowSkeletons } from '../components/ListRow';
import { QueryFallback } from '../components/QueryFallback';
import { ScrollScreen } from '../components/Screen';
import { Section } from '../components/Section';
import { Thumbnail } from '../components/Thumbnail';
import { RECENT_GENERATION_COUNT } from '../constants/limits';
import { useDraftActions } from '../hooks/useDraftActions';
import { useDraftStore } from '../hooks/useDraftStore';
import { useGenerations } from '../hooks/useGenerations';
import { useMe } from '../hooks/useMe';
import { usePhotoRecovery } from '../hooks/usePhotoImport';
import { describeFabrics, joinDetails } from '../libs/generation';
import { resumeDraft } from '../navigation/projectSteps';
import { ROUTES } from '../navigation/routes';

function DraftRow({ navigation }) {
  const { t } = useTranslation();
  const draft = useDraftStore();
  if (!draft.photo) return null;

  return (
    <ListRow
      title={t('home.resumeDraft')}
      subtitle={joinDetails(
        draft.name.trim(),
        draft.fabrics.length > 0 ? describeFabrics(draft.fabrics) : t('home.draftNeedsFabric')
      )}
      leading={<Thumbnail image={draft.photo} />}
      onPress={() => resumeDraft(navigation, draft)}
    />
  );
}

function RecentGenerations({ query, navigation }) {
  const { t } = useTranslation();

  if (!query.data) {
    const skeleton = <ListRowSkeletons count={RECENT_GENERATION_COUNT} />;
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  if (query.data.length === 0) {
    return (
      <Card isPadded={false}>
        <EmptyState icon="image" message={t('home.empty')} />
      </Card>
    );
  }
  return query.data
    .slice(0, RECENT_GENERATION_COUNT)
    .map((generation) => (
      <GenerationRow
        key={generation.id}
        generation={generation}
        onPress={() => navigation.navigate(ROUTES.result, { generationId: generation.id })}
      />
    ));
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const generations = useGenerations();
  const { startDraft } = useDraftActions();

  usePhotoRecovery((recoveredPhoto) => navigation.navigate(ROUTES.photo, { recoveredPhoto }));

  async function startProject() {
    if (await startDraft()) navigation.navigate(ROUTES.photo);
  }

  const historyAction = generations.data?.length > 0 && {
    label: t('home.seeAll'),
    onPress: () => navigation.navigate(ROUTES.history)
  };

  return (
    <ScrollScreen onRefresh={() => Promise.all([me.refetch(), generations.refetch()])}>
      <DraftRow navigation={navigation} />
      <HeroCard
        generation={generations.data?.find(({ outputs }) => outputs.length > 0)}
        onNewProject={startProject}
      />
      <Section title={t('home.recent')} action={historyAction}>
        <RecentGenerations query={generations} navigation={navigation} />
      </Section>
    </ScrollScreen>
  );
}
