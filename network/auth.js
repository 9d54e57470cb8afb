import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['SessionResponse']>} */
export async function signIn({ email, password }) {
  const { data } = await apiClient.post('/auth/sign-in', { email, password });
  return data;
}
