import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { ViewportName } from '@/scripts/screenshots/viewports';
import type { Settings } from '@/types/settings';

/** One state of one screen. Each file in scenarios/ exports a list of these as `scenarios`. */
export interface Scenario {
  screen: string;
  state: string;
  /** Defaults to `['phone']`. */
  viewports?: readonly ViewportName[];
  /** Live is always dark, so it needs no light screenshot. */
  isDarkOnly?: boolean;
  isMotionReduced?: boolean;
  /** Stored before launch. The first run counts as completed unless this says otherwise. */
  settings?: Partial<Settings>;
  /** Brings a fresh install with no workouts to the state. */
  prepare(app: AppDriver): Promise<void>;
}
