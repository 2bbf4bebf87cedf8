import { createAppStoreBilling } from '@/lib/billing/appStoreBilling';

const YEARLY_PRODUCT = {
  id: 'pacelane.pro.yearly',
  displayPrice: '19,99 €',
  price: 19.99,
  isFamilyShareable: true,
  isEligibleForIntroOffer: true,
  freeTrial: { count: 2, unit: 'week' },
};

function getProducts(storeProducts) {
  return createAppStoreBilling({ getProducts: async () => storeProducts }).getProducts();
}

function getEntitlement(transactions) {
  return createAppStoreBilling({
    getCurrentEntitlements: async () => transactions,
  }).getEntitlement();
}

test('converts a StoreKit product', async () => {
  expect(await getProducts([YEARLY_PRODUCT])).toEqual([
    {
      id: 'pacelane.pro.yearly',
      period: 'year',
      displayPrice: '19,99 €',
      price: 19.99,
      isFamilyShareable: true,
      trial: { count: 2, unit: 'week' },
    },
  ]);
});

test('lists the yearly product first', async () => {
  const products = await getProducts([
    { ...YEARLY_PRODUCT, id: 'pacelane.pro.monthly' },
    YEARLY_PRODUCT,
  ]);

  expect(products.map(({ period }) => period)).toEqual(['year', 'month']);
});

test.each([
  ['the account is ineligible', { isEligibleForIntroOffer: false }],
  ['the product has none', { freeTrial: undefined }],
])('offers no trial when %s', async (_condition, changes) => {
  const [product] = await getProducts([{ ...YEARLY_PRODUCT, ...changes }]);

  expect(product.trial).toBeNull();
});

test('converts a trial transaction', async () => {
  const transaction = { productId: 'pacelane.pro.monthly', expiresAt: 4e12, isFreeTrial: true };

  expect(await getEntitlement([transaction])).toEqual({
    active: true,
    productId: 'pacelane.pro.monthly',
    expiresAt: 4e12,
    inTrial: true,
    isSuspended: false,
  });
});

test('is active during a grace period, when expiresAt has passed', async () => {
  const transaction = { productId: 'pacelane.pro.yearly', expiresAt: 1, isFreeTrial: false };

  expect((await getEntitlement([transaction])).active).toBe(true);
});

test('is inactive without a transaction for a Pro product', async () => {
  expect((await getEntitlement([{ productId: 'other', isFreeTrial: false }])).active).toBe(false);
});
