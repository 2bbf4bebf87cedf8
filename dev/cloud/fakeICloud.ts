import type { FakeCloud } from '@/dev/cloud/fakeCloud';
import { createCodedError } from '@/dev/codedError';
import type { ICloudContainer } from '@/types/cloud';

/** A file that this container did not write is unreadable until its download has been started. */
export function createFakeICloud({ controls, filesById, putFile }: FakeCloud): ICloudContainer {
  const localFileNames = new Set<string>();

  async function applyFault(failureCode: string): Promise<void> {
    const { isSignedOut, fault } = controls.getState();
    if (isSignedOut) throw createCodedError('ERR_DIRECTORY_NOT_FOUND');
    if (fault === 'fail') throw createCodedError(failureCode);
    if (fault === 'hang') await new Promise(() => undefined);
  }

  return {
    kind: 'iCloud',
    isAvailable: async () => !controls.getState().isSignedOut,

    async listFiles() {
      await applyFault('ERR_READ_ERROR');
      return Array.from(filesById.values(), ({ name, sizeBytes }) => ({ name, sizeBytes }));
    },

    async startDownload(fileName) {
      await applyFault('ERR_FILE_NOT_DOWNLOADABLE');
      localFileNames.add(fileName);
    },

    async readFile(fileName) {
      await applyFault('ERR_READ_ERROR');
      const file = filesById.get(fileName);
      if (!file || !localFileNames.has(fileName)) throw createCodedError('ERR_FILE_NOT_FOUND');
      return file.content;
    },

    async writeFile(name, content) {
      await applyFault('ERR_WRITE_ERROR');
      if (controls.getState().fault === 'full') throw createCodedError('ERR_WRITE_ERROR');
      putFile({ name, content });
      localFileNames.add(name);
    },

    async deleteFile(fileName) {
      await applyFault('ERR_DELETE_ERROR');
      filesById.delete(fileName);
    },
  };
}
