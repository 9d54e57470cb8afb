import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';

import { useDraftStore } from './useDraftStore';
import { ME_KEY } from './useMe';
import { useServices } from './useServices';
import { EMPTY_DRAFT } from '../libs/draft';
import { persistOptions } from '../network/queryClient';

export const useSessionStore = create(() => ({ token: null }));

function createSessionActions(queryClient, { imageCache, photoFiles, tokenStore }) {
  function deleteDraft(nextOwnerId) {
    useDraftStore.setState({ ...EMPTY_DRAFT, ownerId: nextOwnerId });
    photoFiles.deleteAll();
  }

  /** Takes the `{ token, user }` of a sign-in. A draft is kept only if it is this user's. */
  async function startSession({ token, user }) {
    if (useDraftStore.getState().ownerId !== user.id) deleteDraft(user.id);
    await tokenStore.writeToken(token);
    queryClient.clear();
    queryClient.setQueryData(ME_KEY, user);
    useSessionStore.setState({ token });
  }

  /** Returns to Sign in, deletes every cached page and image, and keeps the draft. */
  async function expireSession() {
    useSessionStore.setState({ token: null });
    queryClient.clear();
    await Promise.all([
      tokenStore.deleteToken(),
      persistOptions.persister.removeClient(),
      imageCache.clear()
    ]);
  }

  /** Like `expireSession`, and also deletes the draft. */
  async function endSession() {
    await expireSession();
    deleteDraft(null);
  }

  return { startSession, expireSession, endSession };
}

export function useSessionActions() {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMemo(() => createSessionActions(queryClient, services), [queryClient, services]);
}
