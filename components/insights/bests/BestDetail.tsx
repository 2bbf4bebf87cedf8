import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EffortFigures } from '@/components/insights/bests/EffortFigures';
import { formatEffortScope, formatStandardName } from '@/components/insights/bests/formatEffort';
import { ProgressionCard } from '@/components/insights/bests/ProgressionCard';
import { ProgressionList } from '@/components/insights/bests/ProgressionList';
import { QueryContent } from '@/components/insights/QueryContent';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { RaceButton } from '@/components/workout-builder/RaceButton';
import { useBestProgression } from '@/lib/hooks/useBestProgression';
import type { EffortKey, PersonalBest } from '@/types/analysis';
import { formatWorkoutStart } from '@/utils/localTime';

function CurrentBestCard({ best }: { best: PersonalBest }): ReactElement {
  const scope = formatEffortScope(best);
  return (
    <Card>
      <View>
        <Text variant="caption">{formatWorkoutStart(best.workout, 'EEEE d MMMM yyyy')}</Text>
        {scope !== null && <Text variant="caption">{scope}</Text>}
      </View>
      <EffortFigures effort={best} paceLabel="average /500 m" />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label="Open this row"
          className="grow px-3"
          onPress={() => router.navigate(`/workout/${best.workout.id}`)}
        />
        <RaceButton
          workout={best.workout}
          label={scope === null ? undefined : 'Race the whole row'}
          variant="primary"
          className="grow px-3"
        />
      </View>
    </Card>
  );
}

/** The personal best at one standard, and the bests that it replaced. */
export function BestDetail({ effortKey }: { effortKey: EffortKey }): ReactElement {
  const name = formatStandardName(effortKey);

  function renderProgression(progression: PersonalBest[]): ReactElement {
    if (progression.length === 0) {
      return (
        <EmptyState
          icon={Trophy}
          title={`No best ${name} yet`}
          message="Row one on its own or inside a longer row."
        />
      );
    }
    return (
      <ScrollContent>
        <CurrentBestCard best={progression[0]} />
        <ProgressionCard progression={progression} />
        {progression.length > 1 && <ProgressionList progression={progression} />}
      </ScrollContent>
    );
  }

  return (
    <QueryContent query={useBestProgression(effortKey)} subject={`your best ${name}`}>
      {renderProgression}
    </QueryContent>
  );
}
