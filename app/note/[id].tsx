import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoteScreen } from '@/components/summary/NoteScreen';

export default function NoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoteScreen workoutId={id} />;
}
