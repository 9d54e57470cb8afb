import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { PROJECTS_KEY } from './useDraftProject';
import { updateDraft } from './useDraftStore';
import { fetchPlacement, updateProject } from '../network/projects';

const PLACEMENT_CACHE_TIME_MS = 20_000;

/**
 * Where `style` will hang in `project` under `edits`, which need not be saved. It is free. The
 * previous placement stays until the next arrives; `strokeCount` says how many strokes it shows.
 */
export function usePlacement(project, style, edits) {
  const { treatment, heading, mount, length, openingState } = style;
  const request = { treatment, heading, mount, length, openingState, edits };

  return useQuery({
    queryKey: ['placements', project?.id, request],
    queryFn: async () => ({
      ...(await fetchPlacement(project.id, request)),
      strokeCount: edits.strokes?.length ?? 0
    }),
    enabled: project?.analysisStatus === 'succeeded',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: PLACEMENT_CACHE_TIME_MS,
    meta: { isTransient: true }
  });
}

/** A mutation that takes edits and stores them with the draft's project. */
export function useEditsSaving(projectId) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (edits) => updateProject(projectId, edits),
    onSuccess: async (project) => {
      await queryClient.cancelQueries({ queryKey: PROJECTS_KEY });
      queryClient.setQueriesData({ queryKey: PROJECTS_KEY }, (cachedProject) =>
        cachedProject?.id === project.id ? project : undefined
      );
      // The same idempotency key would return a preview that was made before these edits.
      updateDraft({ submission: null });
    },
    // Refetching the project uploads the photo again if the server has purged it.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: PROJECTS_KEY });
    }
  });
}
