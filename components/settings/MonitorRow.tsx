import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import { MonitorStatusBadge } from '@/components/connect/MonitorStatusBadge';
import { ListRow } from '@/components/ui/list-row';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { useMonitorStore } from '@/stores/monitorStore';

/** Leads to the Connect screen, where the monitor is changed or forgotten. */
export function MonitorRow(): ReactElement {
  const name = useMonitorStore((state) => state.monitor?.name);
  const isConnected = useMonitorStore((state) => state.status === 'connected');
  const { isNarrow } = useWindowLayout();
  const rowProps = {
    icon: Gauge,
    title: 'Rowing monitor',
    onPress: () => router.navigate('/connect'),
  };

  if (name === undefined) return <ListRow {...rowProps} subtitle="Connect your PM5" />;
  if (isNarrow) {
    return (
      <ListRow {...rowProps} subtitle={`${name}\n${isConnected ? 'Connected' : 'Not connected'}`} />
    );
  }
  return (
    <ListRow {...rowProps} subtitle={name}>
      <MonitorStatusBadge />
    </ListRow>
  );
}
