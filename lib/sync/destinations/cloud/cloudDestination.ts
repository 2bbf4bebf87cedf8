import { type Backup, encodeBackup, getBackupFileName } from '@/lib/export/backupFile';
import type { CloudFileStore } from '@/types/cloud';
import type { SendContext, SyncDestination } from '@/types/sync';
import type { WorkoutRecord } from '@/types/workout';

/** `heartRateSource` stays, which tells a restore that there is heart rate to read back. */
function omitHealthData({ record, remoteCopies }: Backup): Backup {
  const { workout, splits, strokes } = record;
  return {
    record: {
      workout: { ...workout, avgHr: null, maxHr: null },
      splits: splits.map((split) => ({ ...split, avgHr: null })),
      strokes: strokes.map((stroke) => ({ ...stroke, hr: null })),
    },
    // A restore needs to know that Apple Health holds the workout, but not HealthKit's id for it.
    remoteCopies: remoteCopies.map((copy) =>
      copy.destination === 'health' ? { ...copy, remoteId: workout.id } : copy,
    ),
  };
}

/** Keeps one backup file for each workout. The remote id is the file's name. */
export function createCloudDestination(fileStore: CloudFileStore): SyncDestination {
  function writeBackup(
    fileName: string,
    record: WorkoutRecord,
    { accountId, remoteCopies }: SendContext,
  ): Promise<void> {
    const backup = { record, remoteCopies };
    const content = encodeBackup(fileStore.allowsHealthData ? backup : omitHealthData(backup));
    return fileStore.getDirectory(accountId).writeFile(fileName, content);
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
    remove: (fileName, accountId) => fileStore.getDirectory(accountId).deleteFile(fileName),
    findRemoteId: async (workout) => getBackupFileName(workout.id),
  };
}
