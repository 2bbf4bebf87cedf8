import { EPSILON } from '@/dev/monitor/workoutCounters';

/** Delayed callbacks on simulated time, which advances independently of the timers. */
export class ActionQueue {
  private clockS = 0;
  private readonly actions = new Set<{ dueAtS: number; callback: () => void }>();

  get isEmpty(): boolean {
    return this.actions.size === 0;
  }

  schedule(delayS: number, callback: () => void): void {
    this.actions.add({ dueAtS: this.clockS + delayS, callback });
  }

  clear(): void {
    this.actions.clear();
  }

  advance(durationS: number): void {
    this.clockS += durationS;
    for (const action of this.actions) {
      if (action.dueAtS > this.clockS + EPSILON) continue;
      this.actions.delete(action);
      action.callback();
    }
  }
}
