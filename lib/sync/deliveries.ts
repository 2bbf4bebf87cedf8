import { listConnections } from '@/lib/db/connectionRepository';
import { listWorkoutJobs } from '@/lib/db/syncJobRepository';
import { findWorkout } from '@/lib/db/workoutRepository';
import { mayHaveRemoteCopy } from '@/lib/sync/queue/jobTransitions';
import { isShortWorkout } from '@/lib/sync/shortWorkout';
import type { SqlReader } from '@/types/database';
import {
  type Connection,
  type Delivery,
  type DeliveryStatus,
  DESTINATION_IDS,
  type SyncJob,
} from '@/types/sync';
import type { Workout } from '@/types/workout';

function getJobStatus(job: SyncJob, connection: Connection, workout: Workout): DeliveryStatus {
  if (job.state === 'failed') return job.errorKind === 'reconnect' ? 'needsReconnect' : 'failed';
  if (job.state === 'pending' && job.attempts > 0) return 'retrying';
  // The copy exists while an update to it is queued.
  if (job.remoteId !== null) {
    return job.destination === 'logbook' && workout.source === 'imported' ? 'imported' : 'sent';
  }
  if (job.state === 'disabled') return connection.enabled ? 'notSent' : 'disabled';
  return job.state === 'inFlight' ? 'sending' : 'pending';
}

function getStatusWithoutJob(
  { destination, enabled }: Connection,
  workout: Workout,
): DeliveryStatus | null {
  if (!enabled || (workout.source === 'imported' && destination !== 'cloud')) return null;
  return destination === 'logbook' && isShortWorkout(workout) ? 'tooShort' : 'notSent';
}

/** The workout's standing at each destination that applies to it. */
export async function listDeliveries(reader: SqlReader, workoutId: string): Promise<Delivery[]> {
  const connections = await listConnections(reader);
  const workout = connections.length === 0 ? null : await findWorkout(reader, workoutId);
  if (workout === null) return [];
  const jobs = await listWorkoutJobs(reader, workoutId);

  return DESTINATION_IDS.flatMap((destination) => {
    const connection = connections.find((candidate) => candidate.destination === destination);
    if (connection === undefined) return [];
    const job = jobs.find((candidate) => candidate.destination === destination) ?? null;
    const status = job
      ? getJobStatus(job, connection, workout)
      : getStatusWithoutJob(connection, workout);
    if (status === null) return [];
    return {
      destination,
      status,
      job,
      isEnabled: connection.enabled,
      mayHaveCopy: job !== null && mayHaveRemoteCopy(job),
    };
  });
}
