import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CreditPack'][]>} */
export async function fetchCreditPacks() {
  const { data } = await apiClient.get('/credit-packs');
  return data;
}

/** @returns {Promise<Schemas['PaymentResponse']>} the first result again for a replayed receipt */
export async function verifyReceipt({ store, productId, token }) {
  const { data } = await apiClient.post('/purchases/verify', { store, productId, token });
  return data;
}
