import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { checkAndroidProject } from '@/scripts/check-native/checkAndroidProject';
import { checkIosProject } from '@/scripts/check-native/checkIosProject';
import { PROJECT_ROOT, runExpoTool, withTemporaryDirectory } from '@/scripts/check-native/project';
import { runCheck } from '@/scripts/check-native/runCheck';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'lib/theme',
  'modules',
  'package.json',
  'plugins',
  'targets',
];

const LOCAL_MODULE_CLASSES = {
  apple: ['ICloudQueryModule', 'StoreBillingModule', 'WatchConnectionModule'],
  android: [
    'app.pacelane.healthprivacylink.HealthPrivacyLinkPackage',
    'app.pacelane.recordingservice.RecordingServiceModule',
    'app.pacelane.storebilling.StoreBillingModule',
    'app.pacelane.watchconnection.WatchConnectionModule',
  ],
};

function checkAutolinking(projectCopy: string): void {
  for (const [platform, classNames] of Object.entries(LOCAL_MODULE_CLASSES)) {
    const json = runExpoTool(
      'autolinking',
      ['resolve', '--json', '--platform', platform],
      projectCopy,
    );
    for (const className of classNames) {
      runCheck(`${platform} links ${className}`, () => assert(json.includes(`"${className}"`)));
    }
  }
}

/** Runs in a copy, because prebuild edits package.json and overwrites ios/ and android/. */
export function checkPrebuild(): void {
  withTemporaryDirectory((projectCopy) => {
    for (const path of PREBUILD_INPUTS) {
      cpSync(join(PROJECT_ROOT, path), join(projectCopy, path), { recursive: true });
    }
    symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(projectCopy, 'node_modules'), 'junction');
    runExpoTool('cli', ['prebuild', '--no-install'], projectCopy);

    checkIosProject(projectCopy);
    checkAndroidProject(projectCopy);
    checkAutolinking(projectCopy);
  });
}
