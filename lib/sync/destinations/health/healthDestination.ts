import { createAppleHealthDestination } from '@/lib/sync/destinations/health/appleHealthDestination';
import { createHealthConnectDestination } from '@/lib/sync/destinations/health/healthConnectDestination';
import type { HealthStore } from '@/types/health';
import type { SyncDestination } from '@/types/sync';

export function createHealthDestination(store: HealthStore): SyncDestination {
  return store.kind === 'appleHealth'
    ? createAppleHealthDestination(store)
    : createHealthConnectDestination(store);
}
