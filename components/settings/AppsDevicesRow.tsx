import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';

import { needsAttention } from '@/components/settings/connections/connectionText';
import { ListRow } from '@/components/ui/list-row';
import { useConnectionStatuses } from '@/lib/hooks/useConnectionStatuses';

export function AppsDevicesRow(): ReactElement {
  const hasProblem = Object.values(useConnectionStatuses()).some(
    (status) => status && needsAttention(status),
  );
  return (
    <ListRow
      icon={Cable}
      title="Apps & Devices"
      subtitle={hasProblem ? 'Some rows aren’t being sent' : 'Monitor, heart rate, Logbook, backup'}
      isSubtitleError={hasProblem}
      onPress={() => router.navigate('/apps-devices')}
    />
  );
}
