const PACKET_TIMEOUT_MS = 10_000;
/** A timer this late means that the process was suspended or the wall clock was changed. */
const MAX_TIMER_LATENESS_MS = 1000;
const RESUME_DELAY_MS = 2000;

interface PacketTimeout {
  recordPacket(): void;
  cancel(): void;
}

/** Calls `onTimeout` once, after 10 s without a packet. A packet only stores a timestamp. */
export function startPacketTimeout(onTimeout: () => void): PacketTimeout {
  let lastPacketAt = Date.now();
  let timer: ReturnType<typeof setTimeout>;

  function scheduleCheck(delayMs: number): void {
    const dueAt = Date.now() + delayMs;
    timer = setTimeout(() => checkTimeout(dueAt), delayMs);
  }

  function checkTimeout(dueAt: number): void {
    const now = Date.now();
    // The wall clock may have been set back.
    lastPacketAt = Math.min(lastPacketAt, now);
    const remainingMs = lastPacketAt + PACKET_TIMEOUT_MS - now;
    if (remainingMs > 0) scheduleCheck(remainingMs);
    // After a suspension, overdue timers can run before the packets that queued up meanwhile.
    else if (now - dueAt > MAX_TIMER_LATENESS_MS) scheduleCheck(RESUME_DELAY_MS);
    else onTimeout();
  }

  scheduleCheck(PACKET_TIMEOUT_MS);
  return {
    recordPacket: () => {
      lastPacketAt = Date.now();
    },
    cancel: () => clearTimeout(timer),
  };
}
