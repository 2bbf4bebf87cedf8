import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { WorkoutWriter } from '@/lib/db/workoutWriter';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { Unsubscribe } from '@/types/services';
import { throttle } from '@/utils/throttle';

// An import or a restore saves many workouts a second.
const INVALIDATION_INTERVAL_MS = 250;

interface EventSource {
  subscribe: (listener: () => void) => Unsubscribe;
}

async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would reuse a first fetch that is in flight and has read older data.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function useInvalidationOnEvent(queryKey: QueryKey, source: EventSource): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const invalidate = throttle(
      () => restartQueries(queryClient, queryKey),
      INVALIDATION_INTERVAL_MS,
    );
    const unsubscribe = source.subscribe(invalidate);
    return () => {
      unsubscribe();
      invalidate.cancel();
    };
  }, [queryClient, queryKey, source]);
}

/** A record holds every stroke, so it is read again only when its own workout changes. */
function useRecordInvalidation(workoutWriter: WorkoutWriter): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      workoutWriter.subscribe(({ workoutId }) =>
        restartQueries(queryClient, queryKeys.workoutRecord(workoutId)),
      ),
    [queryClient, workoutWriter],
  );
}

/** Cached queries never expire by age: they are refetched when their tables change. */
export function useQueryInvalidation(): void {
  const { services, sync, workoutAnalyzer, workoutWriter } = useRuntime();
  useRecordInvalidation(workoutWriter);
  useInvalidationOnEvent(queryKeys.workouts, workoutWriter);
  useInvalidationOnEvent(queryKeys.analysis, workoutWriter);
  useInvalidationOnEvent(queryKeys.analysis, workoutAnalyzer);
  useInvalidationOnEvent(queryKeys.sync, workoutWriter);
  useInvalidationOnEvent(queryKeys.sync, sync);
  // The rower can install Health Connect while the app is in the background.
  useInvalidationOnEvent(queryKeys.sync, services.lifecycle);
}
