import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useIsOnline } from './useIsOnline';

export function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/**
 * A cursor-paginated query whose `data` is the items of all loaded pages.
 * `fetchPage(cursor)` resolves to `{ items, nextCursor }`. When the key changes, as in a search,
 * the previous items stay until the new ones arrive.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  const isOnline = useIsOnline();

  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    placeholderData: isOnline ? keepPreviousData : undefined,
    ...queryOptions
  });
}
