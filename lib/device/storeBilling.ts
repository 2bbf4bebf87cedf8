import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStoreBilling } from '@/lib/billing/appStoreBilling';
import { createPlayBilling } from '@/lib/billing/playBilling';
import type { Billing } from '@/types/billing';
import type { SettingsStorage } from '@/types/services';

export function createStoreBilling(settingsStorage: SettingsStorage): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule('StoreBilling'))
    : createPlayBilling(requireNativeModule('StoreBilling'), settingsStorage);
}
