import type { StoreApi } from 'zustand/vanilla';

import { applyAdvertisement } from '@/lib/monitor/discovery';
import type { Advertisement, BluetoothAdapter } from '@/types/bluetooth';
import type { MonitorConnection, MonitorState } from '@/types/monitor';
import type { Unsubscribe } from '@/types/services';

const SCAN_DURATION_MS = 20_000;

interface ScannerDependencies {
  bluetooth: BluetoothAdapter;
  store: StoreApi<MonitorState>;
  refreshBluetoothState(): Promise<void>;
}

/** Between `startScan` and `stopScan`, a scan also starts whenever Bluetooth becomes usable. */
export function createScanner({
  bluetooth,
  store,
  refreshBluetoothState,
}: ScannerDependencies): Pick<MonitorConnection, 'startScan' | 'stopScan' | 'dispose'> {
  let isRequested = false;
  let activeScan: { stop: Unsubscribe; timer: ReturnType<typeof setTimeout> } | null = null;

  function cancelActiveScan(): void {
    clearTimeout(activeScan?.timer);
    activeScan?.stop();
    activeScan = null;
  }

  function finishScan(scanStatus: MonitorState['scanStatus']): void {
    cancelActiveScan();
    store.setState({ scanStatus });
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    const previousMonitors = store.getState().nearbyMonitors;
    const nearbyMonitors = applyAdvertisement(previousMonitors, advertisement);
    if (nearbyMonitors !== previousMonitors) store.setState({ nearbyMonitors });
  }

  function updateScan(): void {
    if (!isRequested || store.getState().bluetoothState !== 'poweredOn') return finishScan('idle');
    if (activeScan !== null) return;
    store.setState({ scanStatus: 'scanning', nearbyMonitors: [] });
    activeScan = {
      timer: setTimeout(() => finishScan('finished'), SCAN_DURATION_MS),
      stop: bluetooth.startScan(handleAdvertisement, () => finishScan('failed')),
    };
  }

  store.subscribe((state, previousState) => {
    if (state.bluetoothState !== previousState.bluetoothState) updateScan();
  });

  return {
    async startScan() {
      isRequested = true;
      store.setState({ failure: null });
      try {
        await bluetooth.requestPermission();
        await refreshBluetoothState();
        updateScan();
      } catch {
        finishScan('failed');
      }
    },
    stopScan() {
      isRequested = false;
      updateScan();
    },
    dispose: cancelActiveScan,
  };
}
