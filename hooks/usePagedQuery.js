import { useInfiniteQuery } from '@tanstack/react-query';

export function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/**
 * A cursor-paginated query whose `data` is the items of all loaded pages.
 * `fetchPage(cursor)` resolves to `{ items, nextCursor }`.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    ...queryOptions
  });
}
