import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';

import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { Button } from '@/components/ui/button';
import { useRuntime } from '@/lib/hooks/useRuntime';

const BUTTON_CLASSES = 'min-w-[132px]';

export function StopButton(): ReactElement {
  const { recorder } = useRuntime();
  const { phase, isStorageFailing } = useLiveWorkout();

  function stopWorkout(): void {
    void recorder.stopWorkout();
    void notificationAsync(NotificationFeedbackType.Success);
  }

  if (phase === 'finished' && isStorageFailing) {
    return (
      <Button
        label="Save again"
        className={BUTTON_CLASSES}
        onPress={() => recorder.stopWorkout()}
      />
    );
  }
  return (
    <Button
      label="Stop"
      variant="secondary"
      icon={Square}
      isIconFilled
      isBusy={phase === 'finished'}
      className={BUTTON_CLASSES}
      onPress={stopWorkout}
    />
  );
}
