import { openURL } from 'expo-linking';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useStoreName } from '@/lib/hooks/useStoreName';
import { useEntitlement } from '@/stores/entitlementStore';

/** Opens the store's page for changing or cancelling the subscription. */
export function ManageSubscriptionButton(props: ComponentProps<typeof Button>): ReactElement {
  const { billing } = useRuntime().services;
  const storeName = useStoreName();
  const { productId } = useEntitlement();

  function openManagementPage(): void {
    openURL(billing.getManagementUrl(productId)).catch(() =>
      showToast({
        type: 'error',
        title: `Couldn’t open ${storeName}`,
        message: 'Open it yourself and look under Subscriptions.',
      }),
    );
  }

  return <Button aria-label="Manage subscription" onPress={openManagementPage} {...props} />;
}
