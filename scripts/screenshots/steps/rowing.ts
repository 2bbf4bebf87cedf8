import { REMEMBERED_MONITOR_SETTINGS } from '@/dev/monitor/advertisements';
import type { SimulatorControls } from '@/dev/monitor/controls';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Opponent, WorkoutPlan } from '@/types/plan';

export const JUST_ROW: WorkoutPlan = { type: 'justRow', targetPace: null };

export const PLAN_2K: WorkoutPlan = { type: 'distance', targetValue: 2000, targetPace: 120 };

export const INTERVAL_PLAN: WorkoutPlan = {
  type: 'intervals',
  intervals: [112, 110, 108, 106].map((targetPace) => ({
    type: 'distance',
    targetValue: 500,
    restDurationS: 60,
    targetPace,
  })),
};

export function setSimulator(app: AppDriver, controls: Partial<SimulatorControls>): Promise<void> {
  return app.environment.evaluate(
    ({ standIns }, changes) => standIns.bluetooth.store.setState(changes),
    controls,
  );
}

/** Call on Row Home. */
export async function connectMonitor(app: AppDriver): Promise<void> {
  await app.environment.evaluate(({ runtime }, settings) => {
    runtime.settings.setState(settings);
    void runtime.monitor.reconnect();
  }, REMEMBERED_MONITOR_SETTINGS);
  await app.waitForText(/^Connected/);
}

/** Connects, sends `plan` and opens Live. The rower then moves only in `rowForSeconds`. */
export async function sendWorkout(
  app: AppDriver,
  plan: WorkoutPlan = PLAN_2K,
  opponent: Opponent | null = null,
): Promise<void> {
  await setSimulator(app, { startsAutomatically: false, speed: 0 });
  await connectMonitor(app);
  await app.environment.evaluate(async ({ runtime, router }, json) => {
    const workout = JSON.parse(json);
    await runtime.recorder.sendWorkout(workout.plan, workout.opponent);
    router.navigate('/live');
  }, JSON.stringify({ plan, opponent }));
}

/** Simulates `durationS` at once, at `fixedPace` or else drifting around the target pace. */
export async function rowForSeconds(
  app: AppDriver,
  durationS: number,
  fixedPace: number | null = null,
): Promise<void> {
  await setSimulator(app, { fixedPace });
  await app.environment.evaluate(({ standIns: { bluetooth } }, simulatedS) => {
    bluetooth.monitor.startRowing();
    bluetooth.monitor.advance(simulatedS);
  }, durationS);
}

export async function rowWorkout(
  app: AppDriver,
  plan: WorkoutPlan,
  durationS: number,
  fixedPace: number | null = null,
): Promise<void> {
  await sendWorkout(app, plan);
  await rowForSeconds(app, durationS, fixedPace);
}
