import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DayNoteForm } from '@/components/notes/DayNoteForm';
import { useNote } from '@/hooks/notes/use-notes';
import type { RootStackParams } from '@/types/navigation';

export function DayNoteScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'DayNote'>): ReactElement | null {
  const { date } = route.params;
  const note = useNote(date);
  return note === undefined ? null : <DayNoteForm date={date} initialText={note?.text ?? ''} />;
}
