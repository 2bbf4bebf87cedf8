import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SharedFile, ShareSheet } from '@/types/services';

interface FakeShareSheetState {
  lastSharedFile: SharedFile | null;
  isFailing: boolean;
}

export interface FakeShareSheet extends ShareSheet {
  store: StoreApi<FakeShareSheetState>;
}

export function createFakeShareSheet(): FakeShareSheet {
  const store = createStore<FakeShareSheetState>(() => ({
    lastSharedFile: null,
    isFailing: false,
  }));
  return {
    store,
    async shareFile(file) {
      if (store.getState().isFailing) {
        throw new Error(`Failed to write fileName = ${file.fileName}`);
      }
      store.setState({ lastSharedFile: file });
    },
  };
}
