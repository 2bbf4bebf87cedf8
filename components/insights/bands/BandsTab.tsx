import type { ReactElement } from 'react';

import { BandButton } from '@/components/insights/bands/BandButton';
import { BandOffsetList } from '@/components/insights/bands/BandOffsetList';
import { Missing2kNotice } from '@/components/insights/bands/Missing2kNotice';
import { QueryContent } from '@/components/insights/QueryContent';
import { Card } from '@/components/ui/card';
import { ListSection } from '@/components/ui/list-section';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { getEffortPace } from '@/lib/analysis/effortStandards';
import { listPaceBands } from '@/lib/analysis/paceBands';
import { useBandBaseEffort } from '@/lib/hooks/useBandBaseEffort';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { BestEffort } from '@/types/analysis';
import { formatPace, formatPreciseDuration } from '@/utils/format';

export function BandsTab(): ReactElement {
  const figureSize = useWindowLayout().isNarrow ? 40 : 48;

  function renderBands(baseEffort: BestEffort | null): ReactElement {
    if (baseEffort === null) {
      return (
        <ScrollContent>
          <Missing2kNotice />
          <BandOffsetList />
        </ScrollContent>
      );
    }
    const basePace = getEffortPace(baseEffort);
    return (
      <ScrollContent>
        <Card className="flex-row">
          <Stat
            className="flex-1"
            size={figureSize}
            value={formatPreciseDuration(baseEffort.value)}
            label="your best 2k"
          />
          <Stat
            className="flex-1"
            valueClassName="text-accent"
            size={figureSize}
            value={formatPace(basePace)}
            label="base split /500 m"
          />
        </Card>
        <ListSection>
          {listPaceBands(basePace).map((band, bandIndex) => (
            <BandButton key={band.name} band={band} bandIndex={bandIndex} />
          ))}
        </ListSection>
        <Text variant="caption" className="text-center">
          Tap a band to make it your target pace.
        </Text>
      </ScrollContent>
    );
  }

  return (
    <QueryContent query={useBandBaseEffort()} subject="your pace bands">
      {renderBands}
    </QueryContent>
  );
}
