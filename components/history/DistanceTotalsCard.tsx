import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import type { DistanceTotals } from '@/lib/db/historyQueries';
import { useFigureSize } from '@/lib/hooks/useFigureSize';
import type { DateRange } from '@/utils/calendar';
import { formatMeters, NO_VALUE } from '@/utils/format';
import { formatLocalDate } from '@/utils/localTime';

// Sized for "99,999,999".
const FIGURE_SIZE = 34;

interface DistanceTotalsCardProps {
  season: DateRange;
  /** Undefined until loaded. */
  totals: DistanceTotals | undefined;
}

export function DistanceTotalsCard({ season, totals }: DistanceTotalsCardProps): ReactElement {
  const size = useFigureSize(FIGURE_SIZE);
  return (
    <Card className="flex-row py-3">
      <Stat
        value={totals ? formatMeters(totals.seasonDistanceM) : NO_VALUE}
        label={`${formatLocalDate(season.from, 'yyyy')}/${formatLocalDate(season.to, 'yy')} season metres`}
        size={size}
        className="shrink grow"
        valueClassName="text-accent"
      />
      <Stat
        value={totals ? formatMeters(totals.lifetimeDistanceM) : NO_VALUE}
        label="lifetime metres"
        size={size}
        className="grow"
      />
    </Card>
  );
}
