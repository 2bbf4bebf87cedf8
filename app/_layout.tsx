import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/components/shell/AppShell';

export { FatalErrorScreen as ErrorBoundary } from '@/components/shell/FatalErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

// A native modal presentation would cover dialogs and toasts, so these only animate like one.
const MODAL_ROUTE_NAMES = ['live', 'paywall'];
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back, which would take a drag away from a chart.
          fullScreenGestureEnabled: false,
          ...(MODAL_ROUTE_NAMES.includes(route.name) && MODAL_OPTIONS),
        })}
      />
    </AppShell>
  );
}
