import type { Browser, JSHandle, Page } from 'playwright-core';

import { DEV_FLAGS, type DevEnvironment } from '@/dev/devEnvironment';
import { AppDriver } from '@/scripts/screenshots/appDriver';
import { applyViewport, waitForLayout } from '@/scripts/screenshots/applyViewport';
import { DEV_SERVER_URL } from '@/scripts/screenshots/devServer';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { type Viewport, VIEWPORTS } from '@/scripts/screenshots/viewports';

const OUTPUT_DIRECTORY = 'screenshots';
const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 30_000;

async function launchApp(page: Page, scenario: Scenario): Promise<AppDriver> {
  // tsx wraps named functions in `__name`, also inside callbacks that run in the page.
  await page.addInitScript('globalThis.__name = (target) => target');
  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) Object.assign(localStorage, entries);
    },
    {
      settings: JSON.stringify({ hasCompletedFirstRun: true, ...scenario.settings }),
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

/** Writes the scenario's screenshots and returns the errors that occurred, console errors included. */
export async function captureScenario(browser: Browser, scenario: Scenario): Promise<string[]> {
  const name = `${scenario.screen}-${scenario.state}`;
  const schemes = scenario.isDarkOnly ? (['dark'] as const) : (['dark', 'light'] as const);
  const page = await browser.newPage({
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    colorScheme: 'dark',
    deviceScaleFactor: 1.5,
  });
  const errors: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  try {
    const session = await page.context().newCDPSession(page);
    await applyViewport(page, session, VIEWPORTS.phone);
    await scenario.prepare(await launchApp(page, scenario));
    for (const viewportName of scenario.viewports ?? ['phone']) {
      const viewport: Viewport = VIEWPORTS[viewportName];
      await applyViewport(page, session, viewport);
      const size = `${viewport.fontScale ? 'large-text-' : ''}${viewport.width}x${viewport.height}`;
      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${size}-${colorScheme}.png` });
      }
    }
  } catch (error) {
    errors.push(String(error));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/failed/${name}.png` });
  } finally {
    await page.close();
  }
  return errors;
}
