import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';

import { useDraftStore } from './useDraftStore';
import { ME_KEY } from './useMe';
import { useServices } from './useServices';
import { EMPTY_DRAFT } from '../libs/draft';
import { persistOptions } from '../network/queryClient';

export const useSessionStore = create(() => ({ token: null }));

function createSessionActions(queryClient, { imageProcessor, photoFiles, tokenStore }) {
  async function deleteDraft(nextOwnerId) {
    useDraftStore.setState({ ...EMPTY_DRAFT, ownerId: nextOwnerId });
    photoFiles.deleteAll();
    await imageProcessor.clearCache();
  }

  /** Takes the `{ token, user }` of a sign-in. A draft is kept only if it is this user's. */
  async function startSession({ token, user }) {
    if (useDraftStore.getState().ownerId !== user.id) await deleteDraft(user.id);
    await tokenStore.writeToken(token);
    queryClient.clear();
    queryClient.setQueryData(ME_KEY, user);
    useSessionStore.setState({ token });
  }

  /** Returns to Sign in and keeps the draft. */
  async function expireSession() {
    useSessionStore.setState({ token: null });
    queryClient.clear();
    await Promise.all([tokenStore.deleteToken(), persistOptions.persister.removeClient()]);
  }

  /** Returns to Sign in and deletes every cached page, image and the draft. */
  async function endSession() {
    await expireSession();
    await deleteDraft(null);
  }

  return { startSession, expireSession, endSession };
}

export function useSessionActions() {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMemo(() => createSessionActions(queryClient, services), [queryClient, services]);
}
