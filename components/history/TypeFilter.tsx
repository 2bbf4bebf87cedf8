import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { WORKOUT_TYPES, type WorkoutType } from '@/types/workout';
import { WORKOUT_TYPE_LABELS } from '@/utils/formatWorkout';

interface TypeFilterProps {
  selectedType: WorkoutType | null;
  onChange: (type: WorkoutType | null) => void;
}

export function TypeFilter({ selectedType, onChange }: TypeFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {[null, ...WORKOUT_TYPES].map((type) => (
        <Chip
          key={type ?? 'all'}
          label={type === null ? 'All' : WORKOUT_TYPE_LABELS[type]}
          isSelected={type === selectedType}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}
