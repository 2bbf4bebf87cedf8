import { createGoogleAccount } from '@/lib/device/googleAccount';
import { healthConnectStore } from '@/lib/device/healthConnectStore';
import type { AppServices } from '@/types/services';

export function createPlatformServices(): Pick<AppServices, 'healthStore' | 'cloudProvider'> {
  return { healthStore: healthConnectStore, cloudProvider: createGoogleAccount() };
}
