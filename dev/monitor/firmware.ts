import { ActionQueue } from '@/dev/monitor/actionQueue';
import type { ControlStore } from '@/dev/monitor/controls';
import { HeartRateStrap } from '@/dev/monitor/heartRateStrap';
import type { SimulatedPacket } from '@/dev/monitor/packet';
import { JUST_ROW_PROGRAM, type MonitorProgram } from '@/dev/monitor/program';
import { encodeSplit, encodeSummary, type SummaryOptions } from '@/dev/monitor/resultPackets';
import { SimulatedWorkout } from '@/dev/monitor/simulatedWorkout';
import { encodeStatus, WORKOUT_STATE_CODES } from '@/dev/monitor/statusPackets';
import { encodeEmptyStroke } from '@/dev/monitor/strokePackets';

const AUTOMATIC_START_DELAY_S = 3;
const PROGRAM_LOAD_DELAY_S = 0.5;
const LOGGED_STATE_DELAY_S = 2;
const REARM_STATE_DELAY_S = 0.5;
const WAITING_STATE_DELAY_S = 1;
const RECOVERY_SUMMARY_DELAY_S = 60;
const FULL_EFFORT_WATTS = 350;

/** The monitor's state machine: waiting, a running workout, and the states that follow its end. */
export class Firmware {
  program = JUST_ROW_PROGRAM;
  workoutState = WORKOUT_STATE_CODES.waiting;
  /** The latest workout. Its totals stay in the status packets until the next one's first drive. */
  workout: SimulatedWorkout;
  isRunning = false;
  isStartRequested = false;
  private sentSplitCount = 0;
  private readonly strap = new HeartRateStrap();
  private readonly transitions = new ActionQueue();
  private readonly summaries = new ActionQueue();

  constructor(
    private readonly controls: ControlStore,
    private readonly sendPackets: (packets: SimulatedPacket[]) => void,
  ) {
    this.workout = new SimulatedWorkout(this.program, controls, sendPackets);
  }

  get isIdle(): boolean {
    return (
      !this.isRunning &&
      !this.isStartRequested &&
      this.transitions.isEmpty &&
      this.summaries.isEmpty
    );
  }

  getEffort(): number {
    return Math.min(1, Math.sqrt(this.workout.flywheel.watts / FULL_EFFORT_WATTS));
  }

  loadProgram(program: MonitorProgram): void {
    if (this.isRunning) this.endWorkout({ wasTerminated: true });
    this.transitions.clear();
    this.program = program;
    this.workoutState = WORKOUT_STATE_CODES.waiting;
    this.transitions.schedule(AUTOMATIC_START_DELAY_S, () => {
      if (this.controls.getState().startsAutomatically) this.isStartRequested = true;
    });
  }

  /** Over CSAFE, the status shows the new type one sample before the new duration. */
  receiveProgram(program: MonitorProgram): void {
    this.transitions.clear();
    this.program = { ...this.program, workoutType: program.workoutType };
    this.transitions.schedule(PROGRAM_LOAD_DELAY_S, () => this.loadProgram(program));
  }

  terminateWorkout(): void {
    this.transitions.clear();
    this.isStartRequested = false;
    if (this.isRunning) this.endWorkout({ wasTerminated: true });
    if (this.workoutState === WORKOUT_STATE_CODES.waiting) {
      this.clearProgram();
      return;
    }
    this.workoutState = WORKOUT_STATE_CODES.terminate;
    this.scheduleState(REARM_STATE_DELAY_S, WORKOUT_STATE_CODES.rearm);
    this.transitions.schedule(WAITING_STATE_DELAY_S, () => this.clearProgram());
  }

  get isWaiting(): boolean {
    return !this.isRunning && this.workoutState === WORKOUT_STATE_CODES.waiting;
  }

  runSample(durationS: number): void {
    const controls = this.controls.getState();
    if (this.isWaiting && this.isStartRequested && !controls.isPaused) this.startWorkout();
    const { counters } = this.workout;
    if (this.isRunning) {
      this.workout.advance(durationS);
      this.workoutState = this.workout.getWorkoutState();
      if (counters.phase === 'ended') this.finishWorkout();
    }
    this.strap.advance(durationS, this.getEffort(), controls.hasHeartRateStrap);

    this.sendStatus();
    for (; this.sentSplitCount < counters.completedSplits.length; this.sentSplitCount += 1) {
      this.sendPackets(encodeSplit(counters, this.sentSplitCount, this.strap.reportedHr, controls));
    }
    this.transitions.advance(durationS);
    this.summaries.advance(durationS);
  }

  sendStatus(): void {
    const { counters, flywheel, pace, rate } = this.workout;
    const sample = {
      workoutType: this.program.workoutType,
      workoutState: this.workoutState,
      target:
        this.workoutState === WORKOUT_STATE_CODES.waiting
          ? (this.program.pieces[0] ?? null)
          : counters.piece,
      counters,
      flywheelPhase: flywheel.phase,
      pace,
      rate,
      hr: this.strap.reportedHr,
    };
    this.sendPackets(encodeStatus(sample, this.controls.getState()));
  }

  private startWorkout(): void {
    this.transitions.clear();
    this.workout = new SimulatedWorkout(this.program, this.controls, this.sendPackets);
    this.sentSplitCount = 0;
    this.isRunning = true;
    this.sendPackets(encodeEmptyStroke());
  }

  private finishWorkout(): void {
    this.endWorkout({ wasTerminated: false });
    this.workoutState = WORKOUT_STATE_CODES.end;
    this.scheduleState(LOGGED_STATE_DELAY_S, WORKOUT_STATE_CODES.logged);
    if (this.strap.reportedHr === null) return;
    this.transitions.schedule(RECOVERY_SUMMARY_DELAY_S, () => {
      const options = { wasTerminated: false, recoveryHr: this.strap.reportedHr ?? 0 };
      this.sendPackets(encodeSummary(this.workout.counters, options, this.controls.getState()));
    });
  }

  private endWorkout(options: SummaryOptions): void {
    const { counters, flywheel } = this.workout;
    const controls = this.controls.getState();
    this.isRunning = false;
    this.isStartRequested = false;
    flywheel.stop();
    counters.endWorkout();
    if (controls.summaryDelayS === null) return;
    const summary = encodeSummary(counters, options, controls);
    this.summaries.schedule(controls.summaryDelayS, () => this.sendPackets(summary));
  }

  private clearProgram(): void {
    this.program = JUST_ROW_PROGRAM;
    this.workoutState = WORKOUT_STATE_CODES.waiting;
  }

  private scheduleState(delayS: number, workoutState: number): void {
    this.transitions.schedule(delayS, () => {
      this.workoutState = workoutState;
    });
  }
}
