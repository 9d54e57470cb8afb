import { apiClient, RETRY_WRITE } from './client';

/** @typedef {import('./schema').components['schemas']['ProjectResponse']} Project */

const UPLOAD_TIMEOUT_MS = 60_000;

/** Resolves to the `photoKey` of the stored photo. */
export async function uploadPhoto(filePart) {
  const form = new FormData();
  form.append('file', filePart);
  const { data } = await apiClient.post('/uploads', form, {
    ...RETRY_WRITE,
    timeout: UPLOAD_TIMEOUT_MS
  });
  return data.photoKey;
}

/** @returns {Promise<Project>} the existing project if `photoKey` already has one */
export async function createProject(photoKey) {
  const { data } = await apiClient.post('/projects', { photoKey }, RETRY_WRITE);
  return data;
}

/** @returns {Promise<Project>} */
export async function fetchProject(projectId) {
  const { data } = await apiClient.get(`/projects/${projectId}`);
  return data;
}

/** @returns {Promise<Project>} */
export async function updateProject(projectId, changes) {
  const { data } = await apiClient.patch(`/projects/${projectId}`, changes, RETRY_WRITE);
  return data;
}

/** @returns {Promise<import('./schema').components['schemas']['PlacementResponse']>} */
export async function fetchPlacement(projectId, request) {
  const { data } = await apiClient.post(`/projects/${projectId}/placement`, request, RETRY_WRITE);
  return data;
}
