import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ManageSubscriptionButton } from '@/components/paywall/ManageSubscriptionButton';
import { describeSubscription } from '@/components/paywall/subscriptionText';
import { ListRow } from '@/components/ui/list-row';
import { useEntitlement } from '@/stores/entitlementStore';

export function SubscriptionRow(): ReactElement {
  const entitlement = useEntitlement();
  if (!entitlement.active && !entitlement.isSuspended) {
    return (
      <ListRow
        icon={Sparkles}
        title="Pacelane Pro"
        subtitle="Not subscribed · See what you get"
        onPress={() => router.navigate('/paywall')}
      />
    );
  }
  return (
    <ListRow
      icon={Sparkles}
      title="Pacelane Pro"
      subtitle={describeSubscription(entitlement)}
      isSubtitleError={entitlement.isSuspended}
    >
      <ManageSubscriptionButton label="Manage" variant="link" size="small" className="px-0" />
    </ListRow>
  );
}
