import { createStore } from 'zustand/vanilla';

import { isPlanLoaded } from '@/lib/monitor/monitorPlan';
import {
  getRecordingProgress,
  getWaitingProgress,
  NO_EFFORT,
  type WorkoutProgress,
} from '@/lib/recording/live/workoutProgress';
import type { Recording } from '@/lib/recording/recording';
import { changeTargetPace, NO_GOAL, type WorkoutGoal } from '@/lib/recording/workoutGoal';
import type { LiveWorkout, RecorderEvent, RecorderState } from '@/types/live';
import type { StatusPacket } from '@/types/monitorPackets';
import type { Opponent, WorkoutPlan } from '@/types/plan';
import type { Stroke } from '@/types/workout';
import { createEmitter } from '@/utils/emitter';

const NO_STROKES: readonly Stroke[] = [];

type LiveSubject =
  | { kind: 'none' }
  | { kind: 'waiting'; workoutId: string; goal: WorkoutGoal & { plan: WorkoutPlan } }
  | { kind: 'recording'; recording: Recording }
  | { kind: 'finished'; recording: Recording; progress: WorkoutProgress };

type LiveConditions = Omit<LiveWorkout, keyof WorkoutProgress>;

/** Which workout Live shows. Changes reach the store and the listeners only in `publish`. */
export class LiveState {
  readonly store = createStore<RecorderState>(() => ({ liveWorkout: null }));
  readonly events = createEmitter<RecorderEvent>();
  private subject: LiveSubject = { kind: 'none' };
  private readonly pendingEvents: RecorderEvent[] = [];

  constructor(private readonly getConditions: () => LiveConditions) {}

  /** True from sending or starting a workout until its end. */
  get isActive(): boolean {
    return this.subject.kind === 'waiting' || this.subject.kind === 'recording';
  }

  getStrokes(): readonly Stroke[] {
    return 'recording' in this.subject ? this.subject.recording.strokeLog.strokes : NO_STROKES;
  }

  /** The waiting workout, if `status` shows its plan. */
  findWaiting(status: StatusPacket): { workoutId: string; goal: WorkoutGoal } | null {
    const { subject } = this;
    return subject.kind === 'waiting' && isPlanLoaded(status, subject.goal.plan) ? subject : null;
  }

  /** For a plan that the monitor has just loaded. The rower may have started it already. */
  setPlan(workoutId: string, plan: WorkoutPlan, opponent: Opponent | null): void {
    const goal = { ...NO_GOAL, plan, opponent };
    if (this.subject.kind === 'recording') this.subject.recording.goal = goal;
    else this.subject = { kind: 'waiting', workoutId, goal };
  }

  setTargetPace(targetPace: number | null): void {
    const { subject } = this;
    if (subject.kind === 'waiting') {
      subject.goal = changeTargetPace(subject.goal, 0, targetPace);
    } else if (subject.kind === 'recording') {
      const { goal, piece } = subject.recording;
      subject.recording.goal = changeTargetPace(goal, piece.pastIntervals.length, targetPace);
    }
  }

  discardWaiting(): void {
    if (this.subject.kind !== 'waiting') return;
    this.pendingEvents.push({ type: 'discarded', workoutId: this.subject.workoutId });
    this.clear();
  }

  clear(): void {
    this.subject = { kind: 'none' };
  }

  handleStart(recording: Recording): void {
    this.subject = { kind: 'recording', recording };
    this.pendingEvents.push({ type: 'started', workoutId: recording.id });
  }

  handleEnd(recording: Recording, isKept: boolean): void {
    if (this.subject.kind !== 'recording') return;
    if (isKept) {
      const progress = { ...getRecordingProgress(recording), ...NO_EFFORT };
      this.subject = { kind: 'finished', recording, progress: { ...progress, phase: 'finished' } };
    } else {
      this.pendingEvents.push({ type: 'discarded', workoutId: recording.id });
      this.clear();
    }
  }

  handleSave(workoutId: string): void {
    const wasLive = this.subject.kind === 'finished' && this.subject.recording.id === workoutId;
    if (wasLive) this.clear();
    this.pendingEvents.push({ type: 'saved', workoutId, wasLive });
  }

  publish(): void {
    const liveWorkout = this.buildLiveWorkout();
    if (liveWorkout !== this.store.getState().liveWorkout) this.store.setState({ liveWorkout });
    for (const event of this.pendingEvents.splice(0)) this.events.emit(event);
  }

  private buildLiveWorkout(): LiveWorkout | null {
    const { subject } = this;
    if (subject.kind === 'none') return null;
    const conditions = this.getConditions();
    if (subject.kind === 'finished') {
      return { ...subject.progress, ...conditions, reconnectDeadlineAt: null };
    }
    if (subject.kind === 'waiting') {
      return { ...getWaitingProgress(subject.workoutId, subject.goal), ...conditions };
    }

    const liveWorkout = { ...getRecordingProgress(subject.recording), ...conditions };
    return conditions.reconnectDeadlineAt === null ? liveWorkout : { ...liveWorkout, ...NO_EFFORT };
  }
}
