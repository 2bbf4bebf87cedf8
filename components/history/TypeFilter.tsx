import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { GUTTER } from '@/lib/theme/tokens';
import { WORKOUT_TYPES, type WorkoutType } from '@/types/workout';
import { WORKOUT_TYPE_LABELS } from '@/utils/formatWorkout';

interface TypeFilterProps {
  selectedType: WorkoutType | null;
  onChange: (type: WorkoutType | null) => void;
}

export function TypeFilter({ selectedType, onChange }: TypeFilterProps): ReactElement {
  // At the usual gap a narrow window ends between two chips, and nothing shows that there are more.
  const gap = useWindowLayout().isNarrow ? 4 : 8;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerStyle={{ gap, paddingHorizontal: GUTTER }}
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
