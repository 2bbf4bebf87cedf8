import type { ReactElement } from 'react';

import { StepperField } from '@/components/workout-builder/StepperField';
import type { IntervalDraft } from '@/lib/plans/draft';
import { INTERVAL_FIELDS, REST_FIELD } from '@/lib/plans/fields';

interface IntervalFieldsProps {
  draft: IntervalDraft;
  onChange: (draft: IntervalDraft) => void;
}

/** The length and the rest of one interval. */
export function IntervalFields({ draft, onChange }: IntervalFieldsProps): ReactElement {
  const { type } = draft;
  return (
    <>
      <StepperField
        label="Work"
        field={INTERVAL_FIELDS[type]}
        text={draft[type]}
        onChangeText={(text) => onChange({ ...draft, [type]: text })}
        size="inline"
        unit={type === 'distance' ? 'm' : undefined}
      />
      <StepperField
        label="Rest"
        field={REST_FIELD}
        text={draft.rest}
        onChangeText={(rest) => onChange({ ...draft, rest })}
        size="inline"
      />
    </>
  );
}
