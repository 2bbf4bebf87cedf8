import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useEffect, useState } from 'react';

import { formatCountdown } from '@/components/live/liveText';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { useMonitorStore } from '@/stores/monitorStore';
import type { LivePhase } from '@/types/live';

const TICK_INTERVAL_MS = 1000;

function getAdvice(phase: LivePhase, isBluetoothOff: boolean): string {
  if (isBluetoothOff) return 'Turn Bluetooth back on.';
  return phase === 'waiting'
    ? 'Wake the monitor before you start.'
    : 'Keep rowing. Your row is safe.';
}

export function ReconnectingNotice({ deadlineAt }: { deadlineAt: number }): ReactElement {
  const { phase } = useLiveWorkout();
  const isBluetoothOff = useMonitorStore((state) => state.bluetoothState === 'poweredOff');
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const countdown = formatCountdown((deadlineAt - now) / 1000);
  return (
    <Notice icon={RefreshCw} title="Reconnecting" message={getAdvice(phase, isBluetoothOff)}>
      <Figure size={30} role="timer" aria-label={`${countdown} left to reconnect`}>
        {countdown}
      </Figure>
    </Notice>
  );
}
