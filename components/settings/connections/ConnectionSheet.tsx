import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';

import {
  describeDisconnection,
  formatSentAt,
} from '@/components/settings/connections/connectionText';
import type { ConnectionFlow } from '@/components/settings/connections/useConnectionFlow';
import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Sheet } from '@/components/ui/sheet';
import type { ConnectionStatus } from '@/types/sync';
import { formatCount } from '@/utils/format';

interface ConnectionSheetProps {
  name: string;
  status: ConnectionStatus;
  flow: ConnectionFlow;
  onClose: () => void;
}

export function ConnectionSheet({
  name,
  status,
  flow,
  onClose,
}: ConnectionSheetProps): ReactElement {
  const {
    state,
    accountLabel,
    sentCount,
    waitingCount,
    failedCount,
    lastSentAt,
    earlierWorkoutCount,
  } = status;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDisconnect(): void {
    onClose();
    void flow.disconnect();
  }

  if (isConfirming) {
    return (
      <AlertDialog
        isOpen
        title={`Disconnect ${name}?`}
        message={describeDisconnection(status)}
        confirmLabel="Disconnect"
        isDestructive
        onConfirm={confirmDisconnect}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <ListSection>
        {accountLabel !== null && <ListRow icon={User} title="Account" subtitle={accountLabel} />}
        <ListRow title="Sent" value={formatCount(sentCount, 'row')} />
        {lastSentAt !== null && <ListRow title="Last sent" value={formatSentAt(lastSentAt)} />}
        {waitingCount > 0 && <ListRow title="Waiting" value={formatCount(waitingCount, 'row')} />}
        {failedCount > 0 && (
          <ListRow
            title="Failed"
            subtitle="Open a row in History to see why"
            value={formatCount(failedCount, 'row')}
          />
        )}
      </ListSection>
      {state === 'needsReconnect' && (
        <Button label="Reconnect" isBusy={flow.isConnecting} onPress={() => flow.reconnect()} />
      )}
      {state === 'on' && failedCount > 0 && (
        <Button
          label={`Retry ${formatCount(failedCount, 'row')}`}
          onPress={() => flow.retryFailedJobs()}
        />
      )}
      {state === 'on' && earlierWorkoutCount > 0 && (
        <Button
          variant="secondary"
          label={`Send ${formatCount(earlierWorkoutCount, 'earlier row')}`}
          onPress={() => flow.sendEarlierWorkouts()}
        />
      )}
      <Button variant="destructive" label="Disconnect" onPress={() => setIsConfirming(true)} />
    </Sheet>
  );
}
