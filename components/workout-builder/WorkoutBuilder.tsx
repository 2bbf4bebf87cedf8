import type { ReactElement } from 'react';

import { Card, CardHeading } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { FavoriteButton } from '@/components/workout-builder/FavoriteButton';
import { IntervalsSection } from '@/components/workout-builder/IntervalsSection';
import { PieceSection } from '@/components/workout-builder/PieceSection';
import { SendToMonitorButton } from '@/components/workout-builder/SendToMonitorButton';
import { TargetPaceSection } from '@/components/workout-builder/TargetPaceSection';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { PlanDraft } from '@/lib/plans/draft';
import { parsePlanDraft } from '@/lib/plans/parseDraft';
import type { WorkoutPlan } from '@/types/plan';
import { WORKOUT_TYPES } from '@/types/workout';
import { WORKOUT_TYPE_LABELS } from '@/utils/formatWorkout';

const TYPE_OPTIONS = WORKOUT_TYPES.map((value) => ({ value, label: WORKOUT_TYPE_LABELS[value] }));

interface WorkoutBuilderProps {
  draft: PlanDraft;
  onChange: (changes: Partial<PlanDraft>) => void;
  onEditFavorite: (plan: WorkoutPlan) => void;
}

export function WorkoutBuilder({
  draft,
  onChange,
  onEditFavorite,
}: WorkoutBuilderProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const { type } = draft;
  const plan = parsePlanDraft(draft);
  const hasSharedTargetPace = type !== 'intervals' || !draft.isMixed;
  return (
    <Card className={isTablet ? 'gap-6 py-5' : 'gap-2.5'}>
      <CardHeading title="Set a workout">
        <FavoriteButton plan={plan} onPress={onEditFavorite} />
      </CardHeading>
      <SegmentedControl
        label="Workout type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(value) => onChange({ type: value })}
      />
      {type === 'justRow' && (
        <Text variant="description" className="py-2 text-center">
          No finish line. Row for as long as you like.
        </Text>
      )}
      {(type === 'distance' || type === 'time') && (
        <PieceSection
          key={type}
          type={type}
          text={draft[type]}
          onChangeText={(text) => onChange({ [type]: text })}
        />
      )}
      {type === 'intervals' && <IntervalsSection draft={draft} onChange={onChange} />}
      {hasSharedTargetPace && (
        <>
          <Divider />
          <TargetPaceSection
            draft={draft.pace}
            onChange={(pace) => onChange({ pace })}
            plan={plan}
          />
        </>
      )}
      <SendToMonitorButton plan={plan} />
    </Card>
  );
}
