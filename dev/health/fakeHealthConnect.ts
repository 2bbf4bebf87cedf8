import { createCodedError } from '@/dev/codedError';
import {
  createHealthControls,
  type HealthControls,
  runFaultyWrite,
} from '@/dev/health/healthControls';
import type { HealthConnectRecord, HealthConnectStore } from '@/types/health';

const SDK_STATUS_BY_AVAILABILITY = { unsupported: 1, updateRequired: 2, available: 3 };

export interface FakeHealthConnect extends HealthConnectStore {
  controls: HealthControls;
  recordsByClientId: Map<string, HealthConnectRecord>;
}

/** ISO 8601 times in UTC compare correctly as text. */
function isValidRecord(record: HealthConnectRecord): boolean {
  const samples = record.recordType === 'HeartRate' ? record.samples : [];
  return (
    record.startTime < record.endTime &&
    samples.every(({ time }) => time >= record.startTime && time <= record.endTime) &&
    samples.every(({ beatsPerMinute }) => beatsPerMinute >= 1 && beatsPerMinute <= 300)
  );
}

export function createFakeHealthConnect(controls = createHealthControls()): FakeHealthConnect {
  const recordsByClientId = new Map<string, HealthConnectRecord>();
  let isInitialized = false;

  function getGrants(): Record<string, boolean> {
    if (!isInitialized) throw createCodedError('CLIENT_NOT_INITIALIZED');
    return controls.getState().grants;
  }

  function storeRecord(record: HealthConnectRecord): string {
    recordsByClientId.set(record.metadata.clientRecordId, record);
    return `record:${record.metadata.clientRecordId}`;
  }

  return {
    kind: 'healthConnect',
    controls,
    recordsByClientId,
    getSdkStatus: async () => SDK_STATUS_BY_AVAILABILITY[controls.getState().availability],

    async initialize() {
      if (controls.getState().availability !== 'available') {
        throw createCodedError('SERVICE_UNAVAILABLE');
      }
      isInitialized = true;
    },

    async requestPermissions(permissions) {
      const grants = { ...getGrants() };
      for (const { accessType, recordType } of permissions) {
        grants[`${accessType}:${recordType}`] ||= !controls.getState().isRefusing;
      }
      controls.setState({ grants });
    },

    async getGrantedPermissions() {
      return Object.entries(getGrants())
        .filter(([, isGranted]) => isGranted)
        .map(([key]) => key.split(':'))
        .map(([accessType, recordType]) => ({ accessType, recordType }));
    },

    async insertRecords(records) {
      const typeCount = new Set(records.map((record) => record.recordType)).size;
      if (typeCount !== 1) throw new Error(`Expected records of 1 type, received ${typeCount}`);
      if (!getGrants()[`write:${records[0].recordType}`]) {
        throw createCodedError('PERMISSION_ERROR');
      }
      if (!records.every(isValidRecord)) throw createCodedError('ARGUMENT_VALIDATION_ERROR');
      return runFaultyWrite(controls, createCodedError('IO_EXCEPTION'), () =>
        records.map(storeRecord),
      );
    },

    async getLatestWeightKg() {
      if (!getGrants()['read:Weight']) throw createCodedError('PERMISSION_ERROR');
      return controls.getState().weightKg;
    },
  };
}
