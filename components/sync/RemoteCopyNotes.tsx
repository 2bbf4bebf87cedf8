import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useConnectionStatuses } from '@/lib/hooks/useConnectionStatuses';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useIsOnline } from '@/stores/syncStore';
import type { Delivery } from '@/types/sync';
import { joinNames } from '@/utils/format';

interface RemoteCopyNotesProps {
  keptCopies: readonly Delivery[];
  removedCopies: readonly Delivery[];
}

function isConfirmed({ job }: Delivery): boolean {
  return Boolean(job?.remoteId);
}

/** Says which copies of a deleted workout stay, and which removals have to wait. */
export function RemoteCopyNotes({ keptCopies, removedCopies }: RemoteCopyNotesProps): ReactElement {
  const { destinations } = useRuntime().sync;
  const statuses = useConnectionStatuses();
  const isOnline = useIsOnline();

  function isBlocked({ destination, isEnabled }: Delivery): boolean {
    return !isEnabled || statuses[destination]?.state === 'needsReconnect';
  }

  function renderNote(
    copies: readonly Delivery[],
    formatNote: (names: string) => string,
  ): ReactElement | null {
    if (copies.length === 0) return null;
    const names = joinNames(copies.map(({ destination }) => destinations[destination].name));
    return <Text variant="caption">{formatNote(names)}</Text>;
  }

  return (
    <>
      {renderNote(keptCopies.filter(isConfirmed), (names) => `It stays in ${names}.`)}
      {renderNote(
        keptCopies.filter((copy) => !isConfirmed(copy)),
        (names) => `If it has already reached ${names}, it stays there.`,
      )}
      {renderNote(
        removedCopies.filter(isBlocked),
        (names) => `It leaves ${names} once you reconnect or turn sending back on.`,
      )}
      {renderNote(
        removedCopies.filter((copy) => !isOnline && !isBlocked(copy)),
        (names) => `It leaves ${names} when you’re back online.`,
      )}
    </>
  );
}
