import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import type { CommandFailureReason } from '@/lib/monitor/commandError';

export type SendFailureReason = CommandFailureReason | 'unknown';

const FAILURE_TEXTS: Record<SendFailureReason, { title: string; message: string }> = {
  notConnected: {
    title: 'Your rower isn’t connected',
    message: 'Wake the monitor and connect to it, then start again.',
  },
  refused: {
    title: 'The monitor didn’t take the workout',
    message: 'Let the flywheel stop, press Menu on the monitor, then try again.',
  },
  timeout: {
    title: 'The monitor didn’t answer',
    message: 'Check that it’s awake and close by, then try again.',
  },
  unknown: {
    title: 'The workout wasn’t sent',
    message: 'Nothing has been lost. Try again.',
  },
};

interface SendFailureDialogProps {
  reason: SendFailureReason;
  onRetry: () => void;
  onClose: () => void;
}

export function SendFailureDialog({
  reason,
  onRetry,
  onClose,
}: SendFailureDialogProps): ReactElement {
  function openConnect(): void {
    onClose();
    router.navigate('/connect');
  }

  return (
    <AlertDialog
      isOpen
      {...FAILURE_TEXTS[reason]}
      confirmLabel={reason === 'notConnected' ? 'Connect rower' : 'Try again'}
      onConfirm={reason === 'notConnected' ? openConnect : onRetry}
      onCancel={onClose}
    />
  );
}
