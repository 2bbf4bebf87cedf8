import type { FakeWatchState } from '@/dev/watch/fakeWatch';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { rowForSeconds, sendWorkout } from '@/scripts/screenshots/steps/rowing';

function setWatchState(app: AppDriver, state: Partial<FakeWatchState>): Promise<void> {
  return app.environment.evaluate(
    ({ standIns }, changes) => standIns.watchConnection.store.setState(changes),
    state,
  );
}

function createWatchRowScenario(
  state: string,
  watch: Partial<FakeWatchState>,
  expectedText: RegExp,
): Scenario {
  return {
    screen: 'apps-devices',
    state,
    settings: { isWatchEnabled: true },
    async prepare(app) {
      await setWatchState(app, watch);
      await app.openRoute('/apps-devices');
      await app.waitForText(expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  createWatchRowScenario('watch-none-paired', { availability: 'notPaired' }, /^None paired/),
  createWatchRowScenario('watch-not-installed', { availability: 'notInstalled' }, /^Not installed/),
  createWatchRowScenario('watch-ready', {}, /^Ready/),
  createWatchRowScenario('watch-streaming', { isRunning: true }, /^Streaming/),
  {
    screen: 'apps-devices',
    state: 'watch-on-tablet',
    viewports: ['tablet'],
    async prepare(app) {
      await app.environment.evaluate(({ runtime }) => {
        runtime.services.device.isTablet = true;
      });
      await app.openRoute('/apps-devices');
      await app.waitForText('Heart rate strap');
    },
  },
  {
    screen: 'live-split',
    state: 'watch-lost',
    viewports: ['phone', 'smallPhone', 'landscape'],
    isDarkOnly: true,
    settings: { isWatchEnabled: true },
    async prepare(app) {
      await sendWorkout(app);
      await rowForSeconds(app, 200, 118);
      await app.waitForText(/bpm/);
      await setWatchState(app, { isOutOfRange: true });
      await app.waitForText('Watch signal lost');
    },
  },
];
