import Watch from 'lucide-react-native/icons/watch';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useLiveWorkoutStore } from '@/stores/liveWorkoutStore';
import { useWatchStore } from '@/stores/watchStore';

/** Renders nothing unless the watch has stopped streaming during the live workout. */
export function WatchLostNotice(): ReactElement | null {
  const { watch } = useRuntime();
  const isLost = useWatchStore((state) => state.isLost);
  const hasStrap = useLiveWorkoutStore(
    ({ liveWorkout }) => liveWorkout?.heartRateSource === 'strap',
  );
  if (!isLost) return null;
  return (
    <Notice
      icon={Watch}
      title="Watch signal lost"
      message={hasStrap ? 'Using your heart rate strap.' : 'Your row is still recording.'}
      className="py-1.5 pr-1"
    >
      <IconButton icon={X} label="Dismiss" color="muted-foreground" onPress={watch.clearReading} />
    </Notice>
  );
}
