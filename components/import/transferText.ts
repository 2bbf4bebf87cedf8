import type { Transfer, TransferProgress } from '@/components/import/transfer';
import { formatCount, formatInteger } from '@/utils/format';

/** "120 of 800 rows" */
export function describeProgress({ processedCount, totalCount }: TransferProgress): string {
  if (totalCount === null) return 'Looking for rows…';
  return `${formatInteger(processedCount)} of ${formatCount(totalCount, 'row')}`;
}

export function describeResult({ addedCount }: TransferProgress): string {
  return addedCount === 0
    ? 'There were no new rows to add.'
    : `${formatCount(addedCount, 'row')} added to your History.`;
}

export function describeFailure({ errorKind }: TransferProgress, sourceName: string): string {
  if (errorKind === 'reconnect') return `You’re signed out of your ${sourceName}.`;
  if (errorKind === 'storage') {
    return 'A row couldn’t be saved. Free some space on this device, then resume.';
  }
  if (errorKind === 'rejected') return `Your ${sourceName} didn’t allow it. Try again later.`;
  return `Your ${sourceName} couldn’t be reached. The rows added so far are saved.`;
}

/** One line for the transfer's entry in Apps & Devices. */
export function summarizeTransfer(transfer: Transfer, progress: TransferProgress): string {
  if (progress.status === 'running') return `In progress · ${describeProgress(progress)}`;
  return progress.status === 'failed' ? 'Interrupted · Tap to resume' : transfer.subtitle;
}
