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
import { TabPanel } from '@/components/ui/tab-panel';
import { TopTabs } from '@/components/ui/top-tabs';
import { useIsPro } from '@/stores/entitlementStore';

const TABS = {
  Bests: { Content: BestsTab, Preview: BestsPreview },
  Trends: { Content: TrendsTab, Preview: TrendsPreview },
  Zones: { Content: ZonesTab, Preview: ZonesPreview },
  Pacing: { Content: PacingTab, Preview: PacingPreview },
  Bands: { Content: BandsTab, Preview: BandsPreview },
};

type Tab = keyof typeof TABS;

const TAB_OPTIONS = (Object.keys(TABS) as Tab[]).map((tab) => ({ value: tab, label: tab }));

export function InsightsScreen(): ReactElement {
  const isPro = useIsPro();
  const [tab, setTab] = useState<Tab>('Bests');
  const { Content, Preview } = TABS[tab];
  return (
    <Screen header={<ScreenHeader />}>
      <TopTabs label="Insights" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <AnalysisProgress />
      <TabPanel key={tab}>{isPro ? <Content /> : <Preview />}</TabPanel>
    </Screen>
  );
}
