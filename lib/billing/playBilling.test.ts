import { createMemorySettingsStorage } from '@/dev/storage/memoryStorage';
import { createPlayBilling } from '@/lib/billing/playBilling';

const NOW = Date.parse('2027-01-08T07:00:00Z');
const YEARLY_ID = 'pacelane.pro.yearly';
const PAID_PHASE = { formattedPrice: '£19.99', priceMicros: 19_990_000, billingPeriod: 'P1Y' };
const FREE_PHASE = { formattedPrice: 'Free', priceMicros: 0, billingPeriod: 'P2W' };
const BASE_PLAN = { productId: YEARLY_ID, offerId: null, offerToken: 'base', phases: [PAID_PHASE] };
const TRIAL_OFFER = {
  productId: YEARLY_ID,
  offerId: 'trial',
  offerToken: 'trial',
  phases: [FREE_PHASE, PAID_PHASE],
};
const PURCHASE = {
  productId: YEARLY_ID,
  purchaseToken: 'token',
  purchasedAt: NOW,
  state: 'purchased',
  isAcknowledged: false,
  isSuspended: false,
};

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function createFixture({
  offers = [BASE_PLAN, TRIAL_OFFER],
  purchase = {},
  responseCode = 0,
} = {}) {
  const purchases = [{ ...PURCHASE, ...purchase }];
  const play = {
    packageName: 'app.pacelane',
    getOffers: async () => offers,
    getPurchases: async () => purchases,
    purchase: jest.fn(async () => ({
      responseCode,
      purchases: responseCode === 0 ? purchases : [],
    })),
    acknowledgePurchase: jest.fn(async () => undefined),
  };
  return { play, billing: createPlayBilling(play, createMemorySettingsStorage()) };
}

describe('products', () => {
  test('shows the recurring price with the trial', async () => {
    expect(await createFixture().billing.getProducts()).toEqual([
      {
        id: YEARLY_ID,
        period: 'year',
        displayPrice: '£19.99',
        price: 19.99,
        trial: { count: 2, unit: 'week' },
        isFamilyShareable: false,
      },
    ]);
  });

  test('offers no trial when only the base plan is returned', async () => {
    const [product] = await createFixture({ offers: [BASE_PLAN] }).billing.getProducts();

    expect(product.trial).toBeNull();
  });
});

describe('purchase', () => {
  const discountOffer = {
    ...TRIAL_OFFER,
    phases: [{ ...FREE_PHASE, priceMicros: 990_000 }, PAID_PHASE],
  };

  test.each([
    ['the trial over the base plan', [BASE_PLAN, TRIAL_OFFER], 'trial'],
    [
      'the base plan over a discount that the paywall does not state',
      [discountOffer, BASE_PLAN],
      'base',
    ],
  ])('selects %s', async (_description, offers, expectedToken) => {
    const { billing, play } = createFixture({ offers });

    await billing.purchase(YEARLY_ID);

    expect(play.purchase).toHaveBeenCalledWith(YEARLY_ID, expectedToken);
  });

  test.each([
    ['OK', {}, 'purchased'],
    ['a delayed payment', { purchase: { state: 'pending' } }, 'pending'],
    ['USER_CANCELED', { responseCode: 1 }, 'cancelled'],
    ['ITEM_ALREADY_OWNED', { responseCode: 7 }, 'purchased'],
  ])('maps %s to its outcome', async (_response, options, expectedOutcome) => {
    expect(await createFixture(options).billing.purchase(YEARLY_ID)).toBe(expectedOutcome);
  });

  test.each(['pending', 'purchased'])('sells no second plan while one is %s', async (state) => {
    const { billing, play } = createFixture({
      purchase: { productId: 'pacelane.pro.monthly', state },
    });

    await billing.purchase(YEARLY_ID);

    expect(play.purchase).not.toHaveBeenCalled();
  });

  test('rejects on any other response code', async () => {
    const { billing } = createFixture({ responseCode: 3 });

    await expect(billing.purchase(YEARLY_ID)).rejects.toThrow('responseCode = 3');
  });

  test('acknowledges the purchase', async () => {
    const { billing, play } = createFixture();

    await billing.purchase(YEARLY_ID);

    expect(play.acknowledgePurchase).toHaveBeenCalledWith('token');
  });
});

describe('entitlement', () => {
  test.each([
    ['paid', {}, { active: true, isSuspended: false }],
    ['pending', { state: 'pending' }, { active: false, isSuspended: false }],
    ['on hold', { isSuspended: true }, { active: false, isSuspended: true }],
    ['for another product', { productId: 'other' }, { active: false, isSuspended: false }],
  ])('reflects a purchase that is %s', async (_description, purchase, expectedEntitlement) => {
    expect(await createFixture({ purchase }).billing.getEntitlement()).toMatchObject(
      expectedEntitlement,
    );
  });

  test.each([
    ['an unacknowledged', {}, 1],
    ['an acknowledged', { isAcknowledged: true }, 0],
    ['a pending', { state: 'pending' }, 0],
  ])(
    'acknowledges only as needed for %s purchase',
    async (_description, purchase, expectedCount) => {
      const { billing, play } = createFixture({ purchase });

      await billing.getEntitlement();

      expect(play.acknowledgePurchase).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('is active although the acknowledgement fails', async () => {
    const { billing, play } = createFixture();
    play.acknowledgePurchase.mockRejectedValue(new Error('Network error'));

    expect((await billing.getEntitlement()).active).toBe(true);
  });

  test.each([
    ['2027-01-22T06:59:00Z', true],
    ['2027-01-22T07:00:00Z', false],
  ])('at %s a two-week trial has inTrial = %s', async (time, expectedInTrial) => {
    const { billing } = createFixture();
    await billing.purchase(YEARLY_ID);

    jest.setSystemTime(Date.parse(time));

    expect((await billing.getEntitlement()).inTrial).toBe(expectedInTrial);
  });
});

test('links to the management page of the subscribed product', () => {
  expect(createFixture().billing.getManagementUrl(YEARLY_ID)).toBe(
    'https://play.google.com/store/account/subscriptions?sku=pacelane.pro.yearly&package=app.pacelane',
  );
});
