import { StatusBar } from 'expo-status-bar';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { ScrollView, useColorScheme } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { LoadError } from '@/components/ui/load-error';
import { ThemeScope } from '@/components/ui/theme-scope';
import { DatabaseTooNewError } from '@/lib/db/migrate';

interface FatalErrorScreenProps {
  error: unknown;
  retry: () => void;
}

/** Shown when the start or a render fails, so it depends on no provider. */
export function FatalErrorScreen({ error, retry }: FatalErrorScreenProps): ReactElement {
  const systemScheme = useColorScheme();
  return (
    <ThemeScope scheme={systemScheme === 'dark' ? 'dark' : 'light'}>
      <StatusBar style="auto" />
      <ScrollView className="bg-background" contentContainerClassName="grow py-12">
        {error instanceof DatabaseTooNewError ? (
          <EmptyState
            icon={CircleArrowUp}
            title="Update Pacelane to see your rows"
            message="They were saved by a newer version of the app, and have not been changed."
          />
        ) : (
          <LoadError
            title="Something went wrong"
            message="Your saved rows are safe. If this keeps happening, check that this device has some free storage."
            onRetry={retry}
          />
        )}
      </ScrollView>
    </ThemeScope>
  );
}
