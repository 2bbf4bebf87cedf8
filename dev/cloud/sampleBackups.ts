import type { FakeCloud } from '@/dev/cloud/fakeCloud';
import { createSampleHistory } from '@/dev/samples/sampleHistory';
import { encodeBackup, getBackupFileName, MAX_BACKUP_SIZE_BYTES } from '@/lib/export/backupFile';

export type SampleFile = Parameters<FakeCloud['putFile']>[0];

/** One truncated file, one in a later format and one above the size limit. */
export const UNREADABLE_BACKUPS: SampleFile[] = [
  { name: '0b6f1c52-7d0e-4a39-9c41-5e2a8f7d3b10.json', content: '{"format":"pacelane-wor' },
  {
    name: '4e9a27d3-1f6b-4c85-b7e2-90d3c1a6f548.json',
    content: '{"format":"pacelane-workout","version":999}',
  },
  {
    name: 'c83d50e7-62a4-4f1d-8b96-2a7e4d09c3f1.json',
    content: '',
    sizeBytes: MAX_BACKUP_SIZE_BYTES + 1,
  },
];

/** The sample history as another phone would have backed it up. */
export function createSampleBackups(dayCount: number): SampleFile[] {
  return createSampleHistory(dayCount).map((record) => ({
    name: getBackupFileName(record.workout.id),
    content: encodeBackup({ record, remoteCopies: [] }),
  }));
}
