import { requireNativeModule } from 'expo';

import type { WatchConnection, WatchEvent } from '@/types/watch';

interface WatchConnectionModule extends Omit<WatchConnection, 'subscribe'> {
  addListener(name: 'onWatchEvent', listener: (event: WatchEvent) => void): { remove(): void };
}

const nativeModule = requireNativeModule<WatchConnectionModule>('WatchConnection');

export const watchConnection: WatchConnection = {
  getAvailability: () => nativeModule.getAvailability(),
  startCompanion: () => nativeModule.startCompanion(),
  sendMessage: (text) => nativeModule.sendMessage(text),
  subscribe(listener) {
    const subscription = nativeModule.addListener('onWatchEvent', listener);
    return () => subscription.remove();
  },
};
