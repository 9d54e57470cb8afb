import { usePagedQuery } from './usePagedQuery';
import { fetchFabrics } from '../network/fabrics';

/** `filters` is `{ search, colorFamily, opacity }`. */
export function useFabrics(filters) {
  return usePagedQuery({
    queryKey: ['fabrics', filters],
    fetchPage: (cursor) => fetchFabrics({ ...filters, cursor }),
    meta: { isTransient: Object.values(filters).some(Boolean) }
  });
}
