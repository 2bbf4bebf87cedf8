import type { ReactElement } from 'react';

import { OtherTransferLink } from '@/components/import/OtherTransferLink';
import type { Transfer, TransferRunner } from '@/components/import/transfer';
import { UNAVAILABLE_TEXT } from '@/components/settings/connections/connectionText';
import type { ConnectionFlow } from '@/components/settings/connections/useConnectionFlow';
import { navigateBack } from '@/components/shell/navigateBack';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useIsOnline } from '@/stores/syncStore';
import type { ConnectionStatus } from '@/types/sync';
import { joinDetails } from '@/utils/format';

interface TransferIntroProps {
  transfer: Transfer;
  status: ConnectionStatus;
  flow: ConnectionFlow;
  runner: TransferRunner;
}

export function TransferIntro({
  transfer,
  status,
  flow,
  runner,
}: TransferIntroProps): ReactElement {
  const { icon, action, introTitle, introMessage } = transfer;
  const { name, shortName } = useRuntime().sync.destinations[transfer.destinationId];
  const isOnline = useIsOnline();
  const isConnected = status.state !== 'disconnected';

  function connectAccount(): void {
    // Earlier progress may belong to another account.
    runner.reset();
    void flow.connect();
  }

  if (status.availability !== 'available') {
    return (
      <EmptyState
        icon={icon}
        title={UNAVAILABLE_TEXT[status.availability]}
        message={`This copy of Pacelane can’t connect to your ${name}. Everything else works as usual.`}
      >
        <Button variant="secondary" label="Go back" onPress={navigateBack} />
        <OtherTransferLink transfer={transfer} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={icon} title={introTitle} message={introMessage}>
      {isConnected ? (
        <Button label={`${action} my rows`} disabled={!isOnline} onPress={() => runner.start()} />
      ) : (
        <Button
          label={`Connect ${shortName}`}
          disabled={!isOnline}
          isBusy={flow.isConnecting}
          onPress={connectAccount}
        />
      )}
      <Text variant="caption" className="text-center">
        {isConnected
          ? joinDetails([`From your ${name}`, status.accountLabel])
          : `New rows will go to your ${name} too. You can turn that off in Apps & Devices.`}
      </Text>
      <OtherTransferLink transfer={transfer} />
    </EmptyState>
  );
}
