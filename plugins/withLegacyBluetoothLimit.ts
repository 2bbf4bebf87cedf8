import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const LEGACY_PERMISSIONS = ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'];

/** react-native-ble-plx requests these on every Android version, although API 31 replaced them. */
const withLegacyBluetoothLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (LEGACY_PERMISSIONS.includes(attributes['android:name'])) {
        Object.assign(attributes, { 'android:maxSdkVersion': '30' });
      }
    }
    return modConfig;
  });

export default withLegacyBluetoothLimit;
