import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getGenerationKey, invalidateGenerationEffects } from './useGenerations';
import { createGeneration } from '../network/generations';

/**
 * A mutation that queues color schemes or a room concept. Repeating a request reuses its
 * idempotency key, so a double tap or a lost response charges once.
 */
export function useAdviceSubmission() {
  const queryClient = useQueryClient();
  const [idempotencyKeys] = useState(() => new Map());

  function submitRequest(request) {
    const requestJson = JSON.stringify(request);
    if (!idempotencyKeys.has(requestJson)) idempotencyKeys.set(requestJson, randomUUID());
    return createGeneration(request, idempotencyKeys.get(requestJson));
  }

  return useMutation({
    mutationFn: submitRequest,
    onSuccess: (generation) =>
      queryClient.setQueryData(getGenerationKey(generation.id), generation),
    onSettled: () => invalidateGenerationEffects(queryClient)
  });
}
