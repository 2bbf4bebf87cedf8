import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findUndefinedResources } from '@/scripts/check-native/findUndefinedResources';
import { assertFileIncludes, runCheck } from '@/scripts/check-native/runCheck';

/** The app's own manifest. Gradle merges those of the libraries and local modules into it. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION up to API 30',
  'ACCESS_FINE_LOCATION up to API 30',
  'BLUETOOTH up to API 30',
  'BLUETOOTH_ADMIN up to API 30',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'INTERNET',
  'VIBRATE',
  'health.READ_WEIGHT',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
  'health.WRITE_HEART_RATE',
  'health.WRITE_TOTAL_CALORIES_BURNED',
];

function listPermissions(manifestPath: string): string[] {
  const elements: string[] =
    readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]+>/g) ?? [];
  return elements
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => {
      const name = /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1] ?? element;
      const maxSdkVersion = /android:maxSdkVersion="(\d+)"/.exec(element)?.[1];
      return maxSdkVersion === undefined ? name : `${name} up to API ${maxSdkVersion}`;
    })
    .sort();
}

function checkPhoneModule(sourceDirectory: string): void {
  const manifest = join(sourceDirectory, 'AndroidManifest.xml');
  runCheck('Android requests only the expected permissions', () =>
    assert.deepEqual(listPermissions(manifest), EXPECTED_PERMISSIONS),
  );
  runCheck('Android scans without the location permission', () =>
    assertFileIncludes(manifest, 'android:usesPermissionFlags="neverForLocation"'),
  );
  runCheck('Android receives the privacy intents of Health Connect', () =>
    assertFileIncludes(
      manifest,
      'ACTION_SHOW_PERMISSIONS_RATIONALE',
      'action.VIEW_PERMISSION_USAGE',
      'android:scheme="pacelane"',
    ),
  );
  runCheck('Android keeps the data out of the cloud backup', () =>
    assertFileIncludes(manifest, 'android:allowBackup="false"'),
  );
  runCheck('Android transfers the database to a new phone', () => {
    assertFileIncludes(manifest, 'android:dataExtractionRules="@xml/data_extraction_rules"');
    assertFileIncludes(join(sourceDirectory, 'res/xml/data_extraction_rules.xml'), 'path="SQLite"');
  });
}

function checkRecordingService(sourceDirectory: string): void {
  runCheck('the recording service has its type and permissions', () =>
    assertFileIncludes(
      join(sourceDirectory, 'AndroidManifest.xml'),
      'android:foregroundServiceType="connectedDevice"',
      'permission.FOREGROUND_SERVICE"',
      'permission.FOREGROUND_SERVICE_CONNECTED_DEVICE"',
      'permission.WAKE_LOCK"',
    ),
  );
  runCheck('the recording service defines every resource that it uses', () =>
    assert.deepEqual(findUndefinedResources(sourceDirectory), []),
  );
}

function checkWearModule(androidDirectory: string): void {
  const sourceDirectory = join(androidDirectory, 'wear/src/main');
  runCheck('the Wear module is part of the Gradle build', () =>
    assertFileIncludes(join(androidDirectory, 'settings.gradle'), "include ':wear'"),
  );
  runCheck("the Wear module takes the phone's application ID and certificate", () =>
    assertFileIncludes(
      join(androidDirectory, 'wear/build.gradle'),
      'applicationId phoneApp.defaultConfig.applicationId',
      'signingConfig phoneApp.buildTypes.release.signingConfig',
    ),
  );
  runCheck('the Wear module is a watch app with a health service', () =>
    assertFileIncludes(
      join(sourceDirectory, 'AndroidManifest.xml'),
      'android.hardware.type.watch',
      'android:foregroundServiceType="health"',
      'permission.FOREGROUND_SERVICE_HEALTH"',
    ),
  );
  runCheck('the Wear module defines every resource that it uses', () =>
    assert.deepEqual(findUndefinedResources(sourceDirectory), []),
  );
}

export function checkAndroidProject(projectCopy: string): void {
  runCheck('Android meets the minimum API level of Health Connect', () =>
    assertFileIncludes(join(projectCopy, 'android/gradle.properties'), 'android.minSdkVersion=26'),
  );
  checkPhoneModule(join(projectCopy, 'android/app/src/main'));
  checkRecordingService(join(projectCopy, 'modules/recording-service/android/src/main'));
  checkWearModule(join(projectCopy, 'android'));
}
