import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Badge, type Tone } from '@/components/ui/badge';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Delivery, DeliveryStatus } from '@/types/sync';

const APPEARANCES: Record<DeliveryStatus, { text: string; tone: Tone; icon: LucideIcon }> = {
  pending: { text: 'pending', tone: 'neutral', icon: Clock },
  sending: { text: 'sending', tone: 'accent', icon: RefreshCw },
  retrying: { text: 'pending', tone: 'highlight', icon: Clock },
  sent: { text: 'sent', tone: 'success', icon: Check },
  imported: { text: 'import', tone: 'accent', icon: Download },
  failed: { text: 'failed', tone: 'destructive', icon: TriangleAlert },
  needsReconnect: { text: 'failed: signed out', tone: 'destructive', icon: TriangleAlert },
  disabled: { text: 'off', tone: 'neutral', icon: CircleMinus },
  notSent: { text: 'not sent', tone: 'neutral', icon: CircleMinus },
  tooShort: { text: 'not sent', tone: 'neutral', icon: CircleMinus },
};

export function DeliveryBadge({
  delivery: { destination, status },
}: {
  delivery: Delivery;
}): ReactElement {
  const { shortName } = useRuntime().sync.destinations[destination];
  const { text, tone, icon } = APPEARANCES[status];
  const lacksPermission = destination === 'health' && status === 'needsReconnect';
  return (
    <Badge
      label={`${shortName} ${lacksPermission ? 'failed: no access' : text}`}
      tone={tone}
      icon={icon}
    />
  );
}
