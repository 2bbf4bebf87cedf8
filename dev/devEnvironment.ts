import type { ImperativeRouter } from 'expo-router';
import type { Dimensions } from 'react-native';

import type { StandIns } from '@/dev/createStandIns';
import type { FaultySqlConnection } from '@/dev/storage/faultySqlConnection';
import type { AppRuntime } from '@/lib/runtime/createAppRuntime';

/** What the control panel and the screenshot script can reach in the running dev app. */
export interface DevEnvironment {
  standIns: StandIns;
  runtime: AppRuntime;
  sqlConnection: FaultySqlConnection;
  router: ImperativeRouter;
  dimensions: Dimensions;
}

/** Keys in `persistentEntries`. A flag is set when its key has any value. */
export const DEV_FLAGS = {
  hasLoadedSamples: 'dev.hasLoadedSamples',
  isControlPanelHidden: 'dev.isControlPanelHidden',
};

declare global {
  var devEnvironment: Promise<DevEnvironment> | undefined;
}
