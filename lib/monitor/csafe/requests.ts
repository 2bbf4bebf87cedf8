import { encodeFrame, MAX_FRAME_LENGTH } from '@/lib/monitor/csafe/framing';
import { DurationType, IntervalType, MonitorWorkoutType } from '@/types/monitorEnums';
import type { PieceTarget, PlannedInterval, WorkoutPlan } from '@/types/plan';

const CONFIGURATION_WRAPPER = 0x76;

const COMMAND_IDS = {
  workoutType: 0x01,
  duration: 0x03,
  rest: 0x04,
  split: 0x05,
  targetPace: 0x06,
  screenState: 0x13,
  configure: 0x14,
  intervalType: 0x17,
  intervalIndex: 0x18,
};

interface Command {
  id: number;
  data: number[];
}

/** The contents of one frame, with the command IDs that the monitor echoes if it accepts them all. */
interface ConfigurationRequest {
  contents: number[];
  commandIds: number[];
}

/** In the units of `target.targetValue`. */
type GetSplitLength = (target: PieceTarget) => number;

const CONFIGURE: Command = { id: COMMAND_IDS.configure, data: [0x01] };
const PREPARE_TO_ROW: Command = { id: COMMAND_IDS.screenState, data: [0x01, 0x01] };
const TERMINATE: Command = { id: COMMAND_IDS.screenState, data: [0x01, 0x02] };

function encodeBigEndian(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (Math.round(value) >>> (8 * (byteCount - 1 - index))) & 0xff,
  );
}

function encodeDuration({ type, targetValue }: PieceTarget): number[] {
  return type === 'distance'
    ? [DurationType.Distance, ...encodeBigEndian(targetValue, 4)]
    : [DurationType.Time, ...encodeBigEndian(targetValue * 100, 4)];
}

function createTypeCommand(workoutType: MonitorWorkoutType): Command {
  return { id: COMMAND_IDS.workoutType, data: [workoutType] };
}

function createTargetPaceCommands(targetPace: number | null): Command[] {
  if (targetPace === null) return [];
  return [{ id: COMMAND_IDS.targetPace, data: encodeBigEndian(targetPace * 100, 4) }];
}

function createPieceCommands(
  target: PieceTarget,
  splitLength: number,
  targetPace: number | null,
): Command[] {
  const split = { type: target.type, targetValue: splitLength };
  return [
    createTypeCommand(
      target.type === 'distance'
        ? MonitorWorkoutType.DistanceWithSplits
        : MonitorWorkoutType.TimeWithSplits,
    ),
    { id: COMMAND_IDS.duration, data: encodeDuration(target) },
    { id: COMMAND_IDS.split, data: encodeDuration(split) },
    ...createTargetPaceCommands(targetPace),
    CONFIGURE,
  ];
}

function createIntervalCommands(interval: PlannedInterval, index: number): Command[] {
  const intervalType = interval.type === 'distance' ? IntervalType.Distance : IntervalType.Time;
  return [
    { id: COMMAND_IDS.intervalIndex, data: [index] },
    ...(index === 0 ? [createTypeCommand(MonitorWorkoutType.VariableIntervals)] : []),
    { id: COMMAND_IDS.intervalType, data: [intervalType] },
    { id: COMMAND_IDS.duration, data: encodeDuration(interval) },
    { id: COMMAND_IDS.rest, data: encodeBigEndian(interval.restDurationS, 2) },
    ...createTargetPaceCommands(interval.targetPace),
    CONFIGURE,
  ];
}

/** A group of commands is never divided between frames. */
function createCommandGroups(plan: WorkoutPlan, getSplitLength: GetSplitLength): Command[][] {
  if (plan.type === 'justRow') return [[createTypeCommand(MonitorWorkoutType.JustRowWithSplits)]];
  if (plan.type === 'intervals') return plan.intervals.map(createIntervalCommands);
  return [createPieceCommands(plan, getSplitLength(plan), plan.targetPace)];
}

function createRequest(commands: Command[]): ConfigurationRequest {
  const body = commands.flatMap(({ id, data }) => [id, data.length, ...data]);
  return {
    contents: [CONFIGURATION_WRAPPER, body.length, ...body],
    commandIds: commands.map(({ id }) => id),
  };
}

function fitsInFrame(commands: Command[]): boolean {
  return encodeFrame(createRequest(commands).contents).length <= MAX_FRAME_LENGTH;
}

export const TERMINATE_REQUEST = createRequest([TERMINATE]);

/** The frames that program `plan`, in the order in which they are sent. */
export function createWorkoutRequests(
  plan: WorkoutPlan,
  getSplitLength: GetSplitLength,
): ConfigurationRequest[] {
  const groups = createCommandGroups(plan, getSplitLength);
  groups[groups.length - 1].push(PREPARE_TO_ROW);

  const frames: Command[][] = [[]];
  for (const group of groups) {
    const lastFrame = frames[frames.length - 1];
    if (fitsInFrame([...lastFrame, ...group])) lastFrame.push(...group);
    else frames.push(group);
  }
  return frames.map(createRequest);
}
