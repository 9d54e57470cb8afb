import { apiClient, getAuthorizationHeaders, RETRY_WRITE } from './client';

/** @typedef {import('./schema').components['schemas']['SessionResponse']} Session */

/** @returns {Promise<Session>} */
export async function signIn({ email, password }) {
  const { data } = await apiClient.post('/auth/sign-in', { email, password });
  return data;
}

/** Sends a verification code. It succeeds even if `email` already has an account. */
export async function signUp({ email, password, role }) {
  await apiClient.post('/auth/sign-up', { email, password, role });
}

export async function requestVerificationCode({ email }) {
  await apiClient.post('/auth/resend-code', { email });
}

/** @returns {Promise<Session>} */
export async function verifyEmail({ email, code, password }) {
  const { data } = await apiClient.post('/auth/verify-email', { email, code, password });
  return data;
}

export async function requestResetCode({ email }) {
  await apiClient.post('/auth/forgot-password', { email });
}

/** @returns {Promise<Session>} */
export async function resetPassword({ email, code, newPassword }) {
  const { data } = await apiClient.post('/auth/reset-password', { email, code, newPassword });
  return data;
}

/** Takes `token` explicitly, so that the app can discard its session without waiting. */
export async function revokeToken(token) {
  const headers = getAuthorizationHeaders(token);
  await apiClient.post('/auth/sign-out', undefined, { ...RETRY_WRITE, headers });
}
