import { appleHealthStore } from '@/lib/device/appleHealthStore';
import { iCloudContainer } from '@/lib/device/iCloudContainer';
import type { AppServices } from '@/types/services';

/** iOS. Android has its own file, because these libraries exist on one platform only. */
export function createPlatformServices(): Pick<AppServices, 'healthStore' | 'cloudProvider'> {
  return { healthStore: appleHealthStore, cloudProvider: iCloudContainer };
}
