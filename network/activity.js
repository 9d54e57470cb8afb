import { fetchPage } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['QuotaEventPage']>} */
export function fetchQuotaEvents(cursor) {
  return fetchPage('/quota-events', { cursor });
}

/** @returns {Promise<Schemas['LedgerEntryPage']>} */
export function fetchLedgerEntries(cursor) {
  return fetchPage('/ledger-entries', { cursor });
}

/** @returns {Promise<Schemas['PaymentPage']>} */
export function fetchPayments(cursor) {
  return fetchPage('/payments', { cursor });
}
