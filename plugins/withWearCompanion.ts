import { type ConfigPlugin, withDangerousMod, withSettingsGradle } from 'expo/config-plugins';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { THEME_COLORS } from '../lib/theme/tokens';

// Only `gradlew -Pwear` includes the module, so that it cannot slow or fail a phone build.
const INCLUDE_STATEMENT =
  "if (startParameter.projectProperties.containsKey('wear')) include ':wear'";

/** Paths from the project root, keyed by their path in the module's resources. */
const SHARED_RESOURCES = {
  'drawable/ic_pacelane.xml':
    'modules/recording-service/android/src/main/res/drawable/ic_pacelane.xml',
  'drawable-nodpi/ic_launcher_foreground.png': 'assets/images/adaptive-icon.png',
  'font/figure.ttf':
    'node_modules/@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf',
};

function createColorResources(): string {
  const elements = Object.entries(THEME_COLORS.dark).map(
    ([token, color]) => `  <color name="${token.replaceAll('-', '_')}">${color}</color>\n`,
  );
  return `<resources>\n${elements.join('')}</resources>\n`;
}

function writeWearModule(projectRoot: string, moduleDirectory: string): void {
  const resourceDirectory = join(moduleDirectory, 'src/main/res');
  rmSync(moduleDirectory, { recursive: true, force: true });
  cpSync(join(projectRoot, 'targets/wear'), moduleDirectory, { recursive: true });
  for (const [resourcePath, sourcePath] of Object.entries(SHARED_RESOURCES)) {
    cpSync(join(projectRoot, sourcePath), join(resourceDirectory, resourcePath));
  }
  writeFileSync(join(resourceDirectory, 'values/colors.xml'), createColorResources());
}

/** Generates the Gradle module `android/wear` from `targets/wear` and the app's theme. */
const withWearCompanion: ConfigPlugin = (config) => {
  const configWithModule = withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      writeWearModule(projectRoot, join(platformProjectRoot, 'wear'));
      return modConfig;
    },
  ]);
  return withSettingsGradle(configWithModule, (modConfig) => {
    if (!modConfig.modResults.contents.includes(INCLUDE_STATEMENT)) {
      modConfig.modResults.contents += `\n${INCLUDE_STATEMENT}\n`;
    }
    return modConfig;
  });
};

export default withWearCompanion;
