import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeliveryBadge } from '@/components/sync/DeliveryBadge';
import { getDeliveryPrompt } from '@/components/sync/deliveryPrompt';
import { useConnectionActions } from '@/components/sync/useConnectionActions';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Delivery } from '@/types/sync';

interface DeliveryPromptRowProps {
  workoutId: string;
  delivery: Delivery;
}

/** A badge with the action that it calls for. Renders nothing if there is none. */
export function DeliveryPromptRow({
  workoutId,
  delivery,
}: DeliveryPromptRowProps): ReactElement | null {
  const { shortName } = useRuntime().sync.destinations[delivery.destination];
  const { connect, isConnecting, sendWorkout } = useConnectionActions(delivery.destination);
  const prompt = getDeliveryPrompt(delivery);
  if (prompt === null) return null;

  return (
    <View>
      <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-1">
        <View className="max-w-full py-1.5">
          <DeliveryBadge delivery={delivery} />
        </View>
        <Button
          variant="link"
          size="small"
          label={prompt.actionLabel}
          aria-label={`${prompt.actionLabel}, ${shortName}`}
          isBusy={isConnecting}
          onPress={() =>
            delivery.status === 'needsReconnect' ? connect() : sendWorkout(workoutId)
          }
          className="justify-end px-0"
        />
      </View>
      {prompt.explanation !== null && (
        <Text variant="caption" className="pt-1">
          {prompt.explanation}
        </Text>
      )}
    </View>
  );
}
