import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ACTIVITY_KEY } from './useActivity';
import { PROJECTS_KEY } from './useDraftProject';
import { GENERATIONS_KEY } from './useGenerations';
import { useIsOnline } from './useIsOnline';
import { ME_KEY } from './useMe';
import { useSessionStore } from './useSession';
import { subscribeToEvents } from '../network/events';

const QUERY_KEYS_BY_EVENT_TYPE = {
  generation: [GENERATIONS_KEY, ME_KEY, ACTIVITY_KEY],
  project: [PROJECTS_KEY],
  payment: [ME_KEY, ACTIVITY_KEY]
};

/** Refetches a resource as soon as the server reports a change. Polling covers missed events. */
export function useServerEvents() {
  const queryClient = useQueryClient();
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    return subscribeToEvents(token, ({ type }) => {
      for (const queryKey of QUERY_KEYS_BY_EVENT_TYPE[type] ?? []) {
        queryClient.invalidateQueries({ queryKey });
      }
    });
  }, [isOnline, queryClient, token]);
}
