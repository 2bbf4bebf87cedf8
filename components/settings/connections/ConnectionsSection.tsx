import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectionRow } from '@/components/settings/connections/ConnectionRow';
import { ListSection } from '@/components/ui/list-section';
import { Notice } from '@/components/ui/notice';
import { useConnectionStatuses } from '@/lib/hooks/useConnectionStatuses';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { DESTINATION_IDS } from '@/types/sync';

const DETAILS_HINT = 'Tap a connected app for details, or to disconnect.';
const ICLOUD_NOTE =
  'iCloud backup leaves out heart rate, as Apple requires. Apple Health keeps it, if connected.';

export function ConnectionsSection(): ReactElement {
  const isICloud = useRuntime().services.cloudProvider.kind === 'iCloud';
  const statuses = useConnectionStatuses();
  const isSendingToBoth = statuses.logbook?.state === 'on' && statuses.sharing?.state === 'on';
  const hasConnection = Object.values(statuses).some(
    (status) => status && status.state !== 'disconnected',
  );
  const notes = [hasConnection && DETAILS_HINT, isICloud && ICLOUD_NOTE].filter(Boolean);
  return (
    <View className="gap-3">
      <ListSection title="Send my rows to" footer={notes.join('\n') || undefined}>
        {DESTINATION_IDS.map((destinationId) => (
          <ConnectionRow key={destinationId} destinationId={destinationId} />
        ))}
      </ListSection>
      {isSendingToBoth && (
        <Notice
          icon={Info}
          tone="accent"
          title="The Logbook can forward rows to Strava too"
          message="If you have linked them on the Concept2 website, turn Strava off here so that each row arrives once."
        />
      )}
    </View>
  );
}
