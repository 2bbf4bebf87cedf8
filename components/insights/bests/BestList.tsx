import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { EffortRow } from '@/components/insights/bests/EffortRow';
import { formatEffortDate, formatImprovement } from '@/components/insights/bests/formatEffort';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { EFFORT_STANDARDS } from '@/lib/analysis/effortStandards';
import type { EffortKey, EffortStandard, PersonalBest } from '@/types/analysis';

interface BestListProps {
  title?: string;
  type: EffortStandard['type'];
  bests: readonly PersonalBest[];
  selectedKey?: EffortKey;
  onSelect: (key: EffortKey) => void;
}

export function BestList({
  title,
  type,
  bests,
  selectedKey,
  onSelect,
}: BestListProps): ReactElement {
  function renderStandard({ key, label }: EffortStandard): ReactElement {
    const best = bests.find((candidate) => candidate.key === key);
    if (best === undefined) return <ListRow key={key} title={label} subtitle="Not rowed yet" />;
    const improvement = formatImprovement(best);
    return (
      <EffortRow
        key={key}
        best={best}
        title={label}
        detail={formatEffortDate(best)}
        badge={improvement !== null && <Badge tone="highlight" icon={Trophy} label={improvement} />}
        isSelected={key === selectedKey}
        onPress={() => onSelect(key)}
      />
    );
  }

  return (
    <ListSection title={title}>
      {EFFORT_STANDARDS.filter((standard) => standard.type === type).map(renderStandard)}
    </ListSection>
  );
}
