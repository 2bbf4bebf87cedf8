import { encodeBackup, getBackupFileName } from '@/lib/export/backupFile';
import type { CloudFileStore } from '@/types/cloud';
import type { SendContext, SyncDestination } from '@/types/sync';
import type { WorkoutRecord } from '@/types/workout';

/** `heartRateSource` stays, which tells a restore that there is heart rate to read back. */
function omitHeartRate({ workout, splits, strokes }: WorkoutRecord): WorkoutRecord {
  return {
    workout: { ...workout, avgHr: null, maxHr: null },
    splits: splits.map((split) => ({ ...split, avgHr: null })),
    strokes: strokes.map((stroke) => ({ ...stroke, hr: null })),
  };
}

/** Keeps one backup file for each workout. The remote id is the file's name. */
export function createCloudDestination(fileStore: CloudFileStore): SyncDestination {
  function writeBackup(
    fileName: string,
    record: WorkoutRecord,
    { remoteCopies }: SendContext,
  ): Promise<void> {
    const permittedRecord = fileStore.allowsHealthData ? record : omitHeartRate(record);
    return fileStore.writeFile(fileName, encodeBackup({ record: permittedRecord, remoteCopies }));
  }

  return {
    name: fileStore.name,
    shortName: fileStore.shortName,
    // An iCloud write also succeeds offline, but the row would not be backed up yet.
    requiresNetwork: true,
    getAvailability: async () => 'available',
    connect: fileStore.connect,
    disconnect: fileStore.disconnect,
    async send(record, context) {
      const fileName = getBackupFileName(record.workout.id);
      await writeBackup(fileName, record, context);
      return fileName;
    },
    update: writeBackup,
    remove: fileStore.deleteFile,
    findRemoteId: async (workout) => getBackupFileName(workout.id),
  };
}
