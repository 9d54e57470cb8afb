// The interface to the app store's billing. An entry point may pass an implementation to `App` as
// `services.billing`; without one, Store says that purchases aren't available. See docs/billing.md.

/**
 * @typedef {object} PackPrice
 * @property {string} productId
 * @property {string} displayPrice the store's localized text, such as "$4.99"
 * @property {number} price in major units, such as 4.99
 * @property {string} currency an ISO 4217 code
 */

/**
 * @typedef {object} Receipt
 * @property {string} id identifies the transaction, even if the store signs it again
 * @property {'app_store' | 'google_play'} store
 * @property {string} productId
 * @property {string} token the signed transaction (App Store) or purchase token (Google Play)
 */

/**
 * @typedef {object} Billing
 * @property {(productIds: string[]) => Promise<PackPrice[]>} listPacks
 * @property {(productId: string, options: { accountToken: string }) => Promise<Receipt | null>} purchase
 *   resolves to null if the user cancels
 * @property {() => Promise<Receipt[]>} listUnfinishedPurchases
 * @property {(receipt: Receipt) => Promise<void>} finishPurchase
 */

export {};
