import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IntervalSheet } from '@/components/workout-builder/IntervalSheet';
import { IntervalSummary } from '@/components/workout-builder/IntervalSummary';
import { INTERVAL_COUNT_FIELD } from '@/lib/plans/fields';
import { appendInterval } from '@/lib/plans/intervals';
import type { PlannedInterval } from '@/types/plan';

const MAX_INTERVAL_COUNT = INTERVAL_COUNT_FIELD.range.maximum;

interface MixedIntervalListProps {
  intervals: PlannedInterval[];
  onChange: (intervals: PlannedInterval[]) => void;
}

export function MixedIntervalList({ intervals, onChange }: MixedIntervalListProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function addInterval(): void {
    onChange(appendInterval(intervals));
    setEditedIndex(intervals.length);
  }

  function replaceEditedInterval(replacement: PlannedInterval): void {
    onChange(intervals.map((interval, index) => (index === editedIndex ? replacement : interval)));
    setEditedIndex(null);
  }

  function removeEditedInterval(): void {
    onChange(intervals.filter((_, index) => index !== editedIndex));
    setEditedIndex(null);
  }

  return (
    <View>
      {intervals.map((_, index) => (
        <Pressable
          key={index}
          role="button"
          accessibilityHint="Edits this interval"
          onPress={() => setEditedIndex(index)}
          className="min-h-12 flex-row items-center gap-2 py-1 active:opacity-60"
        >
          <IntervalSummary intervals={intervals} index={index} />
          <Icon icon={ChevronRight} color="muted-foreground" size={18} />
        </Pressable>
      ))}
      {intervals.length < MAX_INTERVAL_COUNT ? (
        <Button
          variant="link"
          size="small"
          icon={Plus}
          label="Add interval"
          onPress={addInterval}
        />
      ) : (
        <Text variant="caption" className="py-2 text-center">
          The monitor takes up to {MAX_INTERVAL_COUNT} intervals.
        </Text>
      )}
      {editedIndex !== null && (
        <IntervalSheet
          title={`Interval ${editedIndex + 1}`}
          interval={intervals[editedIndex]}
          onClose={replaceEditedInterval}
          onRemove={intervals.length > 1 ? removeEditedInterval : undefined}
        />
      )}
    </View>
  );
}
