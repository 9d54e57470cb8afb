import { apiClient, RETRY_WRITE } from './client';

/** @returns {Promise<import('./schema').components['schemas']['UserResponse']>} */
export async function fetchMe() {
  const { data } = await apiClient.get('/me');
  return data;
}

export async function updateRole(role) {
  await apiClient.patch('/me', { role }, RETRY_WRITE);
}

/** Ends the user's other sessions. */
export async function changePassword({ currentPassword, newPassword }) {
  await apiClient.post('/me/password', { currentPassword, newPassword });
}

export async function deleteAccount() {
  await apiClient.delete('/me');
}
