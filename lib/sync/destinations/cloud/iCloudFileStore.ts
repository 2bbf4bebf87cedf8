import { SyncError } from '@/lib/sync/syncError';
import type { CloudDirectory, CloudFileStore, ICloudContainer } from '@/types/cloud';
import { delay } from '@/utils/delay';
import { getErrorCode } from '@/utils/errorCode';
import { withTimeout } from '@/utils/withTimeout';

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 240;
const OPERATION_TIMEOUT_MS = 120_000;

function createUnavailableError(): SyncError {
  return new SyncError(
    'reconnect',
    'The iCloud container is unavailable',
    'Sign in to iCloud in the Settings app, and turn on iCloud Drive for Pacelane.',
  );
}

/** iOS does not report the end of a download, so the file is polled until it can be read. */
async function downloadFile(container: ICloudContainer, fileName: string): Promise<string> {
  for (let pollCount = 1; ; pollCount += 1) {
    try {
      return await container.readFile(fileName);
    } catch (error) {
      if (pollCount === MAX_POLL_COUNT) throw error;
    }
    // The request can fail just after installation, so each poll repeats it.
    await container.startDownload(fileName).catch(() => undefined);
    await delay(POLL_INTERVAL_MS);
  }
}

export function createICloudFileStore(container: ICloudContainer): CloudFileStore {
  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (!(await container.isAvailable())) throw createUnavailableError();
    try {
      return await withTimeout(operation(), OPERATION_TIMEOUT_MS);
    } catch (error) {
      if (getErrorCode(error) === 'ERR_DIRECTORY_NOT_FOUND') throw createUnavailableError();
      throw new SyncError('retry', String(error));
    }
  }

  const directory: CloudDirectory = {
    async listFiles() {
      const files = await runOperation(() => container.listFiles());
      return files.map((file) => ({ ...file, id: file.name }));
    },
    readFile: (fileName) => runOperation(() => downloadFile(container, fileName)),
    writeFile: (fileName, content) => runOperation(() => container.writeFile(fileName, content)),
    deleteFile: (fileName) => runOperation(() => container.deleteFile(fileName)),
  };

  return {
    name: 'iCloud backup',
    shortName: 'iCloud',
    allowsHealthData: false,
    // iOS owns the account: the app can neither name it nor sign out of it.
    connect: () => runOperation(async () => ({ id: container.kind, label: null })),
    disconnect: async () => undefined,
    getDirectory: () => directory,
  };
}
