import { i18n } from '../locales';

// The ISO 4217 currencies whose minor unit is not a hundredth. `Intl` cannot supply this: it knows
// how many digits are customary, which differs for IDR, HUF and others.
const ZERO_DIGIT_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND';

function getMinorUnitDigits(currency) {
  if (ZERO_DIGIT_CURRENCIES.split(' ').includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.split(' ').includes(currency) ? 3 : 2;
}

/** `amount` is in major units. */
export function formatMoney(amount, currency) {
  return new Intl.NumberFormat(i18n.language, { style: 'currency', currency }).format(amount);
}

/** Returns null if the store reported no price. */
export function formatPaymentAmount({ amountMinor, currency }) {
  if (amountMinor === null) return null;
  return formatMoney(amountMinor / 10 ** getMinorUnitDigits(currency), currency);
}

/**
 * Joins the server's `packs` with the store's `prices`, and omits a pack that has no price.
 * `savingPercent` compares the price per credit with the highest one, rounded down.
 */
export function combinePacks(packs, prices) {
  const pricedPacks = packs.flatMap((pack) => {
    const packPrice = prices.find(({ productId }) => productId === pack.productId);
    return packPrice ? [{ ...packPrice, ...pack, unitPrice: packPrice.price / pack.units }] : [];
  });
  const highestUnitPrice = Math.max(...pricedPacks.map(({ unitPrice }) => unitPrice));

  return pricedPacks.map((pack) => ({
    ...pack,
    savingPercent: Math.floor(100 * (1 - pack.unitPrice / highestUnitPrice))
  }));
}
