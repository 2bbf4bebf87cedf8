import type { ReactElement } from 'react';

import { formatEffortDate } from '@/components/insights/bests/formatEffort';
import { LockedPreview } from '@/components/insights/LockedPreview';
import { LockedValue } from '@/components/insights/LockedValue';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { EFFORT_STANDARDS } from '@/lib/analysis/effortStandards';
import { usePersonalBests } from '@/lib/hooks/usePersonalBests';
import { formatCount } from '@/utils/format';

/** Shows when the rower set each best, without its figure. */
export function BestsPreview(): ReactElement {
  const bests = usePersonalBests().data;
  return (
    <LockedPreview
      title={
        bests?.length
          ? `You have ${formatCount(bests.length, 'personal best')}`
          : 'Keep every personal best'
      }
      message="From 500 m to the marathon, even inside a longer row."
    >
      <ListSection>
        {EFFORT_STANDARDS.map(({ key, label }) => {
          const best = bests?.find((candidate) => candidate.key === key);
          return best ? (
            <ListRow key={key} title={label} subtitle={`Set ${formatEffortDate(best)}`}>
              <LockedValue />
            </ListRow>
          ) : (
            <ListRow key={key} title={label} subtitle={bests && 'Not rowed yet'} />
          );
        })}
      </ListSection>
    </LockedPreview>
  );
}
