import type { ReactElement } from 'react';

import { StepperField } from '@/components/workout-builder/StepperField';
import { PACE_FIELD } from '@/lib/plans/fields';

interface PaceStepperProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function PaceStepper(props: PaceStepperProps): ReactElement {
  return (
    <StepperField label="Target pace" field={PACE_FIELD} size="medium" unit="/500 m" {...props} />
  );
}
