import { type ReactElement, useState } from 'react';

import { PaceStepper } from '@/components/workout-builder/PaceStepper';
import { PACE_FIELD } from '@/lib/plans/fields';

interface PaceFieldProps {
  /** Null while the typed text is not a valid pace. */
  pace: number | null;
  onPaceChange: (pace: number | null) => void;
}

/** A `PaceStepper` for callers that hold a number rather than text. */
export function PaceField({ pace, onPaceChange }: PaceFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = pace === null || PACE_FIELD.parse(typedText).value === pace;
  return (
    <PaceStepper
      text={isTypedTextCurrent ? typedText : PACE_FIELD.format(pace)}
      onChangeText={(text) => {
        setTypedText(text);
        onPaceChange(PACE_FIELD.parse(text).value ?? null);
      }}
    />
  );
}
