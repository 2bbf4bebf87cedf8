import type { ReactElement } from 'react';

import type { ConnectionFlow } from '@/components/settings/connections/useConnectionFlow';
import { AlertDialog } from '@/components/ui/alert-dialog';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { ConnectionStatus } from '@/types/sync';
import { formatCount } from '@/utils/format';

interface EarlierWorkoutsDialogProps {
  status: ConnectionStatus;
  flow: ConnectionFlow;
}

export function EarlierWorkoutsDialog({ status, flow }: EarlierWorkoutsDialogProps): ReactElement {
  const { name } = useRuntime().sync.destinations[status.destination];
  const countText = formatCount(status.earlierWorkoutCount, 'row');

  function acceptOffer(): void {
    flow.setIsOfferingEarlierWorkouts(false);
    void flow.sendEarlierWorkouts();
  }

  return (
    <AlertDialog
      isOpen={flow.isOfferingEarlierWorkouts}
      title="Send earlier rows too?"
      message={`New rows go to ${name} automatically. You also have ${countText} from before.`}
      confirmLabel={`Send ${countText}`}
      cancelLabel="Only new rows"
      onConfirm={acceptOffer}
      onCancel={() => flow.setIsOfferingEarlierWorkouts(false)}
    />
  );
}
