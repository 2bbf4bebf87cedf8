import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Transfer, TransferProgress, TransferRunner } from '@/components/import/transfer';
import type { ConnectionFlow } from '@/components/settings/connections/useConnectionFlow';
import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/stores/syncStore';

interface TransferActionsProps {
  transfer: Transfer;
  progress: TransferProgress;
  flow: ConnectionFlow;
  runner: TransferRunner;
}

export function TransferActions({
  transfer,
  progress,
  flow,
  runner,
}: TransferActionsProps): ReactElement {
  const isOnline = useIsOnline();

  async function reconnectAndResume(): Promise<void> {
    if (await flow.reconnect()) await runner.start();
  }

  function openHistory(): void {
    router.dismissTo('/history');
    runner.reset();
  }

  if (progress.status === 'running') {
    return <Button variant="secondary" label="Cancel" onPress={() => runner.cancel()} />;
  }
  if (progress.status === 'completed') {
    return (
      <>
        <Button label="Go to History" onPress={openHistory} />
        <Button
          variant="secondary"
          label={`${transfer.action} again`}
          disabled={!isOnline}
          onPress={() => runner.start()}
        />
      </>
    );
  }
  if (progress.errorKind === 'reconnect') {
    return (
      <Button
        label="Reconnect"
        disabled={!isOnline}
        isBusy={flow.isConnecting}
        onPress={reconnectAndResume}
      />
    );
  }
  return <Button label="Resume" disabled={!isOnline} onPress={() => runner.start()} />;
}
