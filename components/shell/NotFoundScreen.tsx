import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        <EmptyState title="That link leads nowhere" message="It may be out of date or mistyped.">
          <Button label="Go to Row" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
