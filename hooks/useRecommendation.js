import { useMutation } from '@tanstack/react-query';

import { useDraftProject } from './useDraftProject';
import { updateDraft, useDraftStore } from './useDraftStore';
import { formatDirection } from '../libs/style';
import { createRecommendation } from '../network/recommendations';

const ANALYSIS_RETRY_DELAY_MS = 1000;
const MAX_ANALYSIS_RETRY_COUNT = 40;

/** The last recommendation for the draft's photo, or null. */
export function useRecommendation() {
  return useDraftStore(({ projectId, recommendation }) =>
    recommendation?.projectId === projectId ? recommendation : null
  );
}

/** A mutation that waits for the photo's upload and analysis, and stores the result in the draft. */
export function useRecommendationRequest() {
  const { refetch: refetchProject } = useDraftProject();

  async function requestRecommendation() {
    const { data: project } = await refetchProject({ cancelRefetch: false, throwOnError: true });
    const direction = formatDirection(useDraftStore.getState().direction);
    const response = await createRecommendation(project.id, direction);
    return { ...response, projectId: project.id, direction };
  }

  return useMutation({
    mutationFn: requestRecommendation,
    retry: (failureCount, error) =>
      error.code === 'analysis_missing' && failureCount < MAX_ANALYSIS_RETRY_COUNT,
    retryDelay: ANALYSIS_RETRY_DELAY_MS,
    onSuccess: (recommendation) => {
      const isPhotoCurrent = useDraftStore.getState().projectId === recommendation.projectId;
      if (isPhotoCurrent) updateDraft({ recommendation });
    }
  });
}
