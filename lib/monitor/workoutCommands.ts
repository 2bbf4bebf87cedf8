import { Mutex } from 'async-mutex';

import { getDefaultSplitLength } from '@/lib/analysis/splits';
import { MonitorCommandError } from '@/lib/monitor/commandError';
import { createWorkoutRequests, TERMINATE_REQUEST } from '@/lib/monitor/csafe/requests';
import type { MonitorLink } from '@/lib/monitor/monitorLink';
import { isPlanLoaded, limitPlanDuration } from '@/lib/monitor/monitorPlan';
import { waitForEvent } from '@/lib/monitor/waitForEvent';
import { isActiveState } from '@/lib/monitor/workoutState';
import type { MonitorConnection } from '@/types/monitor';
import { WorkoutState } from '@/types/monitorEnums';
import type { StatusPacket } from '@/types/monitorPackets';
import type { WorkoutPlan } from '@/types/plan';

const GO_IDLE_REQUEST = [0x82];
/** For this long after it returns to the waiting state, the monitor can erase a new workout. */
const REARM_DURATION_MS = 1000;
const READY_TIMEOUT_MS = 10_000;
const CONFIRMATION_TIMEOUT_MS = 5000;

export type WorkoutCommands = Pick<MonitorConnection, 'programWorkout' | 'terminateWorkout'>;

/** The monitor acknowledges commands that it then ignores, so each is confirmed from its status. */
export function createWorkoutCommands(link: MonitorLink): WorkoutCommands {
  const mutex = new Mutex();
  let workoutState: WorkoutState | null = null;
  let stateChangedAt = -Infinity;

  link.subscribeToStatus((status) => {
    if (workoutState !== null && workoutState !== status.workoutState) stateChangedAt = Date.now();
    workoutState = status.workoutState;
  });

  function isReady(): boolean {
    const stateDurationMs = Math.abs(Date.now() - stateChangedAt);
    return workoutState === WorkoutState.Waiting && stateDurationMs >= REARM_DURATION_MS;
  }

  async function waitForStatus(
    isExpected: (status: StatusPacket) => boolean,
    timeoutMs = CONFIRMATION_TIMEOUT_MS,
  ): Promise<void> {
    const { subscribeToStatus: subscribe, signal } = link;
    if ((await waitForEvent({ subscribe, isExpected, timeoutMs, signal })) !== null) return;
    throw new MonitorCommandError(
      signal.aborted ? 'notConnected' : 'refused',
      `No expected status within timeoutMs = ${timeoutMs}; workoutState = ${workoutState}`,
    );
  }

  async function sendTerminate(): Promise<void> {
    await link.sendRequest(TERMINATE_REQUEST.contents);
    // The monitor re-arms even when the status stays in the waiting state.
    stateChangedAt = Date.now();
    await waitForStatus((status) => !isActiveState(status.workoutState));
  }

  async function terminateWorkout(): Promise<void> {
    try {
      await sendTerminate();
    } catch (error) {
      if (link.signal.aborted) throw error;
      // A monitor that acknowledged and ignored terminate obeys it after GoIdle, which itself
      // often gets no response.
      if (error instanceof MonitorCommandError && error.reason === 'refused') {
        await link.sendRequest(GO_IDLE_REQUEST).catch(() => undefined);
      }
      await sendTerminate();
    }
  }

  async function loadPlan(plan: WorkoutPlan): Promise<void> {
    if (!isReady()) await waitForStatus(isReady, READY_TIMEOUT_MS);
    for (const { contents, commandIds } of createWorkoutRequests(plan, getDefaultSplitLength)) {
      const response = await link.sendRequest(contents);
      if (
        !response.isAccepted ||
        response.isOffline ||
        response.data.join() !== commandIds.join()
      ) {
        throw new MonitorCommandError(
          'refused',
          `Expected commandIds = [${commandIds}], received response = ${JSON.stringify(response)}`,
        );
      }
    }
    await waitForStatus((status) => isPlanLoaded(status, plan));
  }

  async function programWorkout(plan: WorkoutPlan): Promise<void> {
    if (workoutState === null) await waitForStatus(() => true);
    if (workoutState !== WorkoutState.Waiting) await terminateWorkout();
    try {
      await loadPlan(plan);
    } catch (error) {
      if (link.signal.aborted) throw error;
      await sendTerminate();
      // A target pace is confirmed on hardware only for intervals. The app applies it regardless.
      await loadPlan(plan.type === 'intervals' ? plan : { ...plan, targetPace: null });
    }
  }

  return {
    programWorkout: (plan) => mutex.runExclusive(() => programWorkout(limitPlanDuration(plan))),
    terminateWorkout: () => mutex.runExclusive(terminateWorkout),
  };
}
