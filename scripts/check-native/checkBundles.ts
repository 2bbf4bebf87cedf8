import assert from 'node:assert/strict';

import {
  BUNDLE_FORMAT,
  exportBundles,
  MAX_BUNDLE_SIZE_MB,
} from '@/scripts/check-native/exportBundles';
import { runCheck } from '@/scripts/check-native/runCheck';

/** Libraries that only the other platform links or uses. */
const EXCLUDED_LIBRARIES: Record<string, RegExp> = {
  ios: /\/(react-native-health-connect|google-signin)\//,
  android: /\/(react-native-health|react-native-cloud-storage|icloud-query)\//,
};

export function checkBundles(): void {
  for (const { platform, sizeMb, sources, sourcesContent } of exportBundles()) {
    runCheck(`${platform} bundle holds the device services`, () =>
      assert(sources.includes('/lib/device/createDeviceServices.ts')),
    );
    runCheck(`${platform} bundle holds nothing from dev/, scripts/ or tests/`, () =>
      assert.deepEqual(
        sources.filter((path) => /^\/(dev|scripts|tests)\//.test(path)),
        [],
      ),
    );
    runCheck(`${platform} bundle holds no library of the other platform`, () =>
      assert.deepEqual(
        sources.filter((path) => EXCLUDED_LIBRARIES[platform].test(path)),
        [],
      ),
    );
    runCheck(`${platform} bundle holds the compiled styles`, () =>
      assert(sourcesContent.some((text) => /\{"\$compiled".*"bg-background"/s.test(text ?? ''))),
    );
    runCheck(`${platform} bundle is ${sizeMb.toFixed(2)} MB of ${BUNDLE_FORMAT}`, () =>
      assert(sizeMb <= MAX_BUNDLE_SIZE_MB, `Expected sizeMb <= ${MAX_BUNDLE_SIZE_MB}`),
    );
  }
}
