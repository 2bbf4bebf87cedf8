import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/lib/hooks/useRuntime';
import { getToday, type LocalDate } from '@/utils/localTime';

/** Tabs stay mounted for days, so the date is read again when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(useRuntime().services.lifecycle.subscribe, getToday);
}
