interface ThrottledFunction {
  (): void;
  cancel(): void;
}

/** Runs `callback` at once, then at most once every `intervalMs`, never dropping the last call. */
export function throttle(callback: () => void, intervalMs: number): ThrottledFunction {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPending = false;

  function runPendingCall(): void {
    timer = undefined;
    if (!isPending) return;
    isPending = false;
    timer = setTimeout(runPendingCall, intervalMs);
    callback();
  }

  function requestCall(): void {
    isPending = true;
    if (timer === undefined) runPendingCall();
  }

  return Object.assign(requestCall, { cancel: () => clearTimeout(timer) });
}
