import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { CARD_CLASSES, CardHeading } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { Workout } from '@/types/workout';

export function NoteCard({ workout: { id, note } }: { workout: Workout }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={note ? `Edit note: ${note}` : 'Add a note'}
      onPress={() => router.navigate(`/note/${id}`)}
      className={mergeClasses(CARD_CLASSES, 'gap-1 active:opacity-70')}
    >
      <CardHeading title="Note">
        <Icon icon={Pencil} color="muted-foreground" size={18} />
      </CardHeading>
      <Text variant={note ? 'body' : 'description'}>{note || 'How did it feel? Add a note.'}</Text>
    </Pressable>
  );
}
