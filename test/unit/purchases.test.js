import { combinePacks, formatPaymentAmount } from '../../libs/purchases';

const PACKS = [
  { productId: 'credits_10', units: 10 },
  { productId: 'credits_30', units: 30 }
];

function createPrice(productId, price) {
  return { productId, displayPrice: `$${price}`, price, currency: 'USD' };
}

test.each([
  [499, 'USD', '$4.99'],
  [300, 'JPY', '¥300'],
  [1500, 'KWD', 'KWD\u00a01.500'],
  [7_900_000, 'IDR', expect.stringMatching(/^IDR\s79,000(\.00)?$/)],
  [null, null, null]
])('%s minor units of %s read as expected', (amountMinor, currency, expected) => {
  expect(formatPaymentAmount({ amountMinor, currency })).toEqual(expected);
});

test("packs keep the server's order, and a saving is never overstated", () => {
  const prices = [createPrice('credits_30', 11.99), createPrice('credits_10', 4.99)];

  expect(combinePacks(PACKS, prices)).toMatchObject([
    { units: 10, displayPrice: '$4.99', savingPercent: 0 },
    { units: 30, displayPrice: '$11.99', savingPercent: 19 }
  ]);
});

test('a pack that only the server or only the store knows is not offered', () => {
  const prices = [createPrice('credits_30', 11.99), createPrice('credits_500', 99)];

  expect(combinePacks(PACKS, prices).map(({ productId }) => productId)).toEqual(['credits_30']);
});
