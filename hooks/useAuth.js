import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useSessionActions, useSessionStore } from './useSession';
import { showToast } from '../libs/toast';
import {
  requestResetCode,
  requestVerificationCode,
  resetPassword,
  revokeToken,
  signIn,
  signUp,
  verifyEmail
} from '../network/auth';
import { deleteAccount } from '../network/me';

function useSessionStart(mutationFn) {
  const { startSession } = useSessionActions();
  return useMutation({ mutationFn, onSuccess: startSession });
}

export function useSignIn() {
  return useSessionStart(signIn);
}

export function useSignUp() {
  return useMutation({ mutationFn: signUp });
}

export function useVerificationCodeRequest() {
  return useMutation({ mutationFn: requestVerificationCode });
}

export function useEmailVerification() {
  return useSessionStart(verifyEmail);
}

export function useResetCodeRequest() {
  return useMutation({ mutationFn: requestResetCode });
}

export function usePasswordReset() {
  return useSessionStart(resetPassword);
}

/** Returns a function that asks for confirmation and then signs out, offline too. */
export function useSignOut() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { endSession } = useSessionActions();
  const revocation = useMutation({ mutationFn: revokeToken });

  return async function confirmSignOut() {
    const isConfirmed = await dialogs.confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.submit'),
      cancelLabel: t('common.cancel'),
      isDestructive: true
    });
    if (!isConfirmed) return;
    revocation.mutate(useSessionStore.getState().token);
    await endSession();
  };
}

export function useAccountDeletion(accountId) {
  const { t } = useTranslation();
  const { receiptStore } = useServices();
  const { endSession } = useSessionActions();

  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await endSession();
      await receiptStore.deleteReceipts(accountId);
      showToast(t('deleteAccount.done'), 'success');
    },
    onError: async (error) => {
      // An earlier attempt whose response was lost may have deleted the account.
      if (error.code === 'unauthenticated') await endSession();
    }
  });
}
