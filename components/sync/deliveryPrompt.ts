import { format } from 'date-fns/format';

import { MIN_LOGBOOK_DISTANCE_M, MIN_LOGBOOK_DURATION_S } from '@/lib/sync/shortWorkout';
import type { Delivery, SyncJob } from '@/types/sync';

interface DeliveryPrompt {
  actionLabel: string;
  explanation: string | null;
}

function explainFailure({ state, errorKind, userMessage, nextTryAt, operation }: SyncJob): string {
  const subject = operation === 'update' ? 'Your latest change' : 'This row';
  if (state === 'pending') {
    return `${subject} didn’t get through. Trying again at ${format(nextTryAt, 'HH:mm')}.`;
  }
  if (userMessage !== null) return userMessage;
  return errorKind === 'rejected'
    ? `${subject} wasn’t accepted.`
    : `${subject} didn’t get through after several tries.`;
}

/** Returns null when the rower has nothing to do. */
export function getDeliveryPrompt({ status, job }: Delivery): DeliveryPrompt | null {
  switch (status) {
    case 'needsReconnect':
      return { actionLabel: 'Reconnect', explanation: job && job.userMessage };
    case 'failed':
      return { actionLabel: 'Retry', explanation: job && explainFailure(job) };
    case 'retrying':
      return { actionLabel: 'Retry now', explanation: job && explainFailure(job) };
    case 'notSent':
      return { actionLabel: 'Send', explanation: null };
    case 'tooShort':
      return {
        actionLabel: 'Send anyway',
        explanation: `Rows under ${MIN_LOGBOOK_DISTANCE_M} m or ${MIN_LOGBOOK_DURATION_S} seconds aren’t sent to the Logbook automatically.`,
      };
    default:
      return null;
  }
}
