import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Download from 'lucide-react-native/icons/download';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';

/** An empty state that offers the two ways to get a first workout. */
export function EmptyHistory(
  props: Omit<ComponentProps<typeof EmptyState>, 'children'>,
): ReactElement {
  return (
    <ScrollContent>
      <EmptyState {...props}>
        <Button
          icon={Bluetooth}
          label="Connect your rower"
          onPress={() => router.navigate('/connect')}
        />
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
