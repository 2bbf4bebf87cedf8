import { PortalHost } from '@rn-primitives/portal';
import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { TransferEffects } from '@/components/import/TransferEffects';
import { LiveNavigator } from '@/components/live/LiveNavigator';
import { LiveWorkoutEffects } from '@/components/live/LiveWorkoutEffects';
import { AppTheme } from '@/components/shell/AppTheme';
import { SyncToasts } from '@/components/sync/SyncToasts';
import { OverlayBackground } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast';
import { WorkoutSenderProvider } from '@/components/workout-builder/WorkoutSenderProvider';
import { useQueryInvalidation } from '@/lib/hooks/useQueryInvalidation';

/** The providers and overlays around every route. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  useQueryInvalidation();
  const isLiveVisible = usePathname() === '/live';

  useEffect(() => {
    // A workout can start on the monitor while a field has the focus.
    if (isLiveVisible) Keyboard.dismiss();
  }, [isLiveVisible]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          <WorkoutSenderProvider>
            <OverlayBackground>{children}</OverlayBackground>
            <LiveNavigator />
            <LiveWorkoutEffects />
            <SyncToasts />
            <TransferEffects />
            <PortalHost />
            {!isLiveVisible && <ToastHost />}
          </WorkoutSenderProvider>
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
