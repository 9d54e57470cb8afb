import { usePagedQuery } from './usePagedQuery';
import { fetchLedgerEntries, fetchPayments, fetchQuotaEvents } from '../network/activity';

export const ACTIVITY_KEY = ['activity'];

function useActivityList(name, fetchPage) {
  // Any balance change adds rows, so a list is fetched again whenever its screen opens.
  return usePagedQuery({ queryKey: [...ACTIVITY_KEY, name], fetchPage, staleTime: 0 });
}

/** Loads all three lists together, so that each tab opens at once and is available offline. */
export function useActivityLists() {
  return {
    quota: useActivityList('quota', fetchQuotaEvents),
    ledger: useActivityList('ledger', fetchLedgerEntries),
    payments: useActivityList('payments', fetchPayments)
  };
}
