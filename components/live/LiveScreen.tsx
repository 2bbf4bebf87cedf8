import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LiveWorkoutProvider } from '@/components/live/LiveWorkoutProvider';
import { LiveWorkoutView } from '@/components/live/LiveWorkoutView';
import { NoLiveWorkout } from '@/components/live/NoLiveWorkout';
import { ThemeScope } from '@/components/ui/theme-scope';

export function LiveScreen(): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <View className="flex-1 bg-background">
        <LiveWorkoutProvider fallback={<NoLiveWorkout />}>
          <LiveWorkoutView />
        </LiveWorkoutProvider>
      </View>
    </ThemeScope>
  );
}
