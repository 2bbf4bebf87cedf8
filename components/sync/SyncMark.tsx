import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useDeliveries } from '@/lib/hooks/useDeliveries';

/** Renders nothing unless a job of the workout is waiting or has failed. */
export function SyncMark({ workoutId }: { workoutId: string }): ReactElement | null {
  const { data: deliveries = [] } = useDeliveries(workoutId);
  const states = deliveries.map(({ job }) => job?.state);
  const hasFailed = states.includes('failed');
  if (!hasFailed && !states.includes('pending') && !states.includes('inFlight')) return null;

  return (
    <View accessible role="img" aria-label={hasFailed ? 'Sending failed' : 'Waiting to send'}>
      <Icon
        icon={hasFailed ? TriangleAlert : Clock}
        color={hasFailed ? 'destructive' : 'muted-foreground'}
        size={15}
      />
    </View>
  );
}
