import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';

interface EmptyTabProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptyTab(props: EmptyTabProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyState {...props}>
        <Button label="Start a row" onPress={() => router.dismissTo('/')} />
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
