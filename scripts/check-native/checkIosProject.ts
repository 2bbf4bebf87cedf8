import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { assertFileIncludes, runCheck } from '@/scripts/check-native/runCheck';

const HEALTHKIT_ENTITLEMENT = '<key>com.apple.developer.healthkit</key><true/>';
// A library's default usage string would begin with "Allow".
const HEALTH_USAGE_STRINGS = [
  '<key>NSHealthShareUsageDescription</key><string>Pacelane ',
  '<key>NSHealthUpdateUsageDescription</key><string>Pacelane ',
];

function checkPhoneTarget(targetDirectory: string): void {
  const infoPlist = join(targetDirectory, 'Info.plist');
  runCheck('iOS explains its use of Bluetooth and Health', () =>
    assertFileIncludes(
      infoPlist,
      '<key>NSBluetoothAlwaysUsageDescription</key><string>Pacelane ',
      ...HEALTH_USAGE_STRINGS,
    ),
  );
  runCheck('iOS asks for no other permission', () =>
    assert.equal(readFileSync(infoPlist, 'utf8').match(/UsageDescription</g)?.length, 3),
  );
  runCheck('iOS records and syncs in the background', () =>
    assertFileIncludes(
      infoPlist,
      '>bluetooth-central<',
      '>processing<',
      'BGTaskSchedulerPermittedIdentifiers',
    ),
  );
  runCheck('iOS supports portrait and landscape', () =>
    assertFileIncludes(
      infoPlist,
      'OrientationPortrait<',
      'OrientationLandscapeLeft<',
      'OrientationLandscapeRight<',
    ),
  );
  runCheck('iOS has the HealthKit and iCloud entitlements', () =>
    assertFileIncludes(
      join(targetDirectory, 'Pacelane.entitlements'),
      HEALTHKIT_ENTITLEMENT,
      '>iCloud.app.pacelane<',
      '>CloudDocuments<',
    ),
  );
  runCheck('iOS has a privacy manifest without tracking', () =>
    assertFileIncludes(
      join(targetDirectory, 'PrivacyInfo.xcprivacy'),
      '<key>NSPrivacyTracking</key><false/>',
      '>CA92.1<',
    ),
  );
}

function checkWatchTarget(projectCopy: string, xcodeProject: string): void {
  runCheck('the watchOS target is embedded in the iPhone app', () =>
    assertFileIncludes(
      xcodeProject,
      'PacelaneWatch.app in Embed Watch Content',
      'PRODUCT_BUNDLE_IDENTIFIER = app.pacelane.watchkitapp;',
      'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.pacelane;',
    ),
  );
  runCheck('the watchOS target has the HealthKit entitlement', () => {
    const entitlementsPath = '.targets/PacelaneWatch/generated.entitlements';
    assertFileIncludes(xcodeProject, entitlementsPath);
    assertFileIncludes(join(projectCopy, 'ios', entitlementsPath), HEALTHKIT_ENTITLEMENT);
  });
  runCheck('the watchOS target has its usage strings and background mode', () => {
    const infoPlistPath = '../targets/watch/Info.plist';
    assertFileIncludes(xcodeProject, infoPlistPath);
    assertFileIncludes(
      join(projectCopy, 'ios', infoPlistPath),
      ...HEALTH_USAGE_STRINGS,
      '>workout-processing<',
    );
  });
  runCheck('the watchOS target has an icon', () =>
    assertFileIncludes(
      join(projectCopy, 'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json'),
      '1024x1024',
    ),
  );
}

export function checkIosProject(projectCopy: string): void {
  const xcodeProject = join(projectCopy, 'ios/Pacelane.xcodeproj/project.pbxproj');
  runCheck('iOS targets phones and tablets', () =>
    assertFileIncludes(xcodeProject, 'TARGETED_DEVICE_FAMILY = "1,2";'),
  );
  checkPhoneTarget(join(projectCopy, 'ios/Pacelane'));
  checkWatchTarget(projectCopy, xcodeProject);
}
