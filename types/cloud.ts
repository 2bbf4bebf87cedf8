import type { SyncDestination } from '@/types/sync';

export interface CloudFile {
  name: string;
  sizeBytes: number;
}

/** The app's iCloud container. A rejection's `code` is that of react-native-cloud-storage. */
export interface ICloudContainer {
  kind: 'iCloud';
  /** False when the device has no iCloud account or iCloud Drive is off for the app. */
  isAvailable(): Promise<boolean>;
  /** Includes files from other devices that are not downloaded yet. */
  listFiles(): Promise<CloudFile[]>;
  /** Resolves once the download has been requested, not completed. */
  startDownload(fileName: string): Promise<void>;
  /** Rejects while the file is not downloaded. */
  readFile(fileName: string): Promise<string>;
  /** Overwrites the local copy atomically. iOS uploads it later. */
  writeFile(fileName: string, content: string): Promise<void>;
  /** Also removes a file that is not downloaded. Resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface GoogleUser {
  email: string;
  grantedScopes: string[];
}

/** Google Sign-In, configured for the Drive app data scope. Play services stores the tokens. */
export interface GoogleAccount {
  kind: 'googleDrive';
  /** Resolves to null when the user cancels. */
  signIn(): Promise<GoogleUser | null>;
  signOut(): Promise<void>;
  /** Resolves to null when an interactive sign-in is required. Calls must not overlap. */
  getAccessToken(): Promise<{ email: string; accessToken: string } | null>;
  /** Makes the next `getAccessToken` request a new token. */
  clearAccessToken(accessToken: string): Promise<void>;
}

/** The platform's way into the rower's own cloud storage. */
export type CloudProvider = ICloudContainer | GoogleAccount;

/** `id` identifies the file to `readFile`, since Google Drive permits duplicate names. */
export interface ListedCloudFile extends CloudFile {
  id: string;
}

/** One flat directory of text files in one account. Methods reject with a `SyncError`. */
export interface CloudDirectory {
  listFiles(): Promise<ListedCloudFile[]>;
  readFile(fileId: string): Promise<string>;
  /** Creates the file or replaces its content. */
  writeFile(fileName: string, content: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

/** iCloud or Google Drive. */
export interface CloudFileStore extends Pick<
  SyncDestination,
  'name' | 'shortName' | 'connect' | 'disconnect'
> {
  /** False for iCloud, where App Store guideline 5.1.3 prohibits health data. */
  allowsHealthData: boolean;
  getDirectory(accountId: string): CloudDirectory;
}
