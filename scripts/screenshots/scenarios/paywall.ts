import type { FakeBillingState } from '@/dev/billing/fakeBilling';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { setBillingState } from '@/scripts/screenshots/steps/billing';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';

const TRIAL_LABEL = 'Start 2-week free trial';
const RESTORE_LABEL = 'Restore purchases';

async function openPaywall(app: AppDriver, billing: Partial<FakeBillingState> = {}): Promise<void> {
  await setBillingState(app, billing);
  await app.openRoute('/paywall');
  await app.waitForText('Five more live pages');
}

/** `billing` applies once the prices have loaded. */
async function pressOnPaywall(
  app: AppDriver,
  label: string,
  billing: Partial<FakeBillingState> = {},
): Promise<void> {
  await openPaywall(app);
  await app.waitForText(TRIAL_LABEL);
  await setBillingState(app, billing);
  await app.pressControl(label);
}

const PAYWALL_STATES: Omit<Scenario, 'screen'>[] = [
  { state: 'trial', viewports: ALL_VIEWPORTS, prepare: openPaywall },
  { state: 'no-trial', prepare: (app) => openPaywall(app, { subscription: 'lapsed' }) },
  {
    state: 'long-prices',
    viewports: ['phone', 'smallPhone', 'largeText'],
    async prepare(app) {
      await app.environment.evaluate(async ({ standIns: { billing } }) => {
        const [yearly, monthly] = await billing.getProducts();
        billing.getProducts = async () => [
          { ...yearly, displayPrice: 'Rp 1.349.000,00' },
          { ...monthly, displayPrice: 'Rp 199.000,00' },
        ];
      });
      await openPaywall(app);
    },
  },
  { state: 'loading', prepare: (app) => openPaywall(app, { response: 'slow' }) },
  { state: 'store-unavailable', prepare: (app) => openPaywall(app, { response: 'error' }) },
  { state: 'subscribed', prepare: (app) => openPaywall(app, { subscription: 'trial' }) },
  { state: 'on-hold', prepare: (app) => openPaywall(app, { subscription: 'suspended' }) },
  { state: 'purchasing', prepare: (app) => pressOnPaywall(app, TRIAL_LABEL, { response: 'slow' }) },
  {
    state: 'awaiting-approval',
    prepare: (app) => pressOnPaywall(app, TRIAL_LABEL, { purchaseResult: 'pending' }),
  },
  {
    state: 'cancelled',
    prepare: (app) => pressOnPaywall(app, TRIAL_LABEL, { purchaseResult: 'cancelled' }),
  },
  {
    state: 'failed',
    prepare: (app) => pressOnPaywall(app, TRIAL_LABEL, { purchaseResult: 'refused' }),
  },
  { state: 'nothing-to-restore', prepare: (app) => pressOnPaywall(app, RESTORE_LABEL) },
  {
    state: 'restore-failed',
    prepare: (app) => pressOnPaywall(app, RESTORE_LABEL, { response: 'error' }),
  },
];

export const scenarios: Scenario[] = PAYWALL_STATES.map((state) => ({
  screen: 'paywall',
  ...state,
}));
