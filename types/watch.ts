import type { Unsubscribe } from '@/types/services';

export type WatchAvailability = 'notPaired' | 'notInstalled' | 'ready';

export type WatchEvent = { type: 'message'; text: string } | { type: 'availabilityChanged' };

/** A text channel to the companion on the paired watch. docs/watches.md defines the messages. */
export interface WatchConnection {
  getAvailability(): Promise<WatchAvailability>;
  /** Opens the companion and starts its heart rate sensor. */
  startCompanion(): Promise<void>;
  /** Rejects when the watch is unreachable. Messages are never queued. */
  sendMessage(text: string): Promise<void>;
  subscribe(listener: (event: WatchEvent) => void): Unsubscribe;
}
