import { useEffect, useState } from 'react';

import { useRuntime } from '@/lib/hooks/useRuntime';
import {
  applyPlanToDraft,
  createPaceDraft,
  createPlanDraft,
  type PlanDraft,
} from '@/lib/plans/draft';
import type { WorkoutPlan } from '@/types/plan';

interface PlanDraftState {
  draft: PlanDraft;
  updateDraft: (changes: Partial<PlanDraft>) => void;
  loadPlan: (plan: WorkoutPlan) => void;
}

/** The builder's fields. The target pace follows each change of the `defaultTargetPace` setting. */
export function usePlanDraft(): PlanDraftState {
  const { settings } = useRuntime();
  const [draft, setDraft] = useState(() => createPlanDraft(settings.getState().defaultTargetPace));

  useEffect(
    () =>
      settings.subscribe(({ defaultTargetPace }, previousSettings) => {
        if (defaultTargetPace === previousSettings.defaultTargetPace) return;
        setDraft((current) => ({
          ...current,
          pace: createPaceDraft(defaultTargetPace, current.pace.text),
        }));
      }),
    [settings],
  );

  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    loadPlan: (plan) => setDraft((current) => applyPlanToDraft(current, plan)),
  };
}
