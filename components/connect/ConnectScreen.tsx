import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { describeFailure } from '@/components/connect/connectionProblems';
import { MonitorSearch } from '@/components/connect/MonitorSearch';
import { PairingSteps } from '@/components/connect/PairingSteps';
import { RememberedMonitor } from '@/components/connect/RememberedMonitor';
import { navigateBack } from '@/components/shell/navigateBack';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { useMonitorStore } from '@/stores/monitorStore';

export function ConnectScreen(): ReactElement {
  const { monitor, settings } = useRuntime();
  const { isWide, isLandscape, isTablet } = useWindowLayout();
  const failure = useMonitorStore((state) => state.failure);
  const [isFirstRun] = useState(() => !settings.getState().hasCompletedFirstRun);
  const hasTwoColumns = isWide && isLandscape;

  const leaveScreen = useCallback(() => {
    settings.setState({ hasCompletedFirstRun: true });
    navigateBack();
  }, [settings]);

  useFocusEffect(
    useCallback(() => {
      // On the first run the permission prompt waits for a press, after its explanation.
      if (!isFirstRun) void monitor.startScan();
      // The remembered monitor connects without a press as soon as it wakes.
      const unsubscribe = monitor.subscribe(({ kind }) => {
        if (kind === 'connected') leaveScreen();
      });
      return () => {
        unsubscribe();
        monitor.stopScan();
      };
    }, [isFirstRun, leaveScreen, monitor]),
  );

  return (
    <Screen header={<ScreenHeader hasBackButton={!isFirstRun} />}>
      <ScrollContent
        className={mergeClasses(
          hasTwoColumns ? 'max-w-[900px] flex-row items-center gap-6' : 'max-w-[480px] gap-6',
          isTablet && 'justify-center',
        )}
      >
        <View className={mergeClasses('pt-2', hasTwoColumns && 'flex-1')}>
          <PairingSteps />
        </View>
        <View className={mergeClasses('gap-4', hasTwoColumns ? 'flex-1' : !isTablet && 'grow')}>
          {failure !== null && <Notice tone="destructive" {...describeFailure(failure)} />}
          <RememberedMonitor />
          <MonitorSearch onSelect={(selected) => void monitor.connect(selected)} />
          {isFirstRun && (
            <Button
              variant="link"
              size="small"
              label="Not now"
              onPress={leaveScreen}
              className="mt-auto"
            />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}
