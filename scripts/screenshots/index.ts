// Usage: npm run screenshots -- [PATTERN] [--jobs COUNT]
// PATTERN is a regular expression that is matched against "<screen>-<state>".
import { Semaphore } from 'async-mutex';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { importDirectory } from '@/scripts/importDirectory';
import { launchChromium } from '@/scripts/launchChromium';
import { captureScenario } from '@/scripts/screenshots/captureScenario';
import { ensureDevServer } from '@/scripts/screenshots/devServer';
import type { Scenario } from '@/scripts/screenshots/scenario';

const MAX_ERROR_LENGTH = 700;

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { jobs: { type: 'string', default: '1' } },
  });
  const pattern = new RegExp(positionals.join('|'));
  const modules = await importDirectory<{ scenarios: Scenario[] }>(join(__dirname, 'scenarios'));
  const scenarios = modules
    .flatMap((module) => module.scenarios)
    .filter(({ screen, state }) => pattern.test(`${screen}-${state}`));
  if (scenarios.length === 0) throw new Error(`No scenario matches pattern ${pattern}`);

  const browser = await launchChromium();
  const stopDevServer = await ensureDevServer();
  const semaphore = new Semaphore(Number(values.jobs));
  try {
    await Promise.all(
      scenarios.map(async (scenario) => {
        const errors = await semaphore.runExclusive(() => captureScenario(browser, scenario));
        console.log(
          `${errors.length === 0 ? 'ok  ' : 'FAIL'} ${scenario.screen}-${scenario.state}`,
        );
        for (const error of new Set(errors)) {
          console.log(`     ${error.slice(0, MAX_ERROR_LENGTH)}`);
        }
        if (errors.length > 0) process.exitCode = 1;
      }),
    );
  } finally {
    stopDevServer();
    await browser.close();
  }
}

void captureScreenshots();
