import { type ReactElement, use, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { TopTabs } from '@/components/ui/top-tabs';
import { BillingControls } from '@/dev/control-panel/BillingControls';
import { CloudControls } from '@/dev/control-panel/CloudControls';
import { HealthControls } from '@/dev/control-panel/HealthControls';
import { MonitorControls } from '@/dev/control-panel/MonitorControls';
import { SampleControls } from '@/dev/control-panel/SampleControls';
import { ShareSheetControls } from '@/dev/control-panel/ShareSheetControls';
import { StorageControls } from '@/dev/control-panel/StorageControls';
import { SyncControls } from '@/dev/control-panel/SyncControls';
import { WatchControls } from '@/dev/control-panel/WatchControls';
import type { DevEnvironment } from '@/dev/devEnvironment';

const TABS = [
  { label: 'Monitor', value: [MonitorControls] },
  { label: 'Watch', value: [WatchControls] },
  { label: 'Sync', value: [SyncControls, HealthControls, CloudControls] },
  { label: 'Pro', value: [BillingControls] },
  { label: 'Data', value: [SampleControls, StorageControls, ShareSheetControls] },
];

export function ControlPanel({
  environment,
}: {
  environment: Promise<DevEnvironment>;
}): ReactElement {
  const loadedEnvironment = use(environment);
  const [sections, setSections] = useState(TABS[0].value);
  return (
    <View className="absolute bottom-0 right-0 max-h-[55%] w-full max-w-[440px] rounded-t-2xl border border-border bg-card">
      <TopTabs label="Simulator" options={TABS} value={sections} onChange={setSections} />
      <ScrollView contentContainerClassName="gap-3 p-4">
        {sections.map((Section) => (
          <Section key={Section.name} {...loadedEnvironment} />
        ))}
      </ScrollView>
    </View>
  );
}
