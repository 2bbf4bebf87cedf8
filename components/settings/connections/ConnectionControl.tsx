import type { ReactElement } from 'react';

import type { ConnectionFlow } from '@/components/settings/connections/useConnectionFlow';
import { useOpenPage } from '@/components/sync/useOpenPage';
import { Button } from '@/components/ui/button';
import { Switch } from '@/components/ui/switch';
import type { ConnectionStatus } from '@/types/sync';

const HEALTH_CONNECT_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

interface ConnectionControlProps {
  name: string;
  status: ConnectionStatus;
  flow: ConnectionFlow;
}

/** The step that makes a connection work, or the switch of one that does. */
export function ConnectionControl({
  name,
  status: { availability, state },
  flow,
}: ConnectionControlProps): ReactElement | null {
  const openPage = useOpenPage();

  function renderButton(label: string, onPress: () => void): ReactElement {
    return (
      <Button
        variant="link"
        size="small"
        className="px-0"
        label={label}
        aria-label={`${label} ${name}`}
        isBusy={flow.isConnecting}
        onPress={() => onPress()}
      />
    );
  }

  if (availability === 'updateRequired') {
    return renderButton('Install', () => openPage(HEALTH_CONNECT_STORE_URL));
  }
  if (availability !== 'available') return null;
  if (state === 'disconnected') return renderButton('Connect', flow.connect);
  if (state === 'needsReconnect') return renderButton('Reconnect', flow.reconnect);
  return <Switch label={name} isOn={state === 'on'} onChange={flow.setEnabled} />;
}
