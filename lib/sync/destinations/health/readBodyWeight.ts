import type { HealthStore } from '@/types/health';

/** Asks for read access first. Resolves to null when it is refused or no weight is stored. */
export async function readBodyWeightKg(store: HealthStore): Promise<number | null> {
  if (store.kind === 'appleHealth') {
    await store.requestAccess({ read: ['Weight'], write: [] });
    return store.getLatestWeightKg();
  }
  await store.initialize();
  await store.requestPermissions([{ accessType: 'read', recordType: 'Weight' }]);
  const permissions = await store.getGrantedPermissions();
  const canRead = permissions.some((permission) => permission.recordType === 'Weight');
  return canRead ? store.getLatestWeightKg() : null;
}
