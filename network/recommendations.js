import { apiClient, RETRY_WRITE } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RecommendationResponse']>} */
export async function createRecommendation(projectId, direction) {
  const { data } = await apiClient.post('/recommend', { projectId, direction });
  return data;
}

/** @returns {Promise<Schemas['InterpretationResponse']>} */
export async function interpretDirection(direction) {
  const { data } = await apiClient.post('/directions/interpret', { direction }, RETRY_WRITE);
  return data;
}
