import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BluetoothBeacon } from '@/components/connect/BluetoothBeacon';
import { NumberBadge } from '@/components/ui/number-badge';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { useMonitorStore } from '@/stores/monitorStore';

const LARGE_BEACON_MIN_WINDOW_HEIGHT = 760;

function Step({ position, children }: { position: number; children: ReactNode }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <NumberBadge value={position} />
      <Text className="shrink">{children}</Text>
    </View>
  );
}

export function PairingSteps(): ReactElement {
  const { height, isNarrow } = useWindowLayout();
  const isScanning = useMonitorStore((state) => state.scanStatus === 'scanning');
  const isConnected = useMonitorStore((state) => state.status === 'connected');
  return (
    <View className="items-center gap-4">
      {/* On a small phone the picture would push the monitors off the screen. */}
      {!isNarrow && (
        <BluetoothBeacon
          size={height >= LARGE_BEACON_MIN_WINDOW_HEIGHT ? 160 : 96}
          isPulsing={isScanning}
        />
      )}
      <Text variant="title" className="text-center">
        {isConnected ? 'You’re connected' : 'Connect your rower'}
      </Text>
      {isConnected ? (
        <Text variant="description" className="text-center">
          To use another rower, wake its monitor and tap its number in the list.
        </Text>
      ) : (
        <View className="max-w-full gap-2.5">
          <Step position={1}>Press any button on the monitor.</Step>
          <Step position={2}>
            Choose <Text variant="label">Connect</Text> on its menu.
          </Step>
          <Step position={3}>Tap its number in the list.</Step>
        </View>
      )}
    </View>
  );
}
