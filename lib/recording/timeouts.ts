/** How long after the end of a workout its last split and summary are expected. */
export const AMENDMENT_WINDOW_MS = 5000;

export const RECONNECT_TIMEOUT_MS = 60_000;

export const ABANDON_TIMEOUT_MS = 10 * 60_000;

/** An older heart rate reading counts as no reading. */
export const MAX_READING_AGE_MS = 15_000;

/** The period of the timer that checks timeouts while no packet arrives. */
export const CHECK_INTERVAL_MS = 500;

/** A flush runs at the first check after this delay, so flushes are at most 2 s apart. */
export const FLUSH_DELAY_MS = 2000 - CHECK_INTERVAL_MS;
