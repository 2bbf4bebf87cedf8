import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';

import type { HealthConnectStore } from '@/types/health';

export const healthConnectStore: HealthConnectStore = {
  kind: 'healthConnect',
  getSdkStatus,
  initialize,
  requestPermissions: requestPermission,
  getGrantedPermissions,
  insertRecords,

  async getLatestWeightKg() {
    const { records } = await readRecords('Weight', {
      timeRangeFilter: { operator: 'before', endTime: new Date().toISOString() },
      ascendingOrder: false,
      pageSize: 1,
    });
    return records[0]?.weight.inKilograms ?? null;
  },
};
