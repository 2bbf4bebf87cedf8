import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useMonitorStore } from '@/stores/monitorStore';

/** An empty state that offers the two ways to get a first workout. */
export function EmptyHistory(
  props: Omit<ComponentProps<typeof EmptyState>, 'children'>,
): ReactElement {
  const isConnected = useMonitorStore((state) => state.status === 'connected');
  return (
    <ScrollContent>
      <EmptyState {...props}>
        {isConnected ? (
          <Button
            icon={Play}
            isIconFilled
            label="Start rowing"
            onPress={() => router.navigate('/')}
          />
        ) : (
          <Button
            icon={Bluetooth}
            label="Connect your rower"
            onPress={() => router.navigate('/connect')}
          />
        )}
        <Button
          variant="outline"
          icon={Download}
          label="Bring in past rows"
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
