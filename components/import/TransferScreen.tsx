import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { OtherTransferLink } from '@/components/import/OtherTransferLink';
import type { Transfer, TransferProgress, TransferRunner } from '@/components/import/transfer';
import { TransferActions } from '@/components/import/TransferActions';
import { TransferIntro } from '@/components/import/TransferIntro';
import { TransferProgressCard } from '@/components/import/TransferProgressCard';
import { EarlierWorkoutsDialog } from '@/components/settings/connections/EarlierWorkoutsDialog';
import { useConnectionFlow } from '@/components/settings/connections/useConnectionFlow';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadError } from '@/components/ui/load-error';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';
import { useConnectionStatus } from '@/lib/hooks/useConnectionStatus';
import { useIsOnline } from '@/stores/syncStore';

interface TransferScreenProps {
  transfer: Transfer;
  progress: TransferProgress;
  runner: TransferRunner;
  /** Details of the result, shown below the counts. */
  children: ReactNode;
}

function TransferContent({
  transfer,
  progress,
  runner,
  children,
}: TransferScreenProps): ReactElement {
  const { data: status, isError, refetch } = useConnectionStatus(transfer.destinationId);
  const flow = useConnectionFlow(transfer.destinationId);
  const isOnline = useIsOnline();

  if (status === undefined) {
    return isError ? (
      <LoadError title="Couldn’t check this connection" onRetry={refetch} />
    ) : (
      <Skeleton className="h-72" />
    );
  }
  if (progress.status === 'idle' || status.state === 'disconnected') {
    return (
      <>
        <TransferIntro transfer={transfer} status={status} flow={flow} runner={runner} />
        <EarlierWorkoutsDialog status={status} flow={flow} />
      </>
    );
  }
  if (progress.status === 'completed' && progress.processedCount === 0) {
    return (
      <EmptyState icon={transfer.icon} title="No rows found" message={transfer.emptyMessage}>
        <Button label="Look again" disabled={!isOnline} onPress={() => runner.start()} />
        <OtherTransferLink transfer={transfer} />
      </EmptyState>
    );
  }
  return (
    <>
      <Animated.View entering={FadeIn}>
        <TransferProgressCard transfer={transfer} progress={progress} />
      </Animated.View>
      <TransferActions transfer={transfer} progress={progress} flow={flow} runner={runner} />
      {children}
      <EarlierWorkoutsDialog status={status} flow={flow} />
    </>
  );
}

export function TransferScreen(props: TransferScreenProps): ReactElement {
  const { title, action } = props.transfer;
  return (
    <Screen header={<ScreenHeader title={title} hasBackButton />}>
      <ScrollContent className="max-w-[520px]">
        <OfflineNotice message={`Go online to ${action.toLowerCase()} your rows.`} />
        <TransferContent {...props} />
      </ScrollContent>
    </Screen>
  );
}
