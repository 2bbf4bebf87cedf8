import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/components/shell/navigateBack';
import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { useUpdateNote } from '@/lib/hooks/useUpdateNote';
import type { Workout } from '@/types/workout';
import { formatCount, formatInteger } from '@/utils/format';

const MAX_NOTE_LENGTH = 5000;
const SAVE_ERROR_MESSAGE = 'Your note wasn’t saved. Free up some storage and try again.';

// The field has no `maxLength`, which would silently cut pasted text.
function validateNote(note: string): string | null {
  const excessCount = note.length - MAX_NOTE_LENGTH;
  if (excessCount <= 0) return null;
  return `A note holds up to ${formatInteger(MAX_NOTE_LENGTH)} characters. Remove ${formatCount(excessCount, 'character')} to save it.`;
}

export function NoteEditor({ workout }: { workout: Workout }): ReactElement {
  const navigation = useNavigation();
  const [draft, setDraft] = useState(workout.note);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { mutate: updateNote, isPending, isError, isSuccess } = useUpdateNote(workout.id);
  const note = draft.trim();
  const isChanged = note !== workout.note.trim();
  const lengthError = validateNote(note);

  usePreventRemove(isChanged && !isSuccess, ({ data }) => setBlockedAction(data.action));

  // An effect, because leaving has to wait for the render that lifts the guard above.
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  function saveNote(): void {
    Keyboard.dismiss();
    if (!isChanged) navigateBack();
    else if (lengthError === null) updateNote(note);
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Note" hasBackButton>
          <Button variant="link" size="small" label="Save" isBusy={isPending} onPress={saveNote} />
        </ScreenHeader>
      }
    >
      <ScrollContent>
        <Card>
          <TextField
            label="How did it feel?"
            placeholder="Pacing, technique, what to try next time"
            multiline
            autoFocus
            value={draft}
            onChangeText={setDraft}
            hint={`${formatInteger(note.length)} of ${formatInteger(MAX_NOTE_LENGTH)} characters`}
            error={lengthError ?? (isError ? SAVE_ERROR_MESSAGE : null)}
            className="max-h-72 min-h-36"
          />
        </Card>
      </ScrollContent>
      <AlertDialog
        isOpen={blockedAction !== null}
        title="Discard your changes?"
        message="What you typed hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
