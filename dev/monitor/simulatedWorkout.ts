import type { ControlStore } from '@/dev/monitor/controls';
import { COASTING_DURATION_S, Flywheel } from '@/dev/monitor/flywheel';
import type { SimulatedPacket } from '@/dev/monitor/packet';
import type { MonitorProgram } from '@/dev/monitor/program';
import { WORKOUT_STATE_CODES } from '@/dev/monitor/statusPackets';
import {
  createForceCurve,
  sampleDriftingPace,
  sampleStroke,
  type SimulatedStroke,
} from '@/dev/monitor/strokeModel';
import { encodeForceCurve, encodeStroke, encodeStrokePower } from '@/dev/monitor/strokePackets';
import { EPSILON, WorkoutCounters } from '@/dev/monitor/workoutCounters';
import { createRandom, type Random } from '@/dev/random';
import { convertWattsToCaloriesPerHour } from '@/lib/analysis/energy';

const DEFAULT_PACE = 122;
const REST_PACE = 200;
const REST_TRANSITION_S = 0.25;
/** Monitors report an impossible rate for the first stroke after a pause. */
const RESTART_RATE = 78;

/** One workout from its first drive: the rower, the flywheel and the counters. */
export class SimulatedWorkout {
  readonly counters: WorkoutCounters;
  readonly flywheel = new Flywheel();
  /** Pace and rate change at the end of each drive and persist while nobody rows. */
  pace = 0;
  rate = 0;
  /** The part of the latest force curve that has not been read over CSAFE. */
  unreadForceSamples: number[] = [];
  private previousRecoveryTimeS = 0;
  private readonly random: Random;

  constructor(
    program: MonitorProgram,
    private readonly controls: ControlStore,
    private readonly sendPackets: (packets: SimulatedPacket[]) => void,
  ) {
    this.counters = new WorkoutCounters(program);
    this.random = createRandom(controls.getState().seed);
  }

  /** The counters move during the first drive, while the state is still `waiting`. */
  getWorkoutState(): number {
    const { work, rest, phase, piece, program } = this.counters;
    if (work.strokeCount === 0) return WORKOUT_STATE_CODES.waiting;
    if (program.split !== null || piece === null) return WORKOUT_STATE_CODES.rowing;
    if (phase === 'work') return WORKOUT_STATE_CODES[`${piece.type}Interval`];
    return WORKOUT_STATE_CODES[
      rest.durationS < REST_TRANSITION_S ? (`${piece.type}ToRest` as const) : 'rest'
    ];
  }

  advance(durationS: number): void {
    const { counters, flywheel } = this;
    let remainingS = durationS;
    while (remainingS > 0 && counters.phase !== 'ended') {
      if (this.isReadyToDrive()) flywheel.startDrive(sampleStroke(this.random, this.choosePace()));
      const stepS = Math.min(
        remainingS,
        flywheel.phaseRemainingS,
        counters.getTimeToBoundaryS(flywheel.speedMPerS),
      );
      this.countStep(stepS);
      remainingS -= stepS;
      flywheel.phaseRemainingS -= stepS;
      if (flywheel.phaseRemainingS <= EPSILON) this.completeFlywheelPhase();
      counters.crossBoundaries();
    }
  }

  private isReadyToDrive(): boolean {
    if (this.flywheel.phase === 'drive' || this.flywheel.phase === 'recovery') return false;
    const { isPaused, rowsDuringRest } = this.controls.getState();
    return !isPaused && (this.counters.phase === 'work' || rowsDuringRest);
  }

  private choosePace(): number {
    const { phase, piece, work } = this.counters;
    if (phase === 'rest') return REST_PACE;
    const { fixedPace } = this.controls.getState();
    return (
      fixedPace ??
      sampleDriftingPace(this.random, piece?.targetPace ?? DEFAULT_PACE, work.strokeCount)
    );
  }

  private countStep(stepS: number): void {
    const { counters, flywheel } = this;
    const isClockStopped = counters.piece === null && flywheel.phase === 'stopped';
    if (isClockStopped) return;
    counters.addAmount('durationS', stepS);
    counters.addAmount('distanceM', stepS * flywheel.speedMPerS);
    if (counters.phase === 'work' && flywheel.watts > 0) {
      counters.addAmount(
        'calories',
        (convertWattsToCaloriesPerHour(flywheel.watts) * stepS) / 3600,
      );
    }
  }

  private completeFlywheelPhase(): void {
    const { phase, stroke } = this.flywheel;
    if (stroke === null) return;
    if (phase === 'drive') this.completeDrive(stroke);
    else if (phase === 'recovery') this.completeRecovery(stroke);
    else this.completeCoasting();
    this.flywheel.startNextPhase();
  }

  private completeDrive(stroke: SimulatedStroke): void {
    const { counters } = this;
    const firstStrokeRate = counters.work.strokeCount === 0 ? 0 : RESTART_RATE;
    this.rate = this.previousRecoveryTimeS === 0 ? firstStrokeRate : stroke.rate;
    this.pace = stroke.pace;
    this.unreadForceSamples = createForceCurve(stroke);
    counters.addAmount('strokeCount', 1);
    this.sendPackets([
      encodeStroke(counters.displayed, stroke, this.previousRecoveryTimeS),
      encodeStrokePower(counters, stroke),
      ...encodeForceCurve(this.unreadForceSamples),
    ]);
  }

  private completeRecovery(stroke: SimulatedStroke): void {
    this.previousRecoveryTimeS = stroke.recoveryTimeS;
    // Only the next drive ends a recovery, so the last stroke before a pause has one copy.
    if (this.controls.getState().isPaused) return;
    this.sendPackets([encodeStroke(this.counters.displayed, stroke, stroke.recoveryTimeS)]);
  }

  private completeCoasting(): void {
    const { phase, displayed, split } = this.counters;
    this.previousRecoveryTimeS = 0;
    // In a rest, the elapsed time jumps back when the flywheel stops.
    if (phase === 'rest') {
      displayed.durationS = Math.max(split.durationS, displayed.durationS - COASTING_DURATION_S);
    }
  }
}
