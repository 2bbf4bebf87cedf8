import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { StartWorkoutButton } from '@/components/workout-builder/StartWorkoutButton';
import { useMonitorStore } from '@/stores/monitorStore';
import type { WorkoutPlan } from '@/types/plan';

interface SendToMonitorButtonProps {
  plan: WorkoutPlan | undefined;
  onNavigate?: () => void;
}

export function SendToMonitorButton(props: SendToMonitorButtonProps): ReactElement {
  const isConnected = useMonitorStore((state) => state.status === 'connected');
  return (
    <View className="gap-2">
      <StartWorkoutButton label="Send to monitor" icon={Send} disabled={!isConnected} {...props} />
      {!isConnected && (
        <Text variant="caption" className="text-center">
          Connect your rower to send a workout.
        </Text>
      )}
    </View>
  );
}
