import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IntervalFields } from '@/components/workout-builder/IntervalFields';
import { MixedIntervalList } from '@/components/workout-builder/MixedIntervalList';
import { StepperField } from '@/components/workout-builder/StepperField';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { PlanDraft } from '@/lib/plans/draft';
import { INTERVAL_COUNT_FIELD, PIECE_TYPES } from '@/lib/plans/fields';
import { WORKOUT_TYPE_LABELS } from '@/utils/formatWorkout';

interface IntervalsSectionProps {
  draft: PlanDraft;
  onChange: (changes: Partial<PlanDraft>) => void;
}

export function IntervalsSection({ draft, onChange }: IntervalsSectionProps): ReactElement {
  const { isMixed, equalInterval } = draft;
  const { isNarrow } = useWindowLayout();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-1.5">
        {PIECE_TYPES.map((type) => (
          <Chip
            key={type}
            label={isNarrow ? WORKOUT_TYPE_LABELS[type] : `By ${type}`}
            isSelected={!isMixed && equalInterval.type === type}
            onPress={() => onChange({ isMixed: false, equalInterval: { ...equalInterval, type } })}
            className="grow"
          />
        ))}
        <Chip
          label="Mixed"
          isSelected={isMixed}
          onPress={() => onChange({ isMixed: true })}
          className="grow"
        />
      </View>
      {isMixed ? (
        <MixedIntervalList
          intervals={draft.mixedIntervals}
          onChange={(mixedIntervals) => onChange({ mixedIntervals })}
        />
      ) : (
        <>
          <StepperField
            label="Repeats"
            field={INTERVAL_COUNT_FIELD}
            text={draft.intervalCount}
            onChangeText={(intervalCount) => onChange({ intervalCount })}
            size="inline"
          />
          <IntervalFields
            draft={equalInterval}
            onChange={(interval) => onChange({ equalInterval: interval })}
          />
        </>
      )}
    </View>
  );
}
