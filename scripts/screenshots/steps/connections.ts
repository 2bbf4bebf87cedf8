import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { DestinationId } from '@/types/sync';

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
    for (const destination of [logbook, sharing])
      destination.getAvailability = async () => 'missingKeys';
  });
}
