import type { JSHandle, Page } from 'playwright-core';

import type { DevEnvironment } from '@/dev/devEnvironment';
import type { WorkoutRecord } from '@/types/workout';

type ControlRole = 'button' | 'tab' | 'radio' | 'switch' | 'link';

/** Operates the dev app in a browser page. */
export class AppDriver {
  constructor(
    readonly page: Page,
    /** `environment.evaluate(callback, argument)` runs `callback` inside the page. */
    readonly environment: JSHandle<DevEnvironment>,
  ) {}

  openRoute(path: string): Promise<void> {
    return this.environment.evaluate(({ router }, href) => router.navigate(href), path);
  }

  pressControl(name: string | RegExp, role: ControlRole = 'button'): Promise<void> {
    return this.page.getByRole(role, { name, exact: true }).last().click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  saveRecords(records: readonly WorkoutRecord[], { needsSyncJobs = false } = {}): Promise<void> {
    // One JSON string crosses to the page much faster than Playwright's own serialisation.
    return this.environment.evaluate(
      async ({ runtime }, { json, options }) => {
        for (const record of JSON.parse(json)) {
          await runtime.workoutWriter.saveWorkout(record, options);
        }
      },
      { json: JSON.stringify(records), options: { needsSyncJobs } },
    );
  }
}
