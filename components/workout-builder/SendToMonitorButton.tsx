import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { StartWorkoutButton } from '@/components/workout-builder/StartWorkoutButton';
import { useMonitorStore } from '@/stores/monitorStore';
import type { WorkoutPlan } from '@/types/plan';

export function SendToMonitorButton({ plan }: { plan: WorkoutPlan | undefined }): ReactElement {
  const isConnected = useMonitorStore((state) => state.status === 'connected');
  return (
    <View className="gap-2">
      <StartWorkoutButton label="Send to monitor" icon={Send} disabled={!isConnected} plan={plan} />
      {!isConnected && (
        <Text variant="caption" className="text-center">
          Connect your rower to send a workout.
        </Text>
      )}
    </View>
  );
}
