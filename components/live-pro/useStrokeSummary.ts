import { useState } from 'react';

import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { type StrokeSummary, summarizeStrokes } from '@/lib/analysis/strokeSummary';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Stroke } from '@/types/workout';

const NO_STROKES: readonly Stroke[] = [];

/** The same object between strokes, so that a memoised chart skips the status samples. */
export function useStrokeSummary(): StrokeSummary {
  const { strokeCount } = useLiveWorkout();
  const recordedStrokes = useRuntime().recorder.getStrokes();
  // The recorder releases its strokes when it saves, while this page is still on screen.
  const [strokes, setStrokes] = useState(recordedStrokes);
  if (recordedStrokes.length > 0 && recordedStrokes !== strokes) setStrokes(recordedStrokes);
  return summarizeStrokes(strokeCount === 0 ? NO_STROKES : strokes);
}
