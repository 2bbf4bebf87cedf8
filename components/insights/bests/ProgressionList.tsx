import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EffortRow } from '@/components/insights/bests/EffortRow';
import { formatImprovement } from '@/components/insights/bests/formatEffort';
import { Button } from '@/components/ui/button';
import { ListSection } from '@/components/ui/list-section';
import { useExpandableList } from '@/lib/hooks/useExpandableList';
import type { PersonalBest } from '@/types/analysis';
import { formatWorkoutStart } from '@/utils/localTime';

const BESTS_PER_PAGE = 10;

interface ProgressionListProps {
  /** Newest first. */
  progression: readonly PersonalBest[];
}

export function ProgressionList({ progression }: ProgressionListProps): ReactElement {
  const { visibleItems, hasMore, showMore } = useExpandableList(progression, BESTS_PER_PAGE);
  return (
    <ListSection title="Every best along the way">
      {visibleItems.map((best) => (
        <EffortRow
          key={best.workout.id}
          best={best}
          title={formatWorkoutStart(best.workout, 'd MMM yyyy')}
          detail={formatImprovement(best)}
          onPress={() => router.navigate(`/workout/${best.workout.id}`)}
        />
      ))}
      {hasMore && <Button variant="link" size="small" label="Show more" onPress={showMore} />}
    </ListSection>
  );
}
