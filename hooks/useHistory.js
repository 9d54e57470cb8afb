import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  GENERATION_LISTS_KEY,
  getGenerationKey,
  invalidateGenerationEffects,
  useGenerations
} from './useGenerations';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { isGenerationActive } from '../libs/generation';
import { containsWords } from '../libs/search';
import { showErrorToast, showToast } from '../libs/toast';
import { deleteGeneration } from '../network/generations';

const DELETION_KEY = ['generationDeletion'];

/** The generations whose project name contains `search`. Offline, the cached pages are searched. */
export function useHistory(search) {
  const isOnline = useIsOnline();
  const query = useGenerations(isOnline ? search : '');
  if (isOnline || search === '') return { query, generations: query.data };

  const isMatch = ({ projectName }) => containsWords(projectName ?? '', search);
  return { query, generations: query.data?.filter(isMatch) };
}

function omitGeneration(data, generationId) {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== generationId)
  }));
  return { ...data, pages };
}

/** `confirmDeletion(generation)` asks first. `deletingIds` lists the deletions in progress. */
export function useGenerationDeletion() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();

  const deletion = useMutation({
    mutationKey: DELETION_KEY,
    mutationFn: deleteGeneration,
    onSuccess: (_, generationId) => {
      queryClient.setQueriesData(
        { queryKey: GENERATION_LISTS_KEY },
        (data) => data && omitGeneration(data, generationId)
      );
      queryClient.removeQueries({ queryKey: getGenerationKey(generationId) });
      invalidateGenerationEffects(queryClient);
      showToast(t('history.deleted'), 'success');
    },
    onError: showErrorToast
  });
  const deletingIds = useMutationState({
    filters: { mutationKey: DELETION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables
  });

  async function confirmDeletion(generation) {
    if (!isOnline) {
      showToast(t('history.deleteOffline'));
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('history.deleteTitle'),
      message: t(isGenerationActive(generation) ? 'history.deleteActive' : 'history.deleteMessage'),
      confirmLabel: t('history.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true
    });
    if (isConfirmed) deletion.mutate(generation.id);
  }

  return { confirmDeletion, deletingIds };
}
