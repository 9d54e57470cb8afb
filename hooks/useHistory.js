import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { GENERATION_LISTS_KEY, useGenerations } from './useGenerations';
import { useIsOnline } from './useIsOnline';
import { containsWords } from '../libs/search';
import { truncatePages } from '../network/queryClient';

/** Home shares the list, and a refetch requests every loaded page, one after another. */
function useTruncationOnUnmount() {
  const queryClient = useQueryClient();

  useEffect(
    () => () => queryClient.setQueriesData({ queryKey: GENERATION_LISTS_KEY }, truncatePages),
    [queryClient]
  );
}

/** The generations whose project name contains `search`. Offline, the cached pages are searched. */
export function useHistory(search) {
  const isOnline = useIsOnline();
  const query = useGenerations(isOnline ? search : '');
  useTruncationOnUnmount();
  if (isOnline || search === '') return { query, generations: query.data };

  const isMatch = ({ projectName }) => containsWords(projectName ?? '', search);
  return { query, generations: query.data?.filter(isMatch) };
}
