/**
 * The wall clock without its backward jumps. `performance.now` would not do: it can stop while the
 * device sleeps. A forward jump cannot be told from a suspension, so it counts as elapsed time.
 */
export interface MonotonicClock {
  getTimeMs(): number;
  /** Converts a value of `getTimeMs` to epoch milliseconds on the current wall clock. */
  convertToTimestamp(timeMs: number): number;
}

export function createMonotonicClock(): MonotonicClock {
  let lastTimestamp = Date.now();
  let offsetMs = 0;

  return {
    getTimeMs() {
      const timestamp = Date.now();
      offsetMs += Math.max(0, lastTimestamp - timestamp);
      lastTimestamp = timestamp;
      return timestamp + offsetMs;
    },
    convertToTimestamp: (timeMs) => timeMs - offsetMs,
  };
}
