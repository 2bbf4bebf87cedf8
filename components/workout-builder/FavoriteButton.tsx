import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { findFavorite } from '@/lib/plans/savedPlans';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { useSavedPlansStore } from '@/stores/savedPlansStore';
import type { WorkoutPlan } from '@/types/plan';

interface FavoriteButtonProps {
  plan: WorkoutPlan | undefined;
  onPress: (plan: WorkoutPlan) => void;
}

/** A star that is filled while `plan` is a favourite. */
export function FavoriteButton({ plan, onPress }: FavoriteButtonProps): ReactElement {
  const isFavorite = useSavedPlansStore(
    ({ favorites }) => plan !== undefined && findFavorite(favorites, plan) !== undefined,
  );
  return (
    <Pressable
      role="button"
      aria-label={isFavorite ? 'Edit favourite' : 'Add to favourites'}
      disabled={plan === undefined}
      onPress={() => plan && onPress(plan)}
      className={mergeClasses(
        '-my-3 -mr-2.5 h-11 w-11 items-center justify-center active:opacity-50',
        plan === undefined && 'opacity-30',
      )}
    >
      <Icon icon={Star} color={isFavorite ? 'accent' : 'muted-foreground'} isFilled={isFavorite} />
    </Pressable>
  );
}
