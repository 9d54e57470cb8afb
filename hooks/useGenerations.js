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

function findListedGeneration(queryClient, generationId) {
  return queryClient
    .getQueriesData({ queryKey: GENERATION_LISTS_KEY })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((generation) => generation.id === generationId);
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

/** One generation, polled until it finishes. It opens offline if a cached list holds it. */
export function useGeneration(generationId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getGenerationKey(generationId),
    queryFn: () => fetchGeneration(generationId),
    initialData: () => findListedGeneration(queryClient, generationId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state: { data } }) =>
      data && isGenerationActive(data) ? DETAIL_POLL_INTERVAL_MS : false
  });
  useInvalidationOnFinish(query.data && isGenerationActive(query.data) ? 1 : 0);
  return query;
}
