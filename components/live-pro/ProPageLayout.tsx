import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LivePageLayout } from '@/components/live/LivePageLayout';
import { LiveStatRow } from '@/components/live/LiveStatRow';
import type { LiveStat } from '@/components/live/liveStats';
import { SplitStatRow } from '@/components/live/SplitStatRow';
import { useLiveLayout } from '@/components/live/useLiveLayout';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { getRestStats } from '@/components/live-pro/restStats';

interface ProPageLayoutProps {
  mainStat: LiveStat;
  detailStats: LiveStat[];
  /** The chart, which takes the height that the figures leave. */
  children: ReactNode;
}

export function ProPageLayout({
  mainStat,
  detailStats,
  children,
}: ProPageLayoutProps): ReactElement {
  const { isLandscape } = useLiveLayout();
  const restStats = getRestStats(useLiveWorkout());
  const mainRow = (
    <LiveStatRow size="hero" hasDivider={false} stats={restStats?.mainStats ?? [mainStat]} />
  );
  return (
    <LivePageLayout
      panel={
        <>
          {isLandscape && mainRow}
          <LiveStatRow
            size="small"
            hasDivider={false}
            stats={restStats?.detailStats ?? detailStats}
          />
          <SplitStatRow />
        </>
      }
    >
      {!isLandscape && mainRow}
      <View className="flex-1 overflow-hidden py-1">{children}</View>
    </LivePageLayout>
  );
}
