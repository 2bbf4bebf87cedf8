import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { StepperField } from '@/components/workout-builder/StepperField';
import { MAX_MONITOR_DURATION_S } from '@/lib/monitor/monitorPlan';
import { WORKOUT_FIELDS } from '@/lib/plans/fields';
import type { PieceTarget } from '@/types/plan';
import { formatDuration } from '@/utils/format';

const PRESETS: Record<PieceTarget['type'], { label: string; value: number }[]> = {
  distance: [
    { label: '500', value: 500 },
    ...[1, 2, 5, 6, 10].map((count) => ({ label: `${count}k`, value: count * 1000 })),
    { label: 'Half', value: 21_097 },
    { label: 'Marathon', value: 42_195 },
  ],
  time: [4, 20, 30, 60].map((count) => ({ label: `${count} min`, value: count * 60 })),
};

const DURATION_LIMIT_NOTE = `Sent as ${formatDuration(MAX_MONITOR_DURATION_S)}, the monitor’s maximum.`;

interface PieceSectionProps {
  type: PieceTarget['type'];
  text: string;
  onChangeText: (text: string) => void;
}

/** The length of a distance or time workout, with its presets. */
export function PieceSection({ type, text, onChangeText }: PieceSectionProps): ReactElement {
  const field = WORKOUT_FIELDS[type];
  const { value = 0 } = field.parse(text);
  return (
    <View className="gap-1">
      <StepperField
        label={`Workout ${type}`}
        field={field}
        text={text}
        onChangeText={onChangeText}
        size="large"
        unit={type === 'distance' ? 'm' : undefined}
        note={type === 'time' && value > MAX_MONITOR_DURATION_S ? DURATION_LIMIT_NOTE : undefined}
      />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="grow gap-1.5 px-4"
      >
        {PRESETS[type].map((preset) => (
          <Chip
            key={preset.value}
            label={preset.label}
            isSelected={preset.value === value}
            onPress={() => onChangeText(field.format(preset.value))}
            className="min-w-12 grow"
          />
        ))}
      </ScrollView>
    </View>
  );
}
