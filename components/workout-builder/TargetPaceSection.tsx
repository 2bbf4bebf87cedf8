import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { PaceStepper } from '@/components/workout-builder/PaceStepper';
import { formatPaceProjection } from '@/lib/plans/describePlan';
import type { PaceDraft } from '@/lib/plans/draft';
import { parsePaceDraft } from '@/lib/plans/parseDraft';
import type { WorkoutPlan } from '@/types/plan';

interface TargetPaceSectionProps {
  draft: PaceDraft;
  onChange: (draft: PaceDraft) => void;
  /** The plan whose result at the target pace is shown. */
  plan: WorkoutPlan | undefined;
}

export function TargetPaceSection({ draft, onChange, plan }: TargetPaceSectionProps): ReactElement {
  const pace = parsePaceDraft(draft);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">Target pace</Text>
          <Text variant="caption">
            {pace ? formatPaceProjection(pace, plan) : 'Row against a pace boat'}
          </Text>
        </View>
        <Switch
          label="Use a target pace"
          isOn={draft.isEnabled}
          onChange={(isEnabled) => onChange({ ...draft, isEnabled })}
        />
      </View>
      {draft.isEnabled && (
        <PaceStepper text={draft.text} onChangeText={(text) => onChange({ ...draft, text })} />
      )}
    </View>
  );
}
