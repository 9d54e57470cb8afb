import { useMutation } from '@tanstack/react-query';

import { useSessionActions } from './useSession';
import { signIn } from '../network/auth';

export function useSignIn() {
  const { startSession } = useSessionActions();
  return useMutation({ mutationFn: signIn, onSuccess: startSession });
}
