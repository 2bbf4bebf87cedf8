import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ListedCloudFile } from '@/types/cloud';

export interface FakeCloudFile extends ListedCloudFile {
  content: string;
}

interface FakeCloudState {
  /** iCloud is signed out, or the grant to Google Drive has been withdrawn. */
  isSignedOut: boolean;
  /** `full` affects writes only. */
  fault: 'fail' | 'hang' | 'full' | null;
}

/** The rower's cloud account, which the iCloud and the Google Drive fakes both serve. */
export interface FakeCloud {
  controls: StoreApi<FakeCloudState>;
  /** Least recently modified first. The files do not survive a reload. */
  filesById: Map<string, FakeCloudFile>;
  /** Adds a file, or replaces the one with `id`. */
  putFile(file: { name: string; content: string; id?: string; sizeBytes?: number }): FakeCloudFile;
}

export function createFakeCloud(): FakeCloud {
  const filesById = new Map<string, FakeCloudFile>();
  return {
    controls: createStore<FakeCloudState>(() => ({ isSignedOut: false, fault: null })),
    filesById,
    putFile({ name, content, id = name, sizeBytes = new TextEncoder().encode(content).length }) {
      const file = { id, name, content, sizeBytes };
      filesById.delete(id);
      filesById.set(id, file);
      return file;
    },
  };
}
