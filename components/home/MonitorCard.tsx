import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  type ConnectionProblem,
  describeFailure,
  getBluetoothProblem,
} from '@/components/connect/connectionProblems';
import { MonitorStatusBadge } from '@/components/connect/MonitorStatusBadge';
import { CARD_CLASSES } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { isWorkoutInProgress, useLiveWorkoutStore } from '@/stores/liveWorkoutStore';
import { useMonitorStore } from '@/stores/monitorStore';
import { useWatchStore } from '@/stores/watchStore';
import type { MonitorState } from '@/types/monitor';
import { joinDetails } from '@/utils/format';

function getProblem({ status, failure, bluetoothState }: MonitorState): ConnectionProblem | null {
  if (status === 'connected') return null;
  if (failure?.reason === 'unsupportedMachine' && status === 'disconnected') {
    return describeFailure(failure);
  }
  return getBluetoothProblem(bluetoothState);
}

const STATUS_TEXTS: Record<MonitorState['status'], string> = {
  disconnected: 'Pair your Concept2 PM5',
  reconnecting: 'Wake it to reconnect',
  connecting: 'Connecting…',
  connected: 'Row in progress',
};

/** Not mounted during a workout, when each stroke would render it behind Live. */
function IdleReadings(): ReactElement {
  const dragFactor = useMonitorStore((state) => state.dragFactor);
  const strapHr = useMonitorStore((state) => state.strapHr);
  const hr = useWatchStore((state) => state.reading?.bpm) ?? strapHr;
  const readings = [dragFactor !== null && `Drag ${dragFactor}`, hr !== null && `${hr} bpm`];
  return <Text variant="caption">{joinDetails(readings) || 'Ready to row'}</Text>;
}

export function MonitorCard(): ReactElement {
  const { isNarrow } = useWindowLayout();
  const isRecording = useLiveWorkoutStore(isWorkoutInProgress);
  const isConnected = useMonitorStore((state) => state.status === 'connected');
  const title = useMonitorStore((state) => state.monitor?.name ?? 'No rower connected');
  const subtitle = useMonitorStore(
    (state) => getProblem(state)?.title ?? STATUS_TEXTS[state.status],
  );
  const problemIcon = useMonitorStore((state) => getProblem(state)?.icon);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/connect')}
      className={mergeClasses(
        CARD_CLASSES,
        'flex-row items-center gap-3 py-2.5 active:opacity-70',
        !isNarrow && 'pl-2.5',
      )}
    >
      {!isNarrow && (
        <IconTile
          icon={problemIcon ?? Bluetooth}
          color={isConnected ? 'accent' : 'muted-foreground'}
        />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <View className="max-w-full">
          <Text variant="label">{title}</Text>
          {isConnected && !isRecording ? (
            <IdleReadings />
          ) : (
            <Text variant="caption">{subtitle}</Text>
          )}
        </View>
        {isConnected ? (
          <MonitorStatusBadge />
        ) : (
          <Text variant="label" className="text-accent">
            Connect
          </Text>
        )}
      </View>
    </Pressable>
  );
}
