import { useEffect, useState } from 'react';

import { useRuntime } from '@/lib/hooks/useRuntime';
import {
  applyPlanToDraft,
  createPaceDraft,
  createPlanDraft,
  type PlanDraft,
} from '@/lib/plans/draft';
import type { WorkoutPlan } from '@/types/plan';
import { createEmitter } from '@/utils/emitter';

interface PlanDraftState {
  draft: PlanDraft;
  updateDraft: (changes: Partial<PlanDraft>) => void;
  loadPlan: (plan: WorkoutPlan) => void;
}

/** Also emits a pace that equals the stored one, which the builder's field may no longer hold. */
const defaultTargetPaceEvents = createEmitter<number | null>();

/** The returned function stores the default target pace and puts it in the builder. */
export function useSetDefaultTargetPace(): (pace: number | null) => void {
  const { settings } = useRuntime();
  return (defaultTargetPace) => {
    settings.setState({ defaultTargetPace });
    defaultTargetPaceEvents.emit(defaultTargetPace);
  };
}

/** The builder's fields. */
export function usePlanDraft(): PlanDraftState {
  const { settings } = useRuntime();
  const [draft, setDraft] = useState(() => createPlanDraft(settings.getState().defaultTargetPace));

  useEffect(
    () =>
      defaultTargetPaceEvents.subscribe((defaultTargetPace) => {
        setDraft((current) => ({
          ...current,
          pace: createPaceDraft(defaultTargetPace, current.pace.text),
        }));
      }),
    [],
  );

  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    loadPlan: (plan) => setDraft((current) => applyPlanToDraft(current, plan)),
  };
}
