import { type ReactElement, use, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { TopTabs } from '@/components/ui/top-tabs';
import { BillingControls } from '@/dev/control-panel/BillingControls';
import { MonitorControls } from '@/dev/control-panel/MonitorControls';
import { StorageControls } from '@/dev/control-panel/StorageControls';
import { WatchControls } from '@/dev/control-panel/WatchControls';
import type { DevEnvironment } from '@/dev/devEnvironment';

const TABS = [
  { label: 'Watch', value: [WatchControls] },
  { label: 'Monitor', value: [MonitorControls] },
  { label: 'Pro', value: [BillingControls] },
  { label: 'Data', value: [StorageControls] },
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
