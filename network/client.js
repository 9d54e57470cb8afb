import { create } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { AppError } from '../libs/errors';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

let session = { getToken: () => null, onTokenRejected: () => {} };

export function configureApiClient({ baseUrl, getToken, onTokenRejected }) {
  apiClient.defaults.baseURL = baseUrl;
  session = { getToken, onTokenRejected };
}

export function getAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns the absolute URL of `path`, a path on the API server. */
export function resolveApiUrl(path) {
  return apiClient.getUri({ url: path });
}

function isTransientFailure(error) {
  return !error.response || error.response.status >= 500;
}

/** Request option for a write that is safe to repeat. Other writes are never retried. */
export const RETRY_WRITE = { 'axios-retry': { retries: 3, retryCondition: isTransientFailure } };

function convertError(error) {
  // A retried request passes through the interceptors once per attempt.
  if (error instanceof AppError) return error;
  if (!error.response) return new AppError('network', { cause: error });
  const { status, data, headers } = error.response;
  const retryDelayMs = Number(headers['retry-after']) * 1000;
  const retryAt = retryDelayMs ? new Date(Date.now() + retryDelayMs).toISOString() : null;
  return new AppError(data?.code ?? 'unknown', { status, retryAt });
}

function isCurrentTokenRejected({ config, response }) {
  const { Authorization } = getAuthorizationHeaders(session.getToken());
  return (
    Authorization !== undefined &&
    response?.data?.code === 'unauthenticated' &&
    config.headers.Authorization === Authorization
  );
}

apiClient.interceptors.request.use((config) => {
  // `false` keeps the header of an earlier attempt, so a retry never acts for another user.
  config.headers.set(getAuthorizationHeaders(session.getToken()), false);
  return config;
});

axiosRetry(apiClient, {
  retries: 2,
  retryCondition: (error) => error.config.method === 'get' && isTransientFailure(error),
  retryDelay: exponentialDelay,
  shouldResetTimeout: true
});

apiClient.interceptors.response.use(undefined, (error) => {
  if (isCurrentTokenRejected(error)) session.onTokenRejected();
  throw convertError(error);
});
