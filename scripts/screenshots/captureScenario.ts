import type { Browser } from 'playwright-core';

import { applyViewport, waitForLayout } from '@/scripts/screenshots/applyViewport';
import { launchApp } from '@/scripts/screenshots/launchApp';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { type Viewport, VIEWPORTS } from '@/scripts/screenshots/viewports';

const OUTPUT_DIRECTORY = 'screenshots';
const ACTION_TIMEOUT_MS = 30_000;

/** Writes the scenario's screenshots and returns the errors that occurred, console errors included. */
export async function captureScenario(browser: Browser, scenario: Scenario): Promise<string[]> {
  const name = `${scenario.screen}-${scenario.state}`;
  const schemes = scenario.isDarkOnly ? (['dark'] as const) : (['dark', 'light'] as const);
  const page = await browser.newPage({
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    colorScheme: 'dark',
    reducedMotion: scenario.isMotionReduced ? 'reduce' : 'no-preference',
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
    await scenario.prepare(await launchApp(page, scenario.settings));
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
