import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectionRow } from '@/components/settings/connections/ConnectionRow';
import { ListSection } from '@/components/ui/list-section';
import { Notice } from '@/components/ui/notice';
import { useConnectionStatus } from '@/lib/hooks/useConnectionStatus';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { DESTINATION_IDS } from '@/types/sync';

const DETAILS_HINT = 'Tap a connected app for details or to disconnect it.';
const ICLOUD_NOTE =
  'Apple allows no heart rate in iCloud, so the backup leaves it out. Connect Apple Health too, and a restore reads it back from there.';

export function ConnectionsSection(): ReactElement {
  const isICloud = useRuntime().services.cloudProvider.kind === 'iCloud';
  const isSendingToBoth = [useConnectionStatus('logbook'), useConnectionStatus('sharing')].every(
    ({ data }) => data?.state === 'on',
  );
  return (
    <View className="gap-3">
      <ListSection
        title="Send my rows to"
        footer={isICloud ? `${DETAILS_HINT} ${ICLOUD_NOTE}` : DETAILS_HINT}
      >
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
