import { type ReactElement, useState } from 'react';

import { AnalysisProgress } from '@/components/insights/AnalysisProgress';
import { BandsPreview } from '@/components/insights/bands/BandsPreview';
import { BandsTab } from '@/components/insights/bands/BandsTab';
import { BestsPreview } from '@/components/insights/bests/BestsPreview';
import { BestsTab } from '@/components/insights/bests/BestsTab';
import { PacingPreview } from '@/components/insights/pacing/PacingPreview';
import { PacingTab } from '@/components/insights/pacing/PacingTab';
import { TrendsPreview } from '@/components/insights/trends/TrendsPreview';
import { TrendsTab } from '@/components/insights/trends/TrendsTab';
import { ZonesPreview } from '@/components/insights/zones/ZonesPreview';
import { ZonesTab } from '@/components/insights/zones/ZonesTab';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TopTabs } from '@/components/ui/top-tabs';
import { useIsPro } from '@/stores/entitlementStore';

const TABS = [
  { label: 'Bests', value: { Content: BestsTab, Preview: BestsPreview } },
  { label: 'Trends', value: { Content: TrendsTab, Preview: TrendsPreview } },
  { label: 'Zones', value: { Content: ZonesTab, Preview: ZonesPreview } },
  { label: 'Pacing', value: { Content: PacingTab, Preview: PacingPreview } },
  { label: 'Bands', value: { Content: BandsTab, Preview: BandsPreview } },
];

export function InsightsScreen(): ReactElement {
  const isPro = useIsPro();
  const [tab, setTab] = useState(TABS[0].value);
  return (
    <Screen header={<ScreenHeader />}>
      <TopTabs label="Insights" options={TABS} value={tab} onChange={setTab} />
      <AnalysisProgress />
      {isPro ? <tab.Content /> : <tab.Preview />}
    </Screen>
  );
}
