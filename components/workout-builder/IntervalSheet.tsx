import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { IntervalFields } from '@/components/workout-builder/IntervalFields';
import { TargetPaceSection } from '@/components/workout-builder/TargetPaceSection';
import { createIntervalDraft, createPaceDraft } from '@/lib/plans/draft';
import { PIECE_TYPES } from '@/lib/plans/fields';
import { parseIntervalDraft } from '@/lib/plans/parseDraft';
import type { PlannedInterval } from '@/types/plan';
import { WORKOUT_TYPE_LABELS } from '@/utils/formatWorkout';

const TYPE_OPTIONS = PIECE_TYPES.map((value) => ({
  value,
  label: WORKOUT_TYPE_LABELS[value],
}));

interface IntervalSheetProps {
  title: string;
  interval: PlannedInterval;
  /** Receives the edited interval, or `interval` if the sheet is dismissed with an invalid field. */
  onClose: (interval: PlannedInterval) => void;
  onRemove?: () => void;
}

export function IntervalSheet({
  title,
  interval,
  onClose,
  onRemove,
}: IntervalSheetProps): ReactElement {
  const [draft, setDraft] = useState(() => createIntervalDraft(interval));
  const [paceDraft, setPaceDraft] = useState(() => createPaceDraft(interval.targetPace));
  const editedInterval = parseIntervalDraft(draft, paceDraft);
  return (
    <Sheet title={title} onClose={() => onClose(editedInterval ?? interval)}>
      <SegmentedControl
        label="Interval type"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={(type) => setDraft({ ...draft, type })}
      />
      <View className="gap-2">
        <IntervalFields draft={draft} onChange={setDraft} />
      </View>
      <Divider />
      <TargetPaceSection draft={paceDraft} onChange={setPaceDraft} plan={editedInterval} />
      <View className="flex-row gap-3">
        {onRemove && <Button variant="destructive" label="Remove" onPress={onRemove} />}
        <Button
          label="Done"
          onPress={() => (editedInterval ? onClose(editedInterval) : Keyboard.dismiss())}
          className="grow"
        />
      </View>
    </Sheet>
  );
}
