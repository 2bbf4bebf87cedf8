import type { JSHandle, Page } from 'playwright-core';

import { DEV_FLAGS, type DevEnvironment } from '@/dev/devEnvironment';
import { AppDriver } from '@/scripts/screenshots/appDriver';
import { DEV_SERVER_URL } from '@/scripts/screenshots/devServer';
import type { Settings } from '@/types/settings';

const BUNDLE_TIMEOUT_MS = 300_000;

/** Opens the dev app with no workouts and no control panel. */
export async function launchApp(page: Page, settings: Partial<Settings> = {}): Promise<AppDriver> {
  // tsx wraps named functions in `__name`, also inside callbacks that run in the page.
  await page.addInitScript('globalThis.__name = (target) => target');
  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) Object.assign(localStorage, entries);
    },
    {
      settings: JSON.stringify({ hasCompletedFirstRun: true, ...settings }),
      [DEV_FLAGS.hasLoadedSamples]: 'true',
      [DEV_FLAGS.isControlPanelHidden]: 'true',
    },
  );
  // Without Metro's sockets, saving a source file cannot reload the page mid-scenario.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(DEV_SERVER_URL, { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor();
  const environment = await page.evaluateHandle(() => globalThis.devEnvironment);
  return new AppDriver(page, environment as JSHandle<DevEnvironment>);
}
