import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';

import { needsAttention } from '@/components/settings/connections/connectionText';
import { ListRow } from '@/components/ui/list-row';
import { useConnectionStatus } from '@/lib/hooks/useConnectionStatus';

export function AppsDevicesRow(): ReactElement {
  const statusQueries = [
    useConnectionStatus('logbook'),
    useConnectionStatus('health'),
    useConnectionStatus('sharing'),
    useConnectionStatus('cloud'),
  ];
  const hasProblem = statusQueries.some(({ data }) => data !== undefined && needsAttention(data));
  return (
    <ListRow
      icon={Cable}
      title="Apps & Devices"
      subtitle={hasProblem ? 'Some rows aren’t being sent' : 'Monitor, watch, Logbook, backup'}
      isSubtitleError={hasProblem}
      onPress={() => router.navigate('/apps-devices')}
    />
  );
}
