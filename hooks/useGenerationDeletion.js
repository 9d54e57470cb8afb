import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  GENERATION_LISTS_KEY,
  getGenerationKey,
  invalidateGenerationEffects,
  listCachedGenerations
} from './useGenerations';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { isGenerationActive, listMediaKeys } from '../libs/generation';
import { showErrorToast, showToast } from '../libs/toast';
import { deleteGeneration } from '../network/generations';

const DELETION_KEY = ['generationDeletion'];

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
  const { crashReporter, dialogs, imageCache } = useServices();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();

  /** The room photo stays cached while another item shows it. */
  function deleteCachedImages(generation) {
    const keysInUse = new Set(listCachedGenerations(queryClient).flatMap(listMediaKeys));
    const unusedKeys = listMediaKeys(generation).filter((key) => !keysInUse.has(key));
    imageCache.deleteImages(unusedKeys).catch(crashReporter.recordError);
  }

  const deletion = useMutation({
    mutationKey: DELETION_KEY,
    mutationFn: (generation) => deleteGeneration(generation.id),
    onSuccess: (_, generation) => {
      queryClient.setQueriesData(
        { queryKey: GENERATION_LISTS_KEY },
        (data) => data && omitGeneration(data, generation.id)
      );
      queryClient.removeQueries({ queryKey: getGenerationKey(generation.id) });
      deleteCachedImages(generation);
      invalidateGenerationEffects(queryClient);
      showToast(t('history.deleted'), 'success');
    },
    onError: showErrorToast
  });
  const deletingIds = useMutationState({
    filters: { mutationKey: DELETION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables.id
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
    if (isConfirmed) deletion.mutate(generation);
  }

  return { confirmDeletion, deletingIds };
}
