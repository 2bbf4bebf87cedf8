import type { FakeBillingState } from '@/dev/billing/fakeBilling';
import type { AppDriver } from '@/scripts/screenshots/appDriver';

export function setBillingState(app: AppDriver, state: Partial<FakeBillingState>): Promise<void> {
  return app.environment.evaluate(
    ({ standIns }, changes) => standIns.billing.store.setState(changes),
    state,
  );
}

export function subscribeToPro(app: AppDriver): Promise<void> {
  return setBillingState(app, { subscription: 'active' });
}
