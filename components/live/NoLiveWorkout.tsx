import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function NoLiveWorkout(): ReactElement {
  return (
    <Screen>
      <EmptyState
        title="No row in progress"
        message="Send a workout to your monitor, or connect and just start rowing."
      >
        <Button label="Go to Row" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
