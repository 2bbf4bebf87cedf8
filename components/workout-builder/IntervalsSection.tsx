import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IntervalFields } from '@/components/workout-builder/IntervalFields';
import { MixedIntervalList } from '@/components/workout-builder/MixedIntervalList';
import { StepperField } from '@/components/workout-builder/StepperField';
import type { PlanDraft } from '@/lib/plans/draft';
import { INTERVAL_COUNT_FIELD } from '@/lib/plans/fields';

const EQUAL_INTERVAL_OPTIONS = [
  { type: 'distance', label: 'By distance' },
  { type: 'time', label: 'By time' },
] as const;

interface IntervalsSectionProps {
  draft: PlanDraft;
  onChange: (changes: Partial<PlanDraft>) => void;
}

export function IntervalsSection({ draft, onChange }: IntervalsSectionProps): ReactElement {
  const { isMixed, equalInterval } = draft;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-center gap-x-1.5">
        {EQUAL_INTERVAL_OPTIONS.map(({ type, label }) => (
          <Chip
            key={type}
            label={label}
            isSelected={!isMixed && equalInterval.type === type}
            onPress={() => onChange({ isMixed: false, equalInterval: { ...equalInterval, type } })}
          />
        ))}
        <Chip label="Mixed" isSelected={isMixed} onPress={() => onChange({ isMixed: true })} />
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
