import { useQuery } from '@tanstack/react-query';

import { fetchMe } from '../network/me';

export const ME_KEY = ['me'];

export function useMe() {
  return useQuery({ queryKey: ME_KEY, queryFn: fetchMe });
}
