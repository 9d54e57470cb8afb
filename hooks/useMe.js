import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../libs/toast';
import { changePassword, fetchMe, updateRole } from '../network/me';

export const ME_KEY = ['me'];

export function useMe() {
  return useQuery({ queryKey: ME_KEY, queryFn: fetchMe });
}

/** A mutation that stays pending until `useMe` has the new role. */
export function useRoleUpdate() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: updateRole,
    // Quick changes reach the server in order.
    scope: { id: 'role' },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ME_KEY }),
    onError: showErrorToast
  });
}

export function usePasswordChange() {
  return useMutation({ mutationFn: changePassword });
}
