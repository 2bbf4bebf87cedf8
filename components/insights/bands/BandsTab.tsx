import type { ReactElement } from 'react';

import { BandButton } from '@/components/insights/bands/BandButton';
import { BandOffsetList } from '@/components/insights/bands/BandOffsetList';
import { Missing2kNotice } from '@/components/insights/bands/Missing2kNotice';
import { ColumnsContent } from '@/components/insights/ColumnsContent';
import { QueryContent } from '@/components/insights/QueryContent';
import { Card } from '@/components/ui/card';
import { ListSection } from '@/components/ui/list-section';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { getEffortPace } from '@/lib/analysis/effortStandards';
import { listPaceBands } from '@/lib/analysis/paceBands';
import { useBandBaseEffort } from '@/lib/hooks/useBandBaseEffort';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { BestEffort } from '@/types/analysis';
import { formatPace, formatPreciseDuration } from '@/utils/format';

function BaseEffortCard({ effort }: { effort: BestEffort }): ReactElement {
  const figureSize = useWindowLayout().isNarrow ? 40 : 48;
  return (
    <Card className="flex-row">
      <Stat
        className="flex-1"
        size={figureSize}
        value={formatPreciseDuration(effort.value)}
        label="your best 2k"
      />
      <Stat
        className="flex-1"
        valueClassName="text-accent"
        size={figureSize}
        value={formatPace(getEffortPace(effort))}
        label="base split /500 m"
      />
    </Card>
  );
}

function renderBands(baseEffort: BestEffort | null): ReactElement {
  if (baseEffort === null) {
    return (
      <ColumnsContent leading={<Missing2kNotice />}>
        <BandOffsetList />
      </ColumnsContent>
    );
  }
  return (
    <ColumnsContent leading={<BaseEffortCard effort={baseEffort} />}>
      <ListSection>
        {listPaceBands(getEffortPace(baseEffort)).map((band, bandIndex) => (
          <BandButton key={band.name} band={band} bandIndex={bandIndex} />
        ))}
      </ListSection>
      <Text variant="caption" className="text-center">
        Tap a band to make it your target pace.
      </Text>
    </ColumnsContent>
  );
}

export function BandsTab(): ReactElement {
  return (
    <QueryContent query={useBandBaseEffort()} subject="your pace bands">
      {renderBands}
    </QueryContent>
  );
}
