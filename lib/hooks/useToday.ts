import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { AppLifecycle, Unsubscribe } from '@/types/services';
import { getToday, type LocalDate } from '@/utils/localTime';

/** Timers stop in the background, so `listener` is also called on a return to the foreground. */
function subscribeToMidnight(lifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function notifyAndReschedule(): void {
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, startOfTomorrow().getTime() - Date.now());
    listener();
  }

  notifyAndReschedule();
  const unsubscribe = lifecycle.subscribe(notifyAndReschedule);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Tabs stay mounted for days, so this renders its component again when the date changes. */
export function useToday(): LocalDate {
  const { lifecycle } = useRuntime().services;
  const subscribe = useCallback(
    (listener: () => void) => subscribeToMidnight(lifecycle, listener),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, getToday);
}
