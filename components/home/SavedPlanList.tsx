import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Text } from '@/components/ui/text';
import { formatDistinctPlanLabel, formatPlanDetails } from '@/lib/plans/describePlan';
import { getPlanKey } from '@/lib/plans/savedPlans';
import { useSavedPlansStore } from '@/stores/savedPlansStore';
import type { WorkoutPlan } from '@/types/plan';

interface SavedPlanListProps {
  onSelect: (plan: WorkoutPlan) => void;
  /** Explains favourites while there are none, in a layout that has the room. */
  hasEmptyHint?: boolean;
}

/** The recent workouts and the favourites. */
export function SavedPlanList({ onSelect, hasEmptyHint }: SavedPlanListProps): ReactElement {
  const { recents, favorites } = useSavedPlansStore((state) => state);
  return (
    <>
      {recents.length > 0 && (
        <View className="-my-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption">Again</Text>
          {recents.map((plan) => (
            <Chip
              key={getPlanKey(plan)}
              label={formatDistinctPlanLabel(plan, recents)}
              onPress={() => onSelect(plan)}
              className="max-w-full"
            />
          ))}
        </View>
      )}
      {(favorites.length > 0 || hasEmptyHint) && (
        <ListSection title="Favourites">
          {favorites.length === 0 && (
            <ListRow icon={Star} title="None yet" subtitle="Star a workout to keep it here." />
          )}
          {favorites.map(({ name, plan }) => (
            <ListRow
              key={getPlanKey(plan)}
              icon={Star}
              title={name}
              subtitle={formatPlanDetails(plan)}
              onPress={() => onSelect(plan)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}
