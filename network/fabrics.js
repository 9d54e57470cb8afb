import { fetchPage } from './pagination';

/** @typedef {import('./schema').components['schemas']['FabricResponse']} Fabric */

/** @returns {Promise<{ items: Fabric[], nextCursor: string | null }>} */
export function fetchFabrics({ search, colorFamily, opacity, cursor }) {
  return fetchPage('/fabrics', { search: search || null, colorFamily, opacity, cursor });
}
