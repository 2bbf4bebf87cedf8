import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useEffect, useState } from 'react';

import { formatCountdown } from '@/components/live/liveText';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';

const TICK_INTERVAL_MS = 1000;

export function ReconnectingNotice({ deadlineAt }: { deadlineAt: number }): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const countdown = formatCountdown((deadlineAt - now) / 1000);
  return (
    <Notice icon={RefreshCw} title="Reconnecting" message="Keep rowing. Your row is safe.">
      <Figure size={30} role="timer" aria-label={`Saving in ${countdown}`}>
        {countdown}
      </Figure>
    </Notice>
  );
}
