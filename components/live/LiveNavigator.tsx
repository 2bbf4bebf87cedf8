import { router, useNavigationContainerRef, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { navigateBack } from '@/components/shell/navigateBack';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Recorder, RecorderEvent } from '@/types/live';

const LIVE_ROUTE_NAME = 'live';
const SUMMARY_ROUTE_NAME = 'workout/[id]';

/** The stack's screens, the visible one last. Empty during the first render's effects. */
function listRouteNames(navigationRef: ReturnType<typeof useNavigationContainerRef>): string[] {
  if (!navigationRef.isReady()) return [];
  // expo-router nests the app's stack in a single root route.
  const routes = navigationRef.getRootState().routes[0].state?.routes ?? [];
  return routes.map(({ name }) => name);
}

function openLive(routeNames: string[]): void {
  if (!routeNames.includes(LIVE_ROUTE_NAME)) router.navigate('/live');
  else if (routeNames.at(-1) !== LIVE_ROUTE_NAME) router.dismissTo('/live');
}

/** Replaces Live and the Summary beneath it, so that consecutive workouts do not grow the stack. */
function openSummary(routeNames: string[], workoutId: string): void {
  const isLiveVisible = routeNames.at(-1) === LIVE_ROUTE_NAME;
  const href = `/workout/${workoutId}` as const;
  if (isLiveVisible && routeNames.at(-2) === SUMMARY_ROUTE_NAME) router.back();
  if (isLiveVisible || routeNames.at(-1) === SUMMARY_ROUTE_NAME) router.replace(href);
  else router.push(href);
}

/** At launch, the monitor can connect mid-row before the first render. */
function getMissedStartEvent({ store }: Recorder): RecorderEvent | null {
  const { liveWorkout } = store.getState();
  return liveWorkout && { type: 'started', workoutId: liveWorkout.id };
}

/** Opens Live when a workout starts, and its Summary when it is saved. Mounted at the root. */
export function LiveNavigator(): null {
  const { recorder } = useRuntime();
  const navigationRef = useNavigationContainerRef();
  const isLiveVisible = usePathname() === '/live';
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
    if (latestEvent === null || latestEvent === handledEventRef.current) return;
    const { type, workoutId } = latestEvent;
    const routeNames = listRouteNames(navigationRef);
    // A purchase may be in progress on a paywall above Live, so Live closes only once it is visible.
    if (type !== 'started' && routeNames.includes(LIVE_ROUTE_NAME) && !isLiveVisible) return;

    handledEventRef.current = latestEvent;
    if (type === 'started') openLive(routeNames);
    else if (type === 'saved') openSummary(routeNames, workoutId);
    else if (isLiveVisible) navigateBack();
  }, [latestEvent, isLiveVisible, navigationRef]);

  return null;
}
