import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { ConnectionControl } from '@/components/settings/connections/ConnectionControl';
import { ConnectionSheet } from '@/components/settings/connections/ConnectionSheet';
import {
  describeConnection,
  needsAttention,
} from '@/components/settings/connections/connectionText';
import { EarlierWorkoutsDialog } from '@/components/settings/connections/EarlierWorkoutsDialog';
import { useConnectionFlow } from '@/components/settings/connections/useConnectionFlow';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { useConnectionStatus } from '@/lib/hooks/useConnectionStatus';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { DestinationId } from '@/types/sync';

const DESTINATION_ICONS = { logbook: BookOpen, health: HeartPulse, sharing: Users, cloud: Cloud };

export function ConnectionRow({ destinationId }: { destinationId: DestinationId }): ReactElement {
  const { name } = useRuntime().sync.destinations[destinationId];
  const { data: status, isError, refetch } = useConnectionStatus(destinationId);
  const flow = useConnectionFlow(destinationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const icon = DESTINATION_ICONS[destinationId];

  if (status === undefined) {
    return (
      <ListRow
        icon={icon}
        title={name}
        subtitle={isError ? 'Couldn’t check this connection' : 'Checking…'}
        isSubtitleError={isError}
      >
        {isError && (
          <Button
            variant="link"
            size="small"
            className="px-0"
            label="Try again"
            aria-label={`Try again, ${name}`}
            onPress={() => refetch()}
          />
        )}
      </ListRow>
    );
  }

  const summary = (
    <ListRow
      icon={icon}
      title={name}
      subtitle={describeConnection(status)}
      isSubtitleError={needsAttention(status)}
    />
  );
  return (
    <>
      <View className="flex-row items-center gap-2">
        {status.state === 'disconnected' ? (
          <View className="flex-1">{summary}</View>
        ) : (
          <Pressable
            role="button"
            onPress={() => setIsSheetOpen(true)}
            className="flex-1 active:opacity-60"
          >
            {summary}
          </Pressable>
        )}
        <ConnectionControl name={name} status={status} flow={flow} />
      </View>
      {isSheetOpen && (
        <ConnectionSheet
          name={name}
          status={status}
          flow={flow}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <EarlierWorkoutsDialog status={status} flow={flow} />
    </>
  );
}
