import { useMutation, useQueryClient } from '@tanstack/react-query';

import { PROJECTS_KEY } from './useDraftProject';
import { updateDraft, useDraftStore } from './useDraftStore';
import { GENERATIONS_KEY } from './useGenerations';
import { updateProject } from '../network/projects';

/** A mutation that takes the project's new name. The server stores a blank name as none. */
export function useProjectRename(projectId) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (name) => updateProject(projectId, { name }),
    onSuccess: ({ name }) => {
      // Generating sends the draft's name, which would undo this one.
      if (useDraftStore.getState().projectId === projectId) updateDraft({ name: name ?? '' });
      queryClient.invalidateQueries({ queryKey: PROJECTS_KEY });
      queryClient.invalidateQueries({ queryKey: GENERATIONS_KEY });
    }
  });
}
