import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
// Short, since a mutation may hold a password. At 0 an unobserved pending one is polled nonstop.
const MUTATION_GC_TIME_MS = 500;
// Android cannot read an AsyncStorage value of more than 2 MB, and the cache is one value.
const MAX_KEPT_PAGE_COUNT = 5;
const MAX_PERSISTED_QUERY_COUNT = 100;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // The API client retries. Data is never collected, so that it stays available offline.
      queries: { retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      // A paused mutation would run on reconnect, and could spend credits long after the tap.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS }
    }
  });
}

/** Returns the `data` of a paged query without its later pages, or undefined if it has none. */
export function truncatePages(data) {
  if (!(data?.pages?.length > MAX_KEPT_PAGE_COUNT)) return undefined;
  return {
    pages: data.pages.slice(0, MAX_KEPT_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_KEPT_PAGE_COUNT)
  };
}

function prepareQuery({ state, ...query }) {
  const data = truncatePages(state.data) ?? state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null } };
}

function serializeCache({ clientState, ...envelope }) {
  const queries = [...clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(prepareQuery);
  return JSON.stringify({ ...envelope, clientState: { mutations: [], queries } });
}

/** Persists the last successful data of every query except those with `meta.isTransient`. */
export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queryCache',
    serialize: serializeCache
  }),
  maxAge: Infinity,
  // Change this value when a cached response changes shape; the old cache is then discarded.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient
  }
};
