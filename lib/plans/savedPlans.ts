import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { planSchema } from '@/lib/plans/planSchema';
import { createPersistedStore } from '@/lib/settings/persistedStore';
import type { WorkoutPlan } from '@/types/plan';
import type { SettingsStorage } from '@/types/services';

const MAX_RECENT_COUNT = 4;
export const MAX_FAVORITE_COUNT = 50;

export interface Favorite {
  name: string;
  plan: WorkoutPlan;
}

export interface SavedPlansState {
  /** Newest first, without duplicates. */
  recents: WorkoutPlan[];
  /** At most one for each plan, in the order in which they were added. */
  favorites: Favorite[];
}

export interface SavedPlans {
  store: StoreApi<SavedPlansState>;
  addRecent(plan: WorkoutPlan): void;
  /** Renames the favourite with the same plan, if there is one. */
  saveFavorite(favorite: Favorite): void;
  removeFavorite(plan: WorkoutPlan): void;
}

/** An invalid item is dropped without the rest of its list. */
function createListSchema<Item>(
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>,
): z.ZodType<Item[], z.ZodTypeDef, unknown> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

/** Equal for equal plans, whatever the order of their properties. */
export function getPlanKey(plan: WorkoutPlan): string {
  return JSON.stringify(plan, ['type', 'targetValue', 'targetPace', 'restDurationS', 'intervals']);
}

export function findFavorite(favorites: Favorite[], plan: WorkoutPlan): Favorite | undefined {
  const key = getPlanKey(plan);
  return favorites.find((favorite) => getPlanKey(favorite.plan) === key);
}

export function createSavedPlans(storage: SettingsStorage): SavedPlans {
  const store = createPersistedStore<SavedPlansState>({
    storage,
    key: 'savedPlans',
    schema: z.object({
      recents: createListSchema(planSchema),
      favorites: createListSchema(z.object({ name: z.string(), plan: planSchema })),
    }),
    defaultState: { recents: [], favorites: [] },
  });

  return {
    store,
    addRecent(plan) {
      // Just Row without a target has its own button.
      if (plan.type === 'justRow' && plan.targetPace === null) return;
      const key = getPlanKey(plan);
      const otherPlans = store.getState().recents.filter((recent) => getPlanKey(recent) !== key);
      store.setState({ recents: [plan, ...otherPlans].slice(0, MAX_RECENT_COUNT) });
    },
    saveFavorite(saved) {
      const { favorites } = store.getState();
      const existing = findFavorite(favorites, saved.plan);
      store.setState({
        favorites: existing
          ? favorites.map((favorite) => (favorite === existing ? saved : favorite))
          : [...favorites, saved],
      });
    },
    removeFavorite(plan) {
      const { favorites } = store.getState();
      const removed = findFavorite(favorites, plan);
      store.setState({ favorites: favorites.filter((favorite) => favorite !== removed) });
    },
  };
}
