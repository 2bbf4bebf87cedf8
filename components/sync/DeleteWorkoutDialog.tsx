import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RemoteCopyNotes } from '@/components/sync/RemoteCopyNotes';
import { AlertDialog } from '@/components/ui/alert-dialog';
import { FieldError } from '@/components/ui/field-error';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useDeleteWorkout } from '@/lib/hooks/useDeleteWorkout';
import { useDeliveries } from '@/lib/hooks/useDeliveries';
import { useDeviceNoun } from '@/lib/hooks/useDeviceNoun';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Delivery } from '@/types/sync';
import type { Workout } from '@/types/workout';
import { joinNames } from '@/utils/format';
import { formatWorkoutTitle } from '@/utils/formatWorkout';
import { formatWorkoutStart } from '@/utils/localTime';

const REMOVAL_LABEL = 'Also remove from the Logbook';

interface DeleteWorkoutDialogProps {
  workout: Workout;
  onClose: () => void;
  onDeleted: () => void;
}

/** Mount it only while open, so that Logbook removal starts switched off each time. */
export function DeleteWorkoutDialog({
  workout,
  onClose,
  onDeleted,
}: DeleteWorkoutDialogProps): ReactElement {
  const { destinations } = useRuntime().sync;
  const { data: deliveries = [] } = useDeliveries(workout.id);
  const deviceNoun = useDeviceNoun();
  const deletion = useDeleteWorkout(workout.id, onDeleted);
  const [removeFromLogbook, setRemoveFromLogbook] = useState(false);

  function isRemoved({ destination }: Delivery): boolean {
    return destination === 'cloud' || (destination === 'logbook' && removeFromLogbook);
  }

  const copies = deliveries.filter(({ mayHaveCopy }) => mayHaveCopy);
  const hasLogbookCopy = copies.some(({ destination }) => destination === 'logbook');
  const keptCopies = copies.filter((copy) => !isRemoved(copy));
  const removedCopies = copies.filter(isRemoved);
  const removedNames = [
    `this ${deviceNoun}`,
    ...removedCopies.map(({ destination }) => `your ${destinations[destination].name}`),
  ];
  const workoutLabel = `${formatWorkoutTitle(workout)} on ${formatWorkoutStart(workout, 'd MMMM')}`;

  return (
    <AlertDialog
      isOpen
      isDestructive
      title="Delete this row?"
      message={`${workoutLabel} will be deleted from ${joinNames(removedNames)}. You can’t undo this.`}
      confirmLabel="Delete"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate({ removeFromLogbook })}
      onCancel={onClose}
    >
      {hasLogbookCopy && (
        <View className="my-1 flex-row items-center gap-3 rounded-xl bg-muted px-3 py-1">
          <Text variant="label" className="flex-1">
            {REMOVAL_LABEL}
          </Text>
          <Switch label={REMOVAL_LABEL} isOn={removeFromLogbook} onChange={setRemoveFromLogbook} />
        </View>
      )}
      <RemoteCopyNotes keptCopies={keptCopies} removedCopies={removedCopies} />
      {deletion.isError && <FieldError message="Couldn’t delete this row. Please try again." />}
    </AlertDialog>
  );
}
