// The message format of docs/watches.md. targets/watch and targets/wear implement the other side.
import { z } from 'zod/v3';

import { isBehindTarget } from '@/lib/analysis/paceBoat';
import type { LiveWorkout } from '@/types/live';
import { formatDuration, formatMeters, NO_VALUE } from '@/utils/format';
import { parseJson } from '@/utils/parseJson';

const MIN_BPM = 25;
const MAX_BPM = 250;

const watchMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('heartRate'),
    bpm: z.number().int().min(MIN_BPM).max(MAX_BPM),
    sampledAt: z.number(),
    sentAt: z.number(),
  }),
  z.object({ type: z.literal('ping') }),
]);

export type WatchMessage = z.infer<typeof watchMessageSchema>;

export type PhoneMessage =
  | { type: 'workout'; split: string; isBehind: boolean; distance: string; time: string }
  | { type: 'idle' }
  | { type: 'disabled' };

/** Returns undefined when `text` is malformed, of an unknown type or an impossible reading. */
export function parseWatchMessage(text: string): WatchMessage | undefined {
  return watchMessageSchema.safeParse(parseJson(text)).data;
}

/** The figures are sent as text, so that neither companion repeats the formatting rules. */
export function createPhoneMessage(liveWorkout: LiveWorkout | null): PhoneMessage {
  if (liveWorkout === null || liveWorkout.phase === 'finished') return { type: 'idle' };
  const { pace, piece } = liveWorkout;
  return {
    type: 'workout',
    split: pace === null ? NO_VALUE : formatDuration(pace),
    isBehind: isBehindTarget(liveWorkout),
    distance: formatMeters(piece.distanceM),
    time: formatDuration(piece.elapsedS),
  };
}
