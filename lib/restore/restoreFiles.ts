import { parseBackupFileName } from '@/lib/export/backupFile';
import {
  type FileOutcome,
  findOutcomeWithoutDownload,
  type RestoreContext,
  restoreFileContent,
} from '@/lib/restore/restoreFile';
import { SyncError } from '@/lib/sync/syncError';
import type { CloudDirectory, ListedCloudFile } from '@/types/cloud';

const PARALLEL_DOWNLOAD_COUNT = 6;

export interface RestoreObserver {
  signal: AbortSignal;
  onListed(fileCount: number): void;
  onProcessed(file: ListedCloudFile, outcome: FileOutcome): void;
}

/**
 * Resolves to each file's content, or to null for a file that failed on its own. Rejects when the
 * service is failing as a whole: a full batch failed, or the files can no longer be listed.
 */
async function downloadFiles(
  directory: CloudDirectory,
  files: ListedCloudFile[],
): Promise<(string | null)[]> {
  const contents = await Promise.all(
    files.map((file) => directory.readFile(file.id).catch(() => null)),
  );
  const failureCount = contents.filter((content) => content === null).length;
  if (failureCount === PARALLEL_DOWNLOAD_COUNT) {
    throw new SyncError(
      'retry',
      `Every download of a batch failed, failureCount = ${failureCount}`,
    );
  }
  if (failureCount > 0) await directory.listFiles();
  return contents;
}

/** Restores each backup in `directory` whose workout this device does not hold. */
export async function restoreFiles(
  directory: CloudDirectory,
  context: RestoreContext,
  { signal, onListed, onProcessed }: RestoreObserver,
): Promise<void> {
  const backups = (await directory.listFiles()).flatMap((file) => {
    const workoutId = parseBackupFileName(file.name);
    return workoutId === null ? [] : [{ file, workoutId }];
  });
  onListed(backups.length);

  const neededFiles: ListedCloudFile[] = [];
  for (const { file, workoutId } of backups) {
    if (signal.aborted) return;
    const outcome = await findOutcomeWithoutDownload(context, file, workoutId);
    if (outcome === null) neededFiles.push(file);
    else onProcessed(file, outcome);
  }

  while (neededFiles.length > 0 && !signal.aborted) {
    const files = neededFiles.splice(0, PARALLEL_DOWNLOAD_COUNT);
    const contents = await downloadFiles(directory, files);
    for (const [index, content] of contents.entries()) {
      if (signal.aborted) return;
      const outcome: FileOutcome =
        content === null
          ? { type: 'skipped', reason: 'unavailable' }
          : await restoreFileContent(context, files[index], content);
      onProcessed(files[index], outcome);
    }
  }
}
