import { CloudStorage } from 'react-native-cloud-storage';

import { iCloudQuery } from '@/modules/icloud-query';
import type { ICloudContainer } from '@/types/cloud';

/** Uses the library's default scope: the container's root, which the Files app does not show. */
export const iCloudContainer: ICloudContainer = {
  kind: 'iCloud',
  isAvailable: () => CloudStorage.isCloudAvailable(),
  listFiles: () => iCloudQuery.listFiles(),
  startDownload: (fileName) => iCloudQuery.startDownload(fileName),
  readFile: (fileName) => CloudStorage.readFile(fileName),
  writeFile: (fileName, content) => CloudStorage.writeFile(fileName, content),
  deleteFile: (fileName) => iCloudQuery.deleteFile(fileName),
};
