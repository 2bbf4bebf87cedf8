import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

const RULES_NAME = 'data_extraction_rules';

/**
 * From Android 12, `allowBackup: false` disables only the cloud backup.
 * These rules select what a direct transfer to a new phone carries.
 */
const withDeviceTransferRules: ConfigPlugin = (config) => {
  const configWithRulesFile = withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      cpSync(
        join(__dirname, `${RULES_NAME}.xml`),
        join(platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRulesFile, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
};

export default withDeviceTransferRules;
