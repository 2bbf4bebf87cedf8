import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlanOverview } from '@/components/home/PlanOverview';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SendToMonitorButton } from '@/components/workout-builder/SendToMonitorButton';
import { useIsSendingWorkout } from '@/lib/hooks/useSendWorkout';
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
  // The send button reports a refusal, so it stays mounted until the monitor has answered.
  const isSending = useIsSendingWorkout();
  return (
    <Sheet title={favorite?.name ?? 'Row it again'} onClose={isSending ? () => undefined : onClose}>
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
      <SendToMonitorButton plan={plan} onNavigate={onClose} />
    </Sheet>
  );
}
