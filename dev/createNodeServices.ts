import { randomUUID } from 'node:crypto';

import { createStandIns, type StandIns } from '@/dev/createStandIns';
import { createFakeLifecycle, type FakeLifecycle } from '@/dev/fakeLifecycle';
import {
  createFaultySqlConnection,
  type FaultySqlConnection,
} from '@/dev/storage/faultySqlConnection';
import { openNodeSqlConnection } from '@/dev/storage/nodeSqlConnection';
import type { AppServices, DeviceInfo } from '@/types/services';

const DEFAULT_DEVICE: DeviceInfo = {
  platform: 'ios',
  isTablet: false,
  appVersion: '1.0.0',
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getFirstWeekday: () => 1,
};

export type NodeServices = AppServices &
  StandIns & { lifecycle: FakeLifecycle; sqlConnection: FaultySqlConnection };

interface NodeServicesOptions {
  device?: Partial<DeviceInfo>;
  /** Defaults to an in-memory database. */
  databasePath?: string;
}

/** The stand-ins with real SQLite, for tests and scripts. */
export function createNodeServices(options: NodeServicesOptions = {}): NodeServices {
  const device = { ...DEFAULT_DEVICE, ...options.device };
  const sqlConnection = createFaultySqlConnection(openNodeSqlConnection(options.databasePath));
  return {
    ...createStandIns(device.platform),
    sqlConnection,
    openSqlConnection: async () => sqlConnection,
    createUuid: randomUUID,
    device,
    lifecycle: createFakeLifecycle(),
  };
}
