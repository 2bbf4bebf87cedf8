import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { describeFailure } from '@/components/connect/connectionProblems';
import { MonitorSearch } from '@/components/connect/MonitorSearch';
import { PairingSteps } from '@/components/connect/PairingSteps';
import { RememberedMonitor } from '@/components/connect/RememberedMonitor';
import { EndWorkoutDialog } from '@/components/live/EndWorkoutDialog';
import { navigateBack } from '@/components/shell/navigateBack';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { isWorkoutInProgress } from '@/stores/liveWorkoutStore';
import { useMonitorStore } from '@/stores/monitorStore';
import type { MonitorIdentity } from '@/types/monitor';

/** The monitor to connect to, or a request to forget the current one. */
type MonitorChange = MonitorIdentity | 'forget';

export function ConnectScreen(): ReactElement {
  const { monitor, recorder, settings } = useRuntime();
  const { hasTwoColumns, isTablet } = useWindowLayout();
  const failure = useMonitorStore((state) => state.failure);
  const [isFirstRun] = useState(() => !settings.getState().hasCompletedFirstRun);
  const [unconfirmedChange, setUnconfirmedChange] = useState<MonitorChange | null>(null);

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

  function applyChange(change: MonitorChange): void {
    setUnconfirmedChange(null);
    // The live workout would otherwise wait for a reconnection that is never attempted.
    void recorder.stopWorkout();
    if (change === 'forget') {
      monitor.forgetMonitor();
      void monitor.startScan();
    } else {
      void monitor.connect(change);
    }
  }

  function requestChange(change: MonitorChange): void {
    const isReconnection = change !== 'forget' && change.id === settings.getState().lastMonitorId;
    if (isReconnection) void monitor.connect(change);
    else if (isWorkoutInProgress(recorder.store.getState())) setUnconfirmedChange(change);
    else applyChange(change);
  }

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
          <RememberedMonitor onForget={() => requestChange('forget')} />
          <MonitorSearch onSelect={requestChange} />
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
      {unconfirmedChange !== null && (
        <EndWorkoutDialog
          message="What you’ve rowed so far is saved, then its monitor is disconnected."
          confirmLabel="Save and disconnect"
          onConfirm={() => applyChange(unconfirmedChange)}
          onCancel={() => setUnconfirmedChange(null)}
        />
      )}
    </Screen>
  );
}
