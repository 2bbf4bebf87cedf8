import { z } from 'zod/v3';

import type { SecureStorage } from '@/types/services';
import { parseJson } from '@/utils/parseJson';

const credentialsSchema = z.object({
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.number(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

interface CredentialStore {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

/** Stores both tokens as one value, so that an interrupted write cannot separate them. */
export function createCredentialStore(storage: SecureStorage, key: string): CredentialStore {
  // A refresh invalidates the stored refresh token, so a failed write is repeated by `load`.
  let unsavedCredentials: Credentials | null = null;

  async function saveCredentials(credentials: Credentials): Promise<void> {
    unsavedCredentials = credentials;
    await storage.setItem(key, JSON.stringify(credentials));
    unsavedCredentials = null;
  }

  return {
    save: saveCredentials,
    async load() {
      if (unsavedCredentials !== null) await saveCredentials(unsavedCredentials);
      const text = await storage.getItem(key);
      return credentialsSchema.safeParse(parseJson(text ?? '')).data ?? null;
    },
    clear() {
      unsavedCredentials = null;
      return storage.deleteItem(key);
    },
  };
}
