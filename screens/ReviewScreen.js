import { useTranslation } from 'react-i18next';

import { ChargeFooter } from '../components/ChargeFooter';
import { EmptyState } from '../components/EmptyState';
import { ProjectNameField } from '../components/project/ProjectNameField';
import { ProjectPhoto } from '../components/project/ProjectPhoto';
import { StepIndicator } from '../components/project/StepIndicator';
import { StyleSummary } from '../components/project/StyleSummary';
import { VariantPlan } from '../components/project/VariantPlan';
import { ScrollScreen } from '../components/Screen';
import { Section } from '../components/Section';
import { CREDITS_PER_VARIANT } from '../constants/limits';
import { useDraftProject } from '../hooks/useDraftProject';
import { updateDraft, useDraftStore } from '../hooks/useDraftStore';
import { useDraftSubmission } from '../hooks/useDraftSubmission';
import { useMe } from '../hooks/useMe';
import { usePlacement } from '../hooks/usePlacement';
import { getVariantCount } from '../libs/draft';
import { finishSteps, openStep } from '../navigation/projectSteps';
import { ROUTES } from '../navigation/routes';

function getBlockedReasonKey(projectQuery) {
  // The warnings about the window must come before the charge.
  if (projectQuery.isSuccess) {
    return projectQuery.data.analysisStatus === 'pending' ? 'review.analyzing' : null;
  }
  return projectQuery.isFetching ? 'review.uploading' : 'review.uploadRequired';
}

function IncompleteDraft({ draft, navigation }) {
  const { t } = useTranslation();
  const step = draft.photo ? 'fabric' : 'photo';

  return (
    <ScrollScreen>
      <EmptyState
        icon="edit-3"
        title={t('review.incomplete')}
        action={{ label: t(`${step}.title`), onPress: () => openStep(navigation, ROUTES[step]) }}
      />
    </ScrollScreen>
  );
}

export function ReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useDraftStore();
  const project = useDraftProject();
  const placement = usePlacement(project.data, draft.style, project.data?.edits);
  const { data: me } = useMe();
  const submission = useDraftSubmission((generation) => finishSteps(navigation, generation.id));

  if (!draft.photo || draft.fabrics.length === 0) {
    return <IncompleteDraft draft={draft} navigation={navigation} />;
  }

  const variantCount = getVariantCount(draft);
  const blockedReasonKey = getBlockedReasonKey(project);

  const footer = (
    <ChargeFooter
      label={t('review.generate')}
      cost={variantCount * CREDITS_PER_VARIANT}
      balance={me?.quotaBalance}
      blockedReason={blockedReasonKey && t(blockedReasonKey)}
      mutation={submission}
      onPress={() => submission.mutate(project.data)}
      onGetMore={() => navigation.navigate(ROUTES.store)}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <StepIndicator step="review" />
      <ProjectPhoto
        photo={draft.photo}
        query={project}
        placement={placement.isPlaceholderData ? null : placement.data}
        onAdjust={() => navigation.navigate(ROUTES.editor)}
        onChangePhoto={() => openStep(navigation, ROUTES.photo)}
      />
      <Section
        title={t('review.previews')}
        caption={t('review.price', { count: CREDITS_PER_VARIANT })}
        action={{
          label: t('review.editFabrics'),
          onPress: () => openStep(navigation, ROUTES.fabric)
        }}
      >
        <VariantPlan
          fabrics={draft.fabrics}
          style={draft.style}
          variantCount={variantCount}
          onChangeCount={(count) => updateDraft({ variantCount: count })}
        />
      </Section>
      <Section
        title={t('steps.style')}
        action={{ label: t('review.editStyle'), onPress: () => openStep(navigation, ROUTES.style) }}
      >
        <StyleSummary style={draft.style} direction={draft.direction} />
      </Section>
      <ProjectNameField value={draft.name} onChangeText={(name) => updateDraft({ name })} />
    </ScrollScreen>
  );
}
