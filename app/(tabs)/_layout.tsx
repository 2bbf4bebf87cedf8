import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MinimizedWorkoutBar } from '@/components/live/MinimizedWorkoutBar';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <MinimizedWorkoutBar />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="insights" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
