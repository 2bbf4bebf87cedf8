import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { formatPlanDetails } from '@/lib/plans/describePlan';
import { findFavorite, MAX_FAVORITE_COUNT } from '@/lib/plans/savedPlans';
import { useSavedPlansStore } from '@/stores/savedPlansStore';
import type { WorkoutPlan } from '@/types/plan';
import { formatPlanTitle } from '@/utils/formatWorkout';

const MAX_NAME_LENGTH = 40;
const LIMIT_MESSAGE = `You have ${MAX_FAVORITE_COUNT} favourites. Remove one to add another.`;

interface FavoriteSheetProps {
  plan: WorkoutPlan;
  onClose: () => void;
}

/** Adds `plan` to the favourites, or renames or removes it. */
export function FavoriteSheet({ plan, onClose }: FavoriteSheetProps): ReactElement {
  const { savedPlans } = useRuntime();
  const favorites = useSavedPlansStore((state) => state.favorites);
  const favorite = findFavorite(favorites, plan);
  const [name, setName] = useState(favorite?.name ?? '');
  const isAtLimit = favorite === undefined && favorites.length >= MAX_FAVORITE_COUNT;

  function saveFavorite(): void {
    savedPlans.saveFavorite({ name: name.trim() || formatPlanTitle(plan), plan });
    onClose();
  }

  function removeFavorite(): void {
    savedPlans.removeFavorite(plan);
    onClose();
  }

  return (
    <Sheet title={favorite ? 'Edit favourite' : 'Add to favourites'} onClose={onClose}>
      <TextField
        label="Name"
        hint={formatPlanDetails(plan)}
        error={isAtLimit ? LIMIT_MESSAGE : null}
        placeholder={formatPlanTitle(plan)}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveFavorite}
        editable={!isAtLimit}
        autoFocus={favorite === undefined}
        maxLength={MAX_NAME_LENGTH}
      />
      <View className="flex-row gap-3">
        {favorite && <Button variant="destructive" label="Remove" onPress={removeFavorite} />}
        <Button label="Save" disabled={isAtLimit} onPress={saveFavorite} className="grow" />
      </View>
    </Sheet>
  );
}
