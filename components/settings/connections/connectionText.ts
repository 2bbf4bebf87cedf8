import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

import type { Availability, ConnectionStatus, DestinationId } from '@/types/sync';
import { formatCount, joinDetails } from '@/utils/format';

/** A longer account label, such as an email address, gets its own line. */
const MAX_INLINE_LABEL_LENGTH = 14;

export const UNAVAILABLE_TEXT: Record<Exclude<Availability, 'available'>, string> = {
  missingKeys: 'Not available in this build',
  unsupported: 'Not available on this device',
  updateRequired: 'Needs installing or updating',
};

const PURPOSES: Record<DestinationId, string> = {
  logbook: 'Results, splits and strokes',
  health: 'Workouts, distance and energy',
  sharing: 'Share rows with your friends',
  cloud: 'Keep a copy of every row',
};

/** "today 06:50" or "7 Jan 2027" */
export function formatSentAt(sentAt: number): string {
  return format(sentAt, isToday(sentAt) ? "'today' HH:mm" : 'd MMM yyyy');
}

export function needsAttention({ availability, state, failedCount }: ConnectionStatus): boolean {
  return (
    availability === 'available' &&
    (state === 'needsReconnect' || (state === 'on' && failedCount > 0))
  );
}

function describeProgress({
  destination,
  sentCount,
  waitingCount,
  failedCount,
  lastSentAt,
  earlierWorkoutCount,
}: ConnectionStatus): string {
  if (failedCount > 0) return `${formatCount(failedCount, 'row')} failed`;
  if (waitingCount > 0) return `${formatCount(waitingCount, 'row')} waiting`;
  if (sentCount === 0) return 'Connected';
  if (destination === 'cloud') {
    return joinDetails([
      formatCount(sentCount, 'row'),
      lastSentAt !== null && formatSentAt(lastSentAt),
    ]);
  }
  return earlierWorkoutCount === 0 ? 'All rows sent' : `${formatCount(sentCount, 'row')} sent`;
}

export function describeConnection(status: ConnectionStatus): string {
  const { destination, availability, state, accountLabel, waitingCount } = status;
  if (availability !== 'available') return UNAVAILABLE_TEXT[availability];
  if (state === 'disconnected') return PURPOSES[destination];
  if (state === 'needsReconnect') {
    return joinDetails([
      destination === 'health' ? 'No access' : 'Signed out',
      waitingCount > 0 && `${formatCount(waitingCount, 'row')} waiting`,
    ]);
  }
  const stateText = state === 'off' ? 'Off' : describeProgress(status);
  const isLabelLong = accountLabel !== null && accountLabel.length > MAX_INLINE_LABEL_LENGTH;
  return isLabelLong ? `${accountLabel}\n${stateText}` : joinDetails([accountLabel, stateText]);
}

export function describeDisconnection({ waitingCount, failedCount }: ConnectionStatus): string {
  const unsentCount = waitingCount + failedCount;
  const unsentText =
    unsentCount > 0 ? `, including the ${formatCount(unsentCount, 'row')} still waiting` : '';
  return `No more rows will be sent${unsentText}. Those already sent stay there, and every row stays in your History.`;
}
