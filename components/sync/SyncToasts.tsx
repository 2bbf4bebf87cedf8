import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { DESTINATION_IDS, type SyncDestinations, type SyncJob } from '@/types/sync';
import { joinNames } from '@/utils/format';

// Longer than Strava usually takes to process an upload, so that one toast covers a workout.
const BATCH_DURATION_MS = 3000;

function showBatchToast(jobs: readonly SyncJob[], destinations: SyncDestinations): void {
  const failedJobs = jobs.filter(({ state }) => state === 'failed');
  const reportedJobs = failedJobs.length > 0 ? failedJobs : jobs;
  const names = joinNames(
    DESTINATION_IDS.filter((id) => reportedJobs.some(({ destination }) => destination === id)).map(
      (id) => destinations[id].shortName,
    ),
  );
  if (failedJobs.length === 0) {
    showToast({ type: 'success', title: `Sent to ${names}` });
    return;
  }
  const action = failedJobs.some(({ errorKind }) => errorKind === 'reconnect')
    ? 'Reconnect'
    : 'Retry';
  const isRemoval = failedJobs.every(({ operation }) => operation === 'remove');
  showToast({
    type: 'error',
    title: isRemoval ? `Couldn’t remove a row from ${names}` : `Couldn’t send to ${names}`,
    message: `${action} in Apps & Devices.`,
  });
}

/** Reports finished and failed sends, except over Live. */
export function SyncToasts(): null {
  const { sync } = useRuntime();
  const isLiveVisible = usePathname() === '/live';

  useEffect(() => {
    if (isLiveVisible) return undefined;
    const batch: SyncJob[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = sync.subscribe((event) => {
      if (event.type === 'changed' || event.job.isBacklog) return;
      if (batch.length === 0) {
        timer = setTimeout(
          () => showBatchToast(batch.splice(0), sync.destinations),
          BATCH_DURATION_MS,
        );
      }
      batch.push(event.job);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [sync, isLiveVisible]);

  return null;
}
