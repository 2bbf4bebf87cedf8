import { useIsFocused } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { PlanOverview } from '@/components/home/PlanOverview';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SendToMonitorButton } from '@/components/workout-builder/SendToMonitorButton';
import { findFavorite } from '@/lib/plans/savedPlans';
import { useSavedPlansStore } from '@/stores/savedPlansStore';
import type { WorkoutPlan } from '@/types/plan';

interface SavedPlanSheetProps {
  plan: WorkoutPlan;
  onAdjust: () => void;
  onEditFavorite: () => void;
  onClose: () => void;
}

export function SavedPlanSheet({
  plan,
  onAdjust,
  onEditFavorite,
  onClose,
}: SavedPlanSheetProps): ReactElement {
  const favorite = useSavedPlansStore(({ favorites }) => findFavorite(favorites, plan));
  const isScreenFocused = useIsFocused();
  // Otherwise the sheet would reappear after the workout.
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  return (
    <Sheet title={favorite?.name ?? 'Row it again'} onClose={onClose}>
      <PlanOverview plan={plan} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          size="small"
          icon={SlidersHorizontal}
          label="Adjust"
          onPress={onAdjust}
          className="grow"
        />
        <Button
          variant="secondary"
          size="small"
          icon={Star}
          isIconFilled={favorite !== undefined}
          label={favorite ? 'Rename or remove' : 'Favourite'}
          onPress={onEditFavorite}
          className="grow"
        />
      </View>
      <SendToMonitorButton plan={plan} />
    </Sheet>
  );
}
