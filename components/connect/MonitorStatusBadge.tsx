import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { useMonitorStore } from '@/stores/monitorStore';

export function MonitorStatusBadge(): ReactElement {
  const status = useMonitorStore((state) => state.status);
  if (status === 'connected') return <Badge tone="success" label="Connected" />;
  if (status === 'connecting') return <Badge tone="accent" label="Connecting" />;
  return <Badge label="Not connected" />;
}
