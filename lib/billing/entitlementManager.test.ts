import { createFakeBilling } from '@/dev/billing/fakeBilling';
import { createFakeLifecycle } from '@/dev/fakeLifecycle';
import { createMemorySettingsStorage } from '@/dev/storage/memoryStorage';
import { createEntitlementManager } from '@/lib/billing/entitlementManager';
import { TimeoutError } from '@/utils/withTimeout';

const YEARLY_ID = 'pacelane.pro.yearly';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T07:00:00Z') }));

async function startManager(billingState = {}, settingsStorage = createMemorySettingsStorage()) {
  const billing = createFakeBilling('ios');
  billing.store.setState(billingState);
  const lifecycle = createFakeLifecycle();
  const manager = createEntitlementManager({ billing, lifecycle, settingsStorage });
  await jest.advanceTimersByTimeAsync(0);
  return { manager, billing, lifecycle, settingsStorage };
}

test('stores the entitlement that the store reports at launch', async () => {
  const { manager } = await startManager({ subscription: 'trial' });

  expect(manager.store.getState()).toEqual({
    active: true,
    productId: YEARLY_ID,
    expiresAt: Date.parse('2027-01-22T07:00:00Z'),
    inTrial: true,
    isSuspended: false,
    checkedAt: Date.parse('2027-01-08T07:00:00Z'),
  });
});

test.each(['slow', 'error'])(
  'keeps the stored entitlement when the response is %s',
  async (response) => {
    const { settingsStorage } = await startManager({ subscription: 'active' });

    const { manager } = await startManager({ subscription: 'lapsed', response }, settingsStorage);

    expect(manager.store.getState().active).toBe(true);
  },
);

test('stays active past expiresAt while the store is unreachable', async () => {
  const { settingsStorage } = await startManager({ subscription: 'trial' });
  jest.setSystemTime(Date.parse('2027-03-01T07:00:00Z'));

  const { manager } = await startManager({ response: 'error' }, settingsStorage);

  expect(manager.store.getState().active).toBe(true);
});

test('checks again when the app enters the foreground', async () => {
  const { manager, billing, lifecycle } = await startManager({
    subscription: 'active',
    response: 'error',
  });
  billing.store.setState({ response: 'normal' });

  lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(manager.store.getState().active).toBe(true);
});

test('deactivates when a store event reports a lapse', async () => {
  const { manager, billing } = await startManager({ subscription: 'active' });

  billing.store.setState({ subscription: 'lapsed' });
  await jest.advanceTimersByTimeAsync(0);

  expect(manager.store.getState().active).toBe(false);
});

test('ignores a slow response that was requested before a purchase', async () => {
  const { manager, billing } = await startManager({ response: 'slow' });
  billing.store.setState({ response: 'normal' });

  await manager.purchaseProduct(YEARLY_ID);
  await jest.runAllTimersAsync();

  expect(manager.store.getState().active).toBe(true);
});

test('activates after a purchase even if the following query fails', async () => {
  const { manager, billing } = await startManager();
  billing.getEntitlement = () => Promise.reject(new Error('Store unavailable'));

  await manager.purchaseProduct(YEARLY_ID);

  expect(manager.store.getState()).toMatchObject({ active: true, productId: YEARLY_ID });
});

test.each(['pending', 'cancelled'])(
  'stays inactive after a %s purchase',
  async (purchaseResult) => {
    const { manager } = await startManager({ purchaseResult });

    await manager.purchaseProduct(YEARLY_ID);

    expect(manager.store.getState().active).toBe(false);
  },
);

test.each([
  ['active', 'restored'],
  ['lapsed', 'nothingToRestore'],
])('restoring a subscription that is %s returns %s', async (subscription, expectedOutcome) => {
  const { manager } = await startManager({ subscription });

  expect(await manager.restorePurchases()).toBe(expectedOutcome);
});

test('reports a dismissed sign-in prompt as a cancelled restore', async () => {
  const { manager, billing } = await startManager();
  billing.restore = async () => 'cancelled';

  expect(await manager.restorePurchases()).toBe('cancelled');
});

test('fails a restore whose query takes 15 s', async () => {
  const { manager, billing } = await startManager();
  billing.getEntitlement = () => new Promise(() => undefined);

  const result = manager.restorePurchases().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBeInstanceOf(TimeoutError);
});

test('writes nothing after it is disposed', async () => {
  const { manager, settingsStorage } = await startManager({ response: 'slow' });

  manager.dispose();
  await jest.runAllTimersAsync();

  expect(settingsStorage.getString('entitlement')).toBeUndefined();
});
