import { apiClient } from './client';
import { PAGE_SIZE } from '../constants/limits';

/** Resolves to `{ items, nextCursor }`. Null values in `params` are not sent. */
export async function fetchPage(path, params) {
  const { data } = await apiClient.get(path, { params: { limit: PAGE_SIZE, ...params } });
  return data;
}
