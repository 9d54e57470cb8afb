import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useDraftActions } from './useDraftActions';
import { PROJECTS_KEY } from './useDraftProject';
import { updateDraft, useDraftStore } from './useDraftStore';
import { getGenerationKey, invalidateGenerationEffects } from './useGenerations';
import { buildGenerationRequest } from '../libs/draft';
import { createGeneration } from '../network/generations';
import { updateProject } from '../network/projects';

/**
 * The key is stored with the draft and reused while the request is unchanged, so a double tap, a
 * lost response or a restart charges once.
 */
function reserveIdempotencyKey(request) {
  const requestJson = JSON.stringify(request);
  if (useDraftStore.getState().submission?.requestJson !== requestJson) {
    updateDraft({ submission: { idempotencyKey: randomUUID(), requestJson } });
  }
  return useDraftStore.getState().submission.idempotencyKey;
}

async function submitDraft(project) {
  const draft = useDraftStore.getState();
  const request = buildGenerationRequest(draft);
  const idempotencyKey = reserveIdempotencyKey(request);
  const name = draft.name.trim() || null;
  if (name !== project.name) await updateProject(project.id, { name });
  return createGeneration(request, idempotencyKey);
}

/** A mutation that takes the draft's project, queues its generation and then clears the draft. */
export function useDraftSubmission(onQueued) {
  const queryClient = useQueryClient();
  const { clearDraft } = useDraftActions();

  return useMutation({
    mutationFn: submitDraft,
    onSuccess: (generation) => {
      queryClient.setQueryData(getGenerationKey(generation.id), generation);
      onQueued(generation);
      clearDraft();
    },
    // Refetching the project uploads the photo again if the server has purged it.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: PROJECTS_KEY });
    },
    onSettled: () => invalidateGenerationEffects(queryClient)
  });
}
