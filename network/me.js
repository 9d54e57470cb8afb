import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['UserResponse']>} */
export async function fetchMe() {
  const { data } = await apiClient.get('/me');
  return data;
}
