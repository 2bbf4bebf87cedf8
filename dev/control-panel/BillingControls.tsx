import type { ReactElement } from 'react';

import {
  PURCHASE_RESULTS,
  STORE_RESPONSES,
  SUBSCRIPTION_STATUSES,
} from '@/dev/billing/fakeBilling';
import { StoreFieldControl } from '@/dev/control-panel/StoreFieldControl';
import type { DevEnvironment } from '@/dev/devEnvironment';

export function BillingControls({ standIns }: DevEnvironment): ReactElement {
  const { store } = standIns.billing;
  return (
    <>
      <StoreFieldControl
        title="Subscription"
        store={store}
        field="subscription"
        options={SUBSCRIPTION_STATUSES}
      />
      <StoreFieldControl
        title="Store response"
        store={store}
        field="response"
        options={STORE_RESPONSES}
      />
      <StoreFieldControl
        title="Next purchase"
        store={store}
        field="purchaseResult"
        options={PURCHASE_RESULTS}
      />
    </>
  );
}
