import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { navigateBack } from '@/components/shell/navigateBack';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Recorder, RecorderEvent } from '@/types/live';

function navigateForEvent({ type, workoutId }: RecorderEvent, isLiveOpen: boolean): void {
  if (type === 'started' && !isLiveOpen) router.navigate('/live');
  if (type === 'discarded' && isLiveOpen) navigateBack();
  if (type === 'saved' && isLiveOpen) router.replace(`/workout/${workoutId}`);
  if (type === 'saved' && !isLiveOpen) router.push(`/workout/${workoutId}`);
}

/** At launch, the monitor can connect mid-row before the first render. */
function getMissedStartEvent({ store }: Recorder): RecorderEvent | null {
  const { liveWorkout } = store.getState();
  return liveWorkout && { type: 'started', workoutId: liveWorkout.id };
}

/** Opens Live when a workout starts, and its Summary when it is saved. Mounted at the root. */
export function LiveNavigator(): null {
  const { recorder } = useRuntime();
  const pathname = usePathname();
  // Events can arrive in a burst after the app was suspended; only the latest one matters.
  const [latestEvent, setLatestEvent] = useState(() => getMissedStartEvent(recorder));
  const handledEventRef = useRef<RecorderEvent | null>(null);

  useEffect(
    () =>
      recorder.subscribe((event) => {
        if (event.type !== 'saved' || event.wasLive) setLatestEvent(event);
      }),
    [recorder],
  );

  useEffect(() => {
    // A purchase may be in progress on the paywall, so navigation waits until it closes.
    if (latestEvent === null || latestEvent === handledEventRef.current || pathname === '/paywall')
      return;
    handledEventRef.current = latestEvent;
    navigateForEvent(latestEvent, pathname === '/live');
  }, [latestEvent, pathname]);

  return null;
}
