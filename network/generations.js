import { apiClient, RETRY_WRITE } from './client';
import { fetchPage } from './pagination';

/** @typedef {import('./schema').components['schemas']['GenerationResponse']} Generation */

/** @returns {Promise<Generation>} the first result again if `idempotencyKey` was used before */
export async function createGeneration(request, idempotencyKey) {
  const { data } = await apiClient.post('/generations', request, {
    ...RETRY_WRITE,
    headers: { 'Idempotency-Key': idempotencyKey }
  });
  return data;
}

/** @returns {Promise<Generation>} */
export async function fetchGeneration(generationId) {
  const { data } = await apiClient.get(`/generations/${generationId}`);
  return data;
}

/** @returns {Promise<{ items: Generation[], nextCursor: string | null }>} */
export function fetchGenerations({ search, projectId, cursor }) {
  return fetchPage('/generations', { search: search || null, projectId, cursor });
}

/** Succeeds if the generation is already deleted. */
export async function deleteGeneration(generationId) {
  try {
    await apiClient.delete(`/generations/${generationId}`, RETRY_WRITE);
  } catch (error) {
    if (error.code !== 'generation_not_found') throw error;
  }
}
