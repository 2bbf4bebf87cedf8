import { type ReactElement, useEffect } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { useLiveWorkoutStore } from '@/stores/liveWorkoutStore';

interface EndWorkoutDialogProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms an action that ends the live workout as a side effect. Cancels if it ends first. */
export function EndWorkoutDialog(props: EndWorkoutDialogProps): ReactElement {
  const { onCancel } = props;
  const hasEnded = useLiveWorkoutStore((state) => state.liveWorkout === null);
  useEffect(() => {
    if (hasEnded) onCancel();
  }, [hasEnded, onCancel]);

  return (
    <AlertDialog isOpen title="End the row in progress?" cancelLabel="Keep rowing" {...props} />
  );
}
