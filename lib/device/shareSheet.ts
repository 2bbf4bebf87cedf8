import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/types/services';

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, content }) {
    // The receiving app may read the file after the sheet closes, so it stays in the cache.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
