import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { ME_KEY } from './useMe';
import { flattenPages, usePagedQuery } from './usePagedQuery';
import { isGenerationActive } from '../libs/generation';
import { fetchGeneration, fetchGenerations } from '../network/generations';

export const GENERATIONS_KEY = ['generations'];
export const GENERATION_LISTS_KEY = [...GENERATIONS_KEY, 'list'];
export const getGenerationKey = (generationId) => [...GENERATIONS_KEY, 'detail', generationId];

const DETAIL_POLL_INTERVAL_MS = 1000;
const LIST_POLL_INTERVAL_MS = 4000;

/** Refetches what a new or finished generation changes: the lists and the balance. */
export function invalidateGenerationEffects(queryClient) {
  queryClient.invalidateQueries({ queryKey: GENERATION_LISTS_KEY });
  queryClient.invalidateQueries({ queryKey: ME_KEY });
}

function useInvalidationOnFinish(activeCount) {
  const queryClient = useQueryClient();
  const previousCount = useRef(activeCount);

  useEffect(() => {
    if (activeCount < previousCount.current) invalidateGenerationEffects(queryClient);
    previousCount.current = activeCount;
  }, [activeCount, queryClient]);
}

/** Returns the generations of all cached lists, each once. */
export function listCachedGenerations(queryClient) {
  const generations = queryClient
    .getQueriesData({ queryKey: GENERATION_LISTS_KEY })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  return [...new Map(generations.map((generation) => [generation.id, generation])).values()];
}

/** The user's generations, newest first; polled while one of them is unfinished. */
export function useGenerations(search = '') {
  const query = usePagedQuery({
    queryKey: [...GENERATION_LISTS_KEY, search],
    fetchPage: (cursor) => fetchGenerations({ search, cursor }),
    refetchInterval: ({ state: { data } }) =>
      data && flattenPages(data).some(isGenerationActive) ? LIST_POLL_INTERVAL_MS : false,
    meta: { isTransient: search !== '' }
  });
  useInvalidationOnFinish(query.data?.filter(isGenerationActive).length ?? 0);
  return query;
}

/**
 * The finished `previews` of the project of `generation`, with `generation` first. Until `query`
 * has loaded, and offline, they come from the cached lists.
 */
export function useProjectPreviews(generation) {
  const queryClient = useQueryClient();
  const { projectId } = generation;
  const query = usePagedQuery({
    queryKey: [...GENERATION_LISTS_KEY, { projectId }],
    fetchPage: (cursor) => fetchGenerations({ projectId, cursor }),
    meta: { isTransient: true }
  });
  const otherPreviews = (query.data ?? listCachedGenerations(queryClient)).filter(
    (other) =>
      other.projectId === projectId &&
      other.id !== generation.id &&
      other.kind === 'preview' &&
      other.status === 'succeeded'
  );
  return { query, previews: [generation, ...otherPreviews] };
}

/** One generation, polled until it finishes. It opens offline if a cached list holds it. */
export function useGeneration(generationId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getGenerationKey(generationId),
    queryFn: () => fetchGeneration(generationId),
    initialData: () => listCachedGenerations(queryClient).find(({ id }) => id === generationId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state: { data } }) =>
      data && isGenerationActive(data) ? DETAIL_POLL_INTERVAL_MS : false
  });
  useInvalidationOnFinish(query.data && isGenerationActive(query.data) ? 1 : 0);
  return query;
}
