import type { ReactElement } from 'react';

import { BandButton } from '@/components/insights/bands/BandButton';
import { BandOffsetList } from '@/components/insights/bands/BandOffsetList';
import { Missing2kNotice } from '@/components/insights/bands/Missing2kNotice';
import { EffortFigures } from '@/components/insights/bests/EffortFigures';
import { QueryContent } from '@/components/insights/QueryContent';
import { Card } from '@/components/ui/card';
import { ListSection } from '@/components/ui/list-section';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { getEffortPace } from '@/lib/analysis/effortStandards';
import { listPaceBands } from '@/lib/analysis/paceBands';
import { useBandBaseEffort } from '@/lib/hooks/useBandBaseEffort';
import type { BestEffort } from '@/types/analysis';

function renderBands(baseEffort: BestEffort | null): ReactElement {
  if (baseEffort === null) {
    return (
      <ScrollContent>
        <Missing2kNotice />
        <BandOffsetList />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <Card>
        <EffortFigures effort={baseEffort} paceLabel="base split /500 m" />
      </Card>
      <ListSection>
        {listPaceBands(getEffortPace(baseEffort)).map((band, bandIndex) => (
          <BandButton key={band.name} band={band} bandIndex={bandIndex} />
        ))}
      </ListSection>
      <Text variant="caption" className="text-center">
        Tap a band to make it your target pace.
      </Text>
    </ScrollContent>
  );
}

export function BandsTab(): ReactElement {
  return (
    <QueryContent query={useBandBaseEffort()} subject="your pace bands">
      {renderBands}
    </QueryContent>
  );
}
