import { type ReactElement, useState } from 'react';

import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { PaceField } from '@/components/workout-builder/PaceField';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { PACE_FIELD } from '@/lib/plans/fields';
import { useSettingsStore } from '@/stores/settingsStore';
import { clamp } from '@/utils/math';

export function TargetPaceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { recorder } = useRuntime();
  const { avgPace } = useLiveWorkout();
  const defaultTargetPace = useSettingsStore((settings) => settings.defaultTargetPace);
  // The average so far puts the pace boat level with the rower.
  const suggestedPace = avgPace ?? defaultTargetPace ?? PACE_FIELD.defaultValue;
  const [pace, setPace] = useState<number | null>(
    clamp(suggestedPace, PACE_FIELD.range.minimum, PACE_FIELD.range.maximum),
  );

  function applyTargetPace(): void {
    recorder.setTargetPace(pace);
    onClose();
  }

  return (
    <Sheet title="Target pace" onClose={onClose}>
      <PaceField pace={pace} onPaceChange={setPace} />
      <Button label="Race this pace" disabled={pace === null} onPress={applyTargetPace} />
    </Sheet>
  );
}
