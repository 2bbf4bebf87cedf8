import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeliveryBadge } from '@/components/sync/DeliveryBadge';
import { getDeliveryPrompt } from '@/components/sync/deliveryPrompt';
import { DeliveryPromptRow } from '@/components/sync/DeliveryPromptRow';
import { RemoteCopyLinks } from '@/components/sync/RemoteCopyLinks';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDeliveries } from '@/lib/hooks/useDeliveries';
import { useDeviceNoun } from '@/lib/hooks/useDeviceNoun';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useIsOnline } from '@/stores/syncStore';
import type { Delivery } from '@/types/sync';
import type { Workout } from '@/types/workout';

function SetupPrompt(): ReactElement {
  return (
    <View className="-my-1 flex-row items-center gap-2">
      <Text variant="caption" className="flex-1">
        Send your rows to the Logbook, Strava or a backup as well.
      </Text>
      <Button
        variant="link"
        size="small"
        label="Set up"
        onPress={() => router.navigate('/apps-devices')}
        className="-mr-3"
      />
    </View>
  );
}

export function SyncStatusCard({ workout }: { workout: Workout }): ReactElement {
  const { destinations } = useRuntime().sync;
  const { data: deliveries = [], isSuccess } = useDeliveries(workout.id);
  const deviceNoun = useDeviceNoun();
  const isOnline = useIsOnline();

  function isWaitingForNetwork({ destination, status }: Delivery): boolean {
    const isQueued = status === 'pending' || status === 'retrying';
    return isQueued && !isOnline && destinations[destination].requiresNetwork;
  }

  function hasPrompt(delivery: Delivery): boolean {
    return !isWaitingForNetwork(delivery) && getDeliveryPrompt(delivery) !== null;
  }

  const passiveDeliveries = deliveries.filter((delivery) => !hasPrompt(delivery));
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Icon icon={CircleCheck} color="success" size={18} />
        <Text variant="label" className="shrink">
          Saved on this {deviceNoun}
        </Text>
      </View>
      {passiveDeliveries.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {passiveDeliveries.map((delivery) => (
            <DeliveryBadge key={delivery.destination} delivery={delivery} />
          ))}
        </View>
      )}
      {deliveries.some(isWaitingForNetwork) && (
        <Text variant="caption">
          You’re offline. This row will be sent when you’re back online.
        </Text>
      )}
      {deliveries.filter(hasPrompt).map((delivery) => (
        <DeliveryPromptRow key={delivery.destination} workoutId={workout.id} delivery={delivery} />
      ))}
      {isSuccess && deliveries.length === 0 && <SetupPrompt />}
      <RemoteCopyLinks deliveries={deliveries} />
    </Card>
  );
}
