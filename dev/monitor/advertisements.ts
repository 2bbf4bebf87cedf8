import type { SimulatorControls } from '@/dev/monitor/controls';
import { expandUuid } from '@/dev/monitor/simulatedLink';
import type { Advertisement } from '@/types/bluetooth';

export const MONITOR_ID = 'simulated-pm5-1';
export const DISTANT_MONITOR_ID = 'simulated-pm5-2';

const NAME_SUFFIXES = { rowErg: ' Row', skiErg: ' Ski', bikeErg: ' Bike' };

const MONITOR_NAME = 'PM5 430123456';

/** Settings with which the app connects to the simulated monitor at launch. */
export const REMEMBERED_MONITOR_SETTINGS = {
  lastMonitorId: MONITOR_ID,
  lastMonitorName: MONITOR_NAME,
};

const UNRELATED_DEVICE: Advertisement = {
  deviceId: 'simulated-speaker',
  name: 'Garage speaker',
  serviceUuids: [],
  rssiDbm: -60,
};

export function listAdvertisements({
  isInRange,
  isFirstGeneration,
  machineType,
}: SimulatorControls): Advertisement[] {
  if (!isInRange) return [UNRELATED_DEVICE];
  const suffix = isFirstGeneration ? '' : NAME_SUFFIXES[machineType];
  const serviceUuids = [expandUuid('0000')];
  return [
    UNRELATED_DEVICE,
    { deviceId: MONITOR_ID, name: MONITOR_NAME + suffix, serviceUuids, rssiDbm: -52 },
    { deviceId: DISTANT_MONITOR_ID, name: `PM5 431987654${suffix}`, serviceUuids, rssiDbm: -88 },
  ];
}
