import { ADVERTISED_SERVICE_IDS, getMonitorUuid } from '@/lib/monitor/uuids';
import type { Advertisement } from '@/types/bluetooth';
import type { NearbyMonitor } from '@/types/monitor';

const MODEL_NAME = 'PM5';
const SERVICE_UUIDS = ADVERTISED_SERVICE_IDS.map(getMonitorUuid);
/** Smaller changes are noise, and would render the list for every advertisement. */
const MIN_RSSI_CHANGE_DB = 5;

// Firmware versions differ in which of these they advertise, so any one is sufficient.
function isMonitor({ name, serviceUuids }: Advertisement): boolean {
  return name?.startsWith(MODEL_NAME) || serviceUuids.some((uuid) => SERVICE_UUIDS.includes(uuid));
}

/** `monitors` with `advertisement` applied, or the same array if nothing visible changes. */
export function applyAdvertisement(
  monitors: NearbyMonitor[],
  advertisement: Advertisement,
): NearbyMonitor[] {
  if (!isMonitor(advertisement)) return monitors;

  const previous = monitors.find(({ id }) => id === advertisement.deviceId);
  const updated: NearbyMonitor = {
    id: advertisement.deviceId,
    name: advertisement.name?.trim().replace(/ Row$/, '') || previous?.name || MODEL_NAME,
    rssiDbm: advertisement.rssiDbm ?? previous?.rssiDbm ?? null,
  };
  if (previous === undefined) return [...monitors, updated];

  const rssiChangeDb = Math.abs((updated.rssiDbm ?? 0) - (previous.rssiDbm ?? 0));
  if (updated.name === previous.name && rssiChangeDb < MIN_RSSI_CHANGE_DB) return monitors;
  return monitors.map((monitor) => (monitor === previous ? updated : monitor));
}
