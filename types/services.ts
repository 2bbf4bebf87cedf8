import type { BackgroundRunner } from '@/types/background';
import type { Billing } from '@/types/billing';
import type { BluetoothAdapter } from '@/types/bluetooth';
import type { CloudProvider } from '@/types/cloud';
import type { SqlConnection } from '@/types/database';
import type { HealthStore } from '@/types/health';
import type { AuthBrowser, ClientKeys, Fetch, NetworkMonitor } from '@/types/network';
import type { WatchConnection } from '@/types/watch';

export type Unsubscribe = () => void;

export interface SettingsStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
}

/** 0 is Sunday, as in date-fns. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DeviceInfo {
  platform: 'ios' | 'android';
  isTablet: boolean;
  appVersion: string;
  getTimeZone(): string;
  getFirstWeekday(): Weekday;
}

/** Everything outside the app. An entry point builds one and passes it to `AppRoot`. */
export interface AppServices {
  openSqlConnection: () => Promise<SqlConnection>;
  createUuid: () => string;
  device: DeviceInfo;
  lifecycle: AppLifecycle;
  settingsStorage: SettingsStorage;
  shareSheet: ShareSheet;
  billing: Billing;
  bluetooth: BluetoothAdapter;
  watchConnection: WatchConnection;
  backgroundRunner: BackgroundRunner;
  secureStorage: SecureStorage;
  fetch: Fetch;
  network: NetworkMonitor;
  authBrowser: AuthBrowser;
  clientKeys: ClientKeys;
  healthStore: HealthStore;
  cloudProvider: CloudProvider;
}
