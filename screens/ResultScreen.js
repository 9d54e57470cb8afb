import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConceptResult } from '../components/advice/ConceptResult';
import { SchemesResult } from '../components/advice/SchemesResult';
import { Button } from '../components/Button';
import { ListRowSkeletons } from '../components/ListRow';
import { QueryFallback } from '../components/QueryFallback';
import { Disclaimer } from '../components/result/Disclaimer';
import { GenerationFailure } from '../components/result/GenerationFailure';
import { GenerationProgress } from '../components/result/GenerationProgress';
import { PreviewResult } from '../components/result/PreviewResult';
import { RenameButton } from '../components/result/RenameButton';
import { ScrollScreen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { aspectRatios, radii, spacing } from '../constants/theme';
import { useDraftActions } from '../hooks/useDraftActions';
import { useGeneration } from '../hooks/useGenerations';
import { createDraftFromGeneration } from '../libs/draft';
import { isGenerationActive } from '../libs/generation';
import { showToast } from '../libs/toast';
import { openStep } from '../navigation/projectSteps';
import { ROUTES } from '../navigation/routes';

function ResultSkeleton() {
  return (
    <>
      <Skeleton style={styles.pictureSkeleton} />
      <ListRowSkeletons count={1} />
    </>
  );
}

/** A preview is titled with its project's name, which the header can change. */
function useResultHeader(navigation, { kind, projectId, projectName } = {}) {
  const { t } = useTranslation();

  useLayoutEffect(() => {
    if (kind === 'preview') {
      navigation.setOptions({
        title: projectName ?? t('result.title'),
        headerRight: () => <RenameButton projectId={projectId} projectName={projectName} />
      });
    } else if (kind) {
      navigation.setOptions({ title: t(`generation.kind.${kind}`) });
    }
  }, [kind, navigation, projectId, projectName, t]);
}

export function ResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGeneration(route.params.generationId);
  const { startDraft } = useDraftActions();
  const generation = query.data;
  useResultHeader(navigation, generation);

  /** Opens `step` with this generation's photo and choices. Nothing is charged before Review. */
  async function reopenAt(step) {
    const draft = createDraftFromGeneration(generation);
    const needsFabric = step === ROUTES.review && draft.fabrics.length === 0;
    if (await startDraft(draft)) openStep(navigation, needsFabric ? ROUTES.fabric : step);
  }

  /** Starts a project with the active ones of `fabrics`, and offers this generation's photo. */
  async function startWithFabrics(fabrics) {
    const activeFabrics = fabrics.filter((fabric) => fabric.active);
    const draft = { ...createDraftFromGeneration(generation), fabrics: activeFabrics };
    if (!(await startDraft(draft))) return;
    if (activeFabrics.length < fabrics.length) showToast(t('schemes.discontinued'));
    openStep(navigation, ROUTES.photo);
  }

  function requestAdvice(kind) {
    const { projectId, photoKey, direction } = generation;
    navigation.navigate(ROUTES.adviceRequest, {
      kind,
      projectId,
      photoKey,
      initialDirection: direction
    });
  }

  const tryAgain = () =>
    generation.kind === 'preview' ? reopenAt(ROUTES.review) : requestAdvice(generation.kind);
  const openViewer = (image, label) => navigation.navigate(ROUTES.viewer, { image, label });

  if (!generation) {
    return (
      <ScrollScreen>
        <QueryFallback query={query} skeleton={<ResultSkeleton />} />
      </ScrollScreen>
    );
  }

  if (isGenerationActive(generation)) {
    return (
      <ScrollScreen key="progress">
        <GenerationProgress generation={generation} />
      </ScrollScreen>
    );
  }

  if (generation.status !== 'succeeded') {
    const footer =
      generation.error === 'no_window' ? (
        <>
          <Button label={t('editor.markWindow')} onPress={() => reopenAt(ROUTES.editor)} />
          <Button
            variant="secondary"
            label={t('common.changePhoto')}
            onPress={() => reopenAt(ROUTES.photo)}
          />
        </>
      ) : (
        <Button label={t('common.tryAgain')} onPress={tryAgain} />
      );
    return (
      <ScrollScreen footer={footer}>
        <GenerationFailure generation={generation} />
      </ScrollScreen>
    );
  }

  if (generation.kind === 'scheme') {
    return (
      <ScrollScreen>
        <SchemesResult
          generation={generation}
          onSelectFabrics={startWithFabrics}
          onRequestAdvice={requestAdvice}
        />
      </ScrollScreen>
    );
  }

  if (generation.kind === 'concept') {
    return (
      <ScrollScreen isPadded={false} footer={<Disclaimer />}>
        <ConceptResult
          generation={generation}
          onExpand={openViewer}
          onPreviewFabric={() => reopenAt(ROUTES.review)}
          onRequestAdvice={requestAdvice}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen isPadded={false} footer={<Disclaimer />}>
      <PreviewResult
        generation={generation}
        onExpand={openViewer}
        onRegenerate={() => reopenAt(ROUTES.review)}
        onAdjust={() => reopenAt(ROUTES.editor)}
        onChangeFabrics={() => reopenAt(ROUTES.fabric)}
        onRequestAdvice={requestAdvice}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  pictureSkeleton: {
    aspectRatio: aspectRatios.photo,
    marginBottom: spacing.lg,
    borderRadius: radii.card
  }
});
