import Constants from 'expo-constants';
import { DeviceType, deviceType } from 'expo-device';
import { getCalendars, Weekday as CalendarWeekday } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo, Weekday } from '@/types/services';

export const deviceInfo: DeviceInfo = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  isTablet: deviceType === DeviceType.TABLET,
  appVersion: Constants.expoConfig?.version ?? '',
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getFirstWeekday() {
    const firstWeekday = getCalendars()[0].firstWeekday ?? CalendarWeekday.MONDAY;
    return (firstWeekday - CalendarWeekday.SUNDAY) as Weekday;
  },
};
