import { install as installFakeTimers } from '@sinonjs/fake-timers';

type FakeClock = ReturnType<typeof installFakeTimers>;

/** Runs `operation` in virtual time that starts at `now` and moves only through `clock`. */
export async function runWithFakeTimers<Result>(
  now: number,
  operation: (clock: FakeClock) => Promise<Result>,
): Promise<Result> {
  const clock = installFakeTimers({
    now,
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  try {
    return await operation(clock);
  } finally {
    clock.uninstall();
  }
}
