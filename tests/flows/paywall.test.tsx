import { act, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { advanceTime, createTestServices, launchApp, pressControl } from '@/tests/fixtures/app';
import { setSubscription } from '@/tests/fixtures/billing';
import { buildRecord } from '@/tests/fixtures/workouts';

const TRIAL_LABEL = 'Start 2-week free trial';
const STORE_NAME = Platform.select({ ios: 'the App Store', android: 'Google Play' });

function launchWithBilling(billingState = {}, path = '/paywall') {
  const services = createTestServices();
  services.billing.store.setState(billingState);
  return launchApp({ services, path });
}

function setStoreResponse(app, response) {
  act(() => app.services.billing.store.setState({ response }));
}

describe('offer', () => {
  test('preselects the yearly plan, with its price and saving', async () => {
    await launchWithBilling();

    expect(screen.getByRole('radio', { name: 'Yearly, £19.99 a year, Save 44%' })).toBeChecked();
  });

  test('states the renewal terms of the selected plan', async () => {
    await launchWithBilling();

    await pressControl(/^Monthly/, 'radio');

    expect(screen.getByText(/^Then £2.99 a month. Renews automatically/)).toBeOnTheScreen();
  });

  test('promises no trial to a former subscriber', async () => {
    await launchWithBilling({ subscription: 'lapsed' });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  test('advertises family sharing only on the App Store', async () => {
    await launchWithBilling();

    expect(screen.queryAllByText('Share with your family')).toHaveLength(
      Platform.select({ ios: 1, android: 0 }),
    );
  });

  test('counts the saved workouts that Pro would analyse', async () => {
    await launchApp({
      records: [buildRecord({ id: 'a' }), buildRecord({ id: 'b' })],
      path: '/paywall',
    });

    expect(screen.getByText('Works on all 2 rows you have already saved.')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])('links to %s', async (label, expectedPath) => {
    await launchWithBilling();

    await pressControl(label);

    expect(screen).toHavePathname(expectedPath);
  });

  test.each(['active', 'suspended'])(
    'sells nothing while a subscription is %s',
    async (subscription) => {
      await launchWithBilling({ subscription });

      expect(screen.queryByRole('radio')).toBeNull();
      expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
    },
  );
});

describe('slow or failing store', () => {
  test('shows that the prices are loading', async () => {
    await launchWithBilling({ response: 'slow' });

    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
  });

  test('reports the store as unreachable after 15 s', async () => {
    await launchWithBilling({ response: 'slow' });

    await advanceTime(15_000);

    expect(screen.getByText(`Can’t reach ${STORE_NAME}`)).toBeOnTheScreen();
  });

  test('loads the plans on a retry', async () => {
    const app = await launchWithBilling({ response: 'error' });
    setStoreResponse(app, 'normal');

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('starts the trial of the selected plan', async () => {
    const app = await launchWithBilling();
    await pressControl(/^Monthly/, 'radio');

    await pressControl(TRIAL_LABEL);

    expect(app.runtime.entitlement.store.getState()).toMatchObject({
      active: true,
      inTrial: true,
      productId: 'pacelane.pro.monthly',
    });
  });

  test('returns to the screen that opened the paywall', async () => {
    await launchWithBilling({}, '/settings');
    await pressControl(/Pacelane Pro/);

    await pressControl(TRIAL_LABEL);

    expect(screen).toHavePathname('/settings');
  });

  test('accepts no second press while the store responds', async () => {
    const app = await launchWithBilling();
    setStoreResponse(app, 'slow');

    await pressControl(TRIAL_LABEL);

    expect(screen.getByRole('button', { name: `Waiting for ${STORE_NAME}…` })).toBeDisabled();
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The purchase didn’t go through'],
  ])('explains a %s purchase', async (purchaseResult, expectedText) => {
    await launchWithBilling({ purchaseResult });

    await pressControl(TRIAL_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([TRIAL_LABEL, 'Restore purchases'])(
    'disables "%s" while a purchase awaits approval',
    async (name) => {
      await launchWithBilling({ purchaseResult: 'pending' });

      await pressControl(TRIAL_LABEL);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('confirms the subscription when a pending purchase is approved', async () => {
    const app = await launchWithBilling({ purchaseResult: 'pending' });
    await pressControl(TRIAL_LABEL);

    await setSubscription(app, 'trial');

    expect(screen.getByText('You’re subscribed')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('finds a subscription that the launch check missed', async () => {
    const app = await launchWithBilling({ subscription: 'active', response: 'error' });
    setStoreResponse(app, 'normal');

    await pressControl('Restore purchases');

    expect(screen.getByText('You’re subscribed')).toBeOnTheScreen();
  });

  test.each([
    ['normal', 'No subscription to restore'],
    ['error', 'Couldn’t restore your purchases'],
  ])('explains an unsuccessful restore when the response is %s', async (response, expectedText) => {
    await launchWithBilling({ response });

    await pressControl('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('shows the trial, with its end where the store reports one', async () => {
    await launchWithBilling({ subscription: 'trial' }, '/settings');

    const expectedText = Platform.select({
      ios: 'Yearly · Free trial until 22 Jan 2027',
      android: 'Yearly · Free trial',
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the management page of the store', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchWithBilling({ subscription: 'active' }, '/settings');

    await pressControl('Manage subscription');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('/account/subscriptions'));
  });
});
