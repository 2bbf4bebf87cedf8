import { PortalHost } from '@rn-primitives/portal';
import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LiveNavigator } from '@/components/live/LiveNavigator';
import { LiveWorkoutEffects } from '@/components/live/LiveWorkoutEffects';
import { AppTheme } from '@/components/shell/AppTheme';
import { SyncToasts } from '@/components/sync/SyncToasts';
import { ToastHost } from '@/components/ui/toast';
import { useQueryInvalidation } from '@/lib/hooks/useQueryInvalidation';

/** The providers and overlays around every route. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  useQueryInvalidation();
  const isLiveVisible = usePathname() === '/live';
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          {children}
          <LiveNavigator />
          <LiveWorkoutEffects />
          <SyncToasts />
          <PortalHost />
          {!isLiveVisible && <ToastHost />}
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
