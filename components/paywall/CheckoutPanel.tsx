import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ManageSubscriptionButton } from '@/components/paywall/ManageSubscriptionButton';
import { PlanPicker } from '@/components/paywall/PlanPicker';
import { PurchaseNotice } from '@/components/paywall/PurchaseNotice';
import { describeSubscription } from '@/components/paywall/subscriptionText';
import { usePurchaseFlow } from '@/components/paywall/usePurchaseFlow';
import { navigateBack } from '@/components/shell/navigateBack';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useEntitlement } from '@/stores/entitlementStore';

/** The plans, or the existing subscription, above the restore and legal links. */
export function CheckoutPanel(): ReactElement {
  const entitlement = useEntitlement();
  const flow = usePurchaseFlow();
  const canPurchase = !entitlement.active && !entitlement.isSuspended;
  return (
    <View>
      <View className="gap-3">
        {entitlement.active && (
          <>
            <Notice
              icon={BadgeCheck}
              tone="success"
              title="You’re subscribed"
              message={describeSubscription(entitlement)}
            />
            <Button label="Done" onPress={navigateBack} />
            <ManageSubscriptionButton label="Manage subscription" variant="secondary" />
          </>
        )}
        {entitlement.isSuspended && (
          <>
            <Notice
              icon={CirclePause}
              title="Your subscription is on hold"
              message="Resume it or update your payment method to unlock Pro again."
            />
            <ManageSubscriptionButton label="Manage subscription" />
          </>
        )}
        {canPurchase && (
          <>
            <PurchaseNotice status={flow.status} />
            <PlanPicker flow={flow} />
          </>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center">
        {canPurchase && (
          <Button
            label={flow.status === 'restoring' ? 'Restoring…' : 'Restore purchases'}
            variant="link"
            size="small"
            className="px-2"
            isBusy={flow.status === 'restoring'}
            disabled={flow.status === 'purchasing' || flow.status === 'pending'}
            onPress={flow.restorePurchases}
          />
        )}
        <Button
          label="Terms"
          variant="link"
          size="small"
          className="px-2"
          onPress={() => router.navigate('/terms')}
        />
        <Button
          label="Privacy"
          variant="link"
          size="small"
          className="px-2"
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </View>
  );
}
