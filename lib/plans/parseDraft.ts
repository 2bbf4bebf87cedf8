import type { IntervalDraft, PaceDraft, PlanDraft } from '@/lib/plans/draft';
import {
  INTERVAL_COUNT_FIELD,
  INTERVAL_FIELDS,
  PACE_FIELD,
  REST_FIELD,
  WORKOUT_FIELDS,
} from '@/lib/plans/fields';
import { removeFinalRest } from '@/lib/plans/intervals';
import type { PlannedInterval, WorkoutPlan } from '@/types/plan';

// Each function returns undefined when a field that it reads is invalid. The field shows why.

/** Null when the target pace is switched off. */
export function parsePaceDraft({ isEnabled, text }: PaceDraft): number | null | undefined {
  return isEnabled ? PACE_FIELD.parse(text).value : null;
}

export function parseIntervalDraft(
  draft: IntervalDraft,
  pace: PaceDraft,
): PlannedInterval | undefined {
  const targetValue = INTERVAL_FIELDS[draft.type].parse(draft[draft.type]).value;
  const restDurationS = REST_FIELD.parse(draft.rest).value;
  const targetPace = parsePaceDraft(pace);
  if (targetValue === undefined || restDurationS === undefined || targetPace === undefined) {
    return undefined;
  }
  return { type: draft.type, targetValue, restDurationS, targetPace };
}

function parseIntervals(draft: PlanDraft): PlannedInterval[] | undefined {
  if (draft.isMixed) return draft.mixedIntervals;
  const count = INTERVAL_COUNT_FIELD.parse(draft.intervalCount).value;
  const interval = parseIntervalDraft(draft.equalInterval, draft.pace);
  if (count === undefined || interval === undefined) return undefined;
  return Array.from({ length: count }, () => interval);
}

export function parsePlanDraft(draft: PlanDraft): WorkoutPlan | undefined {
  const { type } = draft;
  if (type === 'intervals') {
    const intervals = parseIntervals(draft);
    return intervals && { type, intervals: removeFinalRest(intervals) };
  }

  const targetPace = parsePaceDraft(draft.pace);
  if (targetPace === undefined) return undefined;
  if (type === 'justRow') return { type, targetPace };

  const targetValue = WORKOUT_FIELDS[type].parse(draft[type]).value;
  return targetValue === undefined ? undefined : { type, targetValue, targetPace };
}
