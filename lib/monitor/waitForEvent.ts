import type { Unsubscribe } from '@/types/services';

interface WaitOptions<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  isExpected(event: Event): boolean;
  timeoutMs: number;
  signal: AbortSignal;
}

/** The next event that satisfies `isExpected`, or null after `timeoutMs` or once `signal` aborts. */
export function waitForEvent<Event>({
  subscribe,
  isExpected,
  timeoutMs,
  signal,
}: WaitOptions<Event>): Promise<Event | null> {
  if (signal.aborted) return Promise.resolve(null);

  return new Promise((resolve) => {
    const timer = setTimeout(cancelWait, timeoutMs);
    const unsubscribe = subscribe((event) => {
      if (isExpected(event)) finishWait(event);
    });
    signal.addEventListener('abort', cancelWait);

    function cancelWait(): void {
      finishWait(null);
    }

    function finishWait(event: Event | null): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', cancelWait);
      resolve(event);
    }
  });
}
