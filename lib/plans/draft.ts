import {
  INTERVAL_COUNT_FIELD,
  INTERVAL_FIELDS,
  PACE_FIELD,
  type PieceFields,
  REST_FIELD,
  WORKOUT_FIELDS,
} from '@/lib/plans/fields';
import { areIntervalsEqual } from '@/lib/plans/intervals';
import type { PieceTarget, PlannedInterval, WorkoutPlan } from '@/types/plan';
import type { WorkoutType } from '@/types/workout';

// A draft holds the text of every field, hidden ones too, so that switching type loses nothing.

type PieceTexts = Record<PieceTarget['type'], string>;

export interface PaceDraft {
  isEnabled: boolean;
  text: string;
}

export interface IntervalDraft extends PieceTexts {
  type: PieceTarget['type'];
  rest: string;
}

export interface PlanDraft extends PieceTexts {
  type: WorkoutType;
  pace: PaceDraft;
  intervalCount: string;
  equalInterval: IntervalDraft;
  /** Selects `mixedIntervals` in place of `intervalCount` times `equalInterval`. */
  isMixed: boolean;
  mixedIntervals: PlannedInterval[];
}

const DEFAULT_INTERVAL: PlannedInterval = {
  type: 'distance',
  targetValue: INTERVAL_FIELDS.distance.defaultValue,
  restDurationS: REST_FIELD.defaultValue,
  targetPace: null,
};

function createPieceTexts({ distance, time }: PieceFields): PieceTexts {
  return { distance: distance.format(distance.defaultValue), time: time.format(time.defaultValue) };
}

export function createPaceDraft(pace: number | null, fallbackText?: string): PaceDraft {
  return pace === null
    ? { isEnabled: false, text: fallbackText ?? PACE_FIELD.format(PACE_FIELD.defaultValue) }
    : { isEnabled: true, text: PACE_FIELD.format(pace) };
}

export function createIntervalDraft(interval: PlannedInterval): IntervalDraft {
  const { type, targetValue, restDurationS } = interval;
  return {
    ...createPieceTexts(INTERVAL_FIELDS),
    type,
    [type]: INTERVAL_FIELDS[type].format(targetValue),
    rest: REST_FIELD.format(restDurationS),
  };
}

export function createPlanDraft(defaultTargetPace: number | null): PlanDraft {
  return {
    ...createPieceTexts(WORKOUT_FIELDS),
    type: 'distance',
    pace: createPaceDraft(defaultTargetPace),
    intervalCount: INTERVAL_COUNT_FIELD.format(INTERVAL_COUNT_FIELD.defaultValue),
    equalInterval: createIntervalDraft(DEFAULT_INTERVAL),
    isMixed: false,
    mixedIntervals: [{ ...DEFAULT_INTERVAL, targetValue: 1000 }, DEFAULT_INTERVAL],
  };
}

/** `draft` with the fields that `plan` uses replaced. */
export function applyPlanToDraft(draft: PlanDraft, plan: WorkoutPlan): PlanDraft {
  if (plan.type !== 'intervals') {
    const { type } = plan;
    const pace = createPaceDraft(plan.targetPace, draft.pace.text);
    if (type === 'justRow') return { ...draft, type, pace };
    return { ...draft, type, pace, [type]: WORKOUT_FIELDS[type].format(plan.targetValue) };
  }

  const { type, intervals } = plan;
  if (!areIntervalsEqual(intervals)) {
    return { ...draft, type, isMixed: true, mixedIntervals: intervals };
  }
  return {
    ...draft,
    type,
    isMixed: false,
    pace: createPaceDraft(intervals[0].targetPace, draft.pace.text),
    intervalCount: INTERVAL_COUNT_FIELD.format(intervals.length),
    equalInterval: createIntervalDraft(intervals[0]),
  };
}
