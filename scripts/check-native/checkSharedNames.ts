import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findFiles, PROJECT_ROOT } from '@/scripts/check-native/project';
import { runCheck } from '@/scripts/check-native/runCheck';

/** Names that one language declares and another uses, so that no compiler compares them. */
const CONTRACTS = [
  {
    directories: ['lib/device', 'modules/icloud-query/ios'],
    names: ['listFiles', 'startDownload', 'deleteFile'],
  },
  {
    directories: ['lib/device', 'modules/store-billing/ios', 'modules/store-billing/android/src'],
    names: ['StoreBilling'],
  },
  {
    directories: ['lib/device', 'modules/recording-service/android/src'],
    names: ['RecordingService', 'PacelaneRecording', 'showReopenNotification'],
  },
  {
    directories: [
      'lib/device',
      'modules/watch-connection/ios',
      'modules/watch-connection/android/src',
    ],
    names: ['WatchConnection', 'onWatchEvent', 'getAvailability', 'startCompanion', 'sendMessage'],
  },
  {
    directories: ['lib/billing', 'modules/store-billing/ios'],
    names: ['onPurchasesChange', 'getProducts', 'syncPurchases', 'getCurrentEntitlements'],
  },
  {
    directories: ['lib/billing', 'modules/store-billing/android/src'],
    names: ['onPurchasesChange', 'getOffers', 'getPurchases', 'acknowledgePurchase'],
  },
  {
    directories: ['lib/heart-rate', 'targets/watch', 'targets/wear'],
    names: ['heartRate', 'sampledAt', 'sentAt', 'ping', 'idle', 'disabled', 'isBehind'],
  },
  {
    directories: ['modules/watch-connection/android/src', 'targets/wear'],
    names: ['pacelane_companion', 'pacelane/message'],
  },
];

function readSources(directory: string): string {
  return findFiles(join(PROJECT_ROOT, directory), /(?<!\.test)\.(ts|swift|kt|xml)$/)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

/** Detects a name that was changed in one language only. */
export function checkSharedNames(): void {
  for (const { directories, names } of CONTRACTS) {
    runCheck(`${directories.join(', ')} use the same names`, () => {
      for (const directory of directories) {
        const text = readSources(directory);
        for (const name of names) {
          assert(new RegExp(`\\b${name}\\b`).test(text), `Expected ${directory} to use ${name}`);
        }
      }
    });
  }
}
