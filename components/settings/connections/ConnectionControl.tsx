import type { ReactElement } from 'react';

import type { ConnectionFlow } from '@/components/settings/connections/useConnectionFlow';
import { Button } from '@/components/ui/button';
import { Switch } from '@/components/ui/switch';
import type { ConnectionStatus } from '@/types/sync';

interface ConnectionControlProps {
  name: string;
  state: ConnectionStatus['state'];
  flow: ConnectionFlow;
}

/** Connect, Reconnect, or the switch of a working connection. */
export function ConnectionControl({ name, state, flow }: ConnectionControlProps): ReactElement {
  if (state === 'on' || state === 'off') {
    return <Switch label={name} isOn={state === 'on'} onChange={flow.setEnabled} />;
  }
  const isNew = state === 'disconnected';
  const label = isNew ? 'Connect' : 'Reconnect';
  return (
    <Button
      variant="link"
      size="small"
      className="px-0"
      label={label}
      aria-label={`${label} ${name}`}
      isBusy={flow.isConnecting}
      onPress={() => (isNew ? flow.connect() : flow.reconnect())}
    />
  );
}
