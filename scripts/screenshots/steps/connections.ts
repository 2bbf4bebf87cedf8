import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { DestinationId } from '@/types/sync';

// A hidden toast stays in the page, so its removal cannot be awaited.
const TOAST_TIMEOUT_MS = 9000;

export function connectDestinations(
  app: AppDriver,
  destinationIds: readonly DestinationId[],
): Promise<void> {
  return app.environment.evaluate(async ({ runtime }, ids) => {
    for (const id of ids) await runtime.sync.connect(id);
  }, destinationIds);
}

export function enableAirplaneMode(app: AppDriver): Promise<void> {
  return app.environment.evaluate(({ standIns }) => standIns.network.setAirplaneMode(true));
}

/** Call before a screen has read the connections. */
export function removeClientKeys(app: AppDriver): Promise<void> {
  return app.environment.evaluate(({ runtime }) => {
    const { logbook, sharing } = runtime.sync.destinations;
    for (const destination of [logbook, sharing]) {
      destination.getAvailability = async () => 'missingKeys';
    }
  });
}

export async function waitForToastDismissal(app: AppDriver): Promise<void> {
  await app.waitForText(/^(Sent|Couldn’t send) to /);
  await app.page.waitForTimeout(TOAST_TIMEOUT_MS);
}
