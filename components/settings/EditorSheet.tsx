import { type ReactElement, type ReactNode, useState } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

interface EditorSheetProps {
  title: string;
  hasChanges: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields with a Save button. It asks before it discards changes. */
export function EditorSheet({
  title,
  hasChanges,
  onSave,
  onClose,
  children,
}: EditorSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet title={title} onClose={hasChanges ? () => setIsConfirming(true) : onClose}>
        {children}
        <Button label="Save" onPress={() => onSave()} />
      </Sheet>
      <AlertDialog
        isOpen={isConfirming}
        title="Discard your change?"
        message="It hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
