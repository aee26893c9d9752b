import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { screenStyles } from '@/components/ui/Screen';
import { NOTE_LENGTH_LIMIT } from '@/constants/notes';
import { SPACING } from '@/constants/theme';
import { useSaveNote } from '@/hooks/notes/use-notes';
import { useLocale } from '@/hooks/use-locale';
import type { IsoDate } from '@/types/dates';
import { countCharacters } from '@/utils/locale/count-characters';
import { noteTextSchema } from '@/utils/notes/note-schema';

const formSchema = z.object({ text: noteTextSchema });
const COUNTER_THRESHOLD = NOTE_LENGTH_LIMIT - 200;

interface DayNoteFormProps {
  readonly date: IsoDate;
  readonly initialText: string;
}

export function DayNoteForm({ date, initialText }: DayNoteFormProps): ReactElement {
  const { t } = useTranslation();
  const { dateFormatter, formatNumber } = useLocale();
  const saveNote = useSaveNote(date);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { text: initialText } });
  const { value, onChange } = useController({ control: form.control, name: 'text' }).field;
  const length = countCharacters(value);
  // `maxLength` would silently cut pasted text, so the limit is a message instead.
  const isTooLong = length > NOTE_LENGTH_LIMIT;

  return (
    <FormScreen
      title={dateFormatter.formatHeading(date, 'fullShort')}
      form={form}
      onSubmit={({ text }) => saveNote(text)}
      isScrollable={false}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <View style={[screenStyles.column, styles.fill, styles.content]}>
          <Card style={styles.fill}>
            <AppTextInput
              autoFocus
              multiline
              aria-label={t('notes.label')}
              placeholder={t('notes.placeholder')}
              value={value}
              onChangeText={onChange}
              style={styles.input}
            />
          </Card>
          {length >= COUNTER_THRESHOLD && (
            <View style={styles.footer}>
              <AppText role="alert" variant="secondary" color="danger" style={styles.fill}>
                {isTooLong && t('notes.tooLong', { max: NOTE_LENGTH_LIMIT })}
              </AppText>
              <AppText variant="secondary" color={isTooLong ? 'danger' : 'secondaryText'}>
                {formatNumber(length)}/{formatNumber(NOTE_LENGTH_LIMIT)}
              </AppText>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  input: { padding: SPACING.lg, paddingTop: SPACING.lg, lineHeight: 23, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.xs },
});
