// Lets this file import TypeScript modules and plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { THEME_COLORS } from './lib/theme/tokens';
import { version } from './package.json';

const APPLICATION_ID = 'app.pacelane';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

/** Apple's reason codes for the APIs that React Native, SQLite and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

// A compile error in the embedded watchOS app also fails the iPhone build.
const watchOsPlugins = process.env.SKIP_WATCHOS_TARGET === '1' ? [] : ['@bacons/apple-targets'];

const config: ExpoConfig = {
  name: 'Pacelane',
  slug: 'pacelane',
  scheme: 'pacelane',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: THEME_COLORS.dark.primary,
  backgroundColor: THEME_COLORS.dark.background,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationCategoryType: 'public.app-category.healthcare-fitness' },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reason]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: THEME_COLORS.dark.background,
    },
    // Google's cloud backup is not a destination that the rower connected.
    allowBackup: false,
    permissions: [
      'android.permission.health.READ_WEIGHT',
      'android.permission.health.WRITE_DISTANCE',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_HEART_RATE',
      'android.permission.health.WRITE_TOTAL_CALORIES_BURNED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-navigation-bar', { enforceContrast: false }],
    'expo-router',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: THEME_COLORS.dark.background,
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Pacelane uses Bluetooth to connect to your rowing machine’s monitor and record your rows.',
      },
    ],
    ['react-native-cloud-storage', { iCloudContainerEnvironment: 'Production' }],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Pacelane reads your heart rate to show it while you row and to complete rows restored from iCloud. It reads your body weight when you ask it to.',
        healthUpdatePermission:
          'Pacelane saves each row as a workout with its distance, energy and heart rate.',
      },
    ],
    'react-native-health-connect',
    './plugins/withDeviceTransferRules.ts',
    './plugins/withLegacyBluetoothLimit.ts',
    './plugins/withWearCompanion.ts',
    ...watchOsPlugins,
  ],
};

export default config;
