import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardItem } from '@/components/ui/CardItem';
import { screenStyles } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import { Snackbar } from '@/components/ui/Snackbar';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useImportBirthdays } from '@/hooks/birthdays/use-birthday-mutations';
import type { BirthdayReminder } from '@/types/birthdays';
import type { ImportCandidate } from '@/types/contacts';

import { ContactRow } from './ContactRow';
import { ReminderField } from './ReminderField';

interface ContactChecklistProps {
  readonly candidates: readonly ImportCandidate[];
  readonly skippedCount: number;
  readonly notice?: ReactNode;
}

export function ContactChecklist({
  candidates,
  skippedCount,
  notice,
}: ContactChecklistProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importBirthdays, isImporting } = useImportBirthdays();
  const [reminder, setReminder] = useState<BirthdayReminder>('none');
  // Storing the exceptions makes a contact that is shared later start out selected.
  const [deselectedKeys, setDeselectedKeys] = useState<ReadonlySet<string>>(new Set());

  const newCandidates = candidates.filter(({ isAlreadyAdded }) => !isAlreadyAdded);
  const selectedCandidates = newCandidates.filter(({ key }) => !deselectedKeys.has(key));
  const hasNewCandidates = newCandidates.length > 0;
  const areAllSelected = selectedCandidates.length === newCandidates.length;

  function toggleCandidate(key: string): void {
    setDeselectedKeys((previousKeys) => {
      const keys = new Set(previousKeys);
      if (!keys.delete(key)) keys.add(key);
      return keys;
    });
  }

  function toggleAll(): void {
    setDeselectedKeys(new Set(areAllSelected ? newCandidates.map(({ key }) => key) : []));
  }

  function importSelected(): void {
    importBirthdays(
      selectedCandidates.map(({ name, month, day, birthYear }) => ({
        name,
        month,
        day,
        birthYear,
        reminder,
      })),
      navigation.goBack,
    );
  }

  return (
    <>
      <View style={styles.fill}>
        <FlatList
          data={candidates}
          extraData={deselectedKeys}
          initialNumToRender={14}
          contentContainerStyle={screenStyles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {notice}
              {hasNewCandidates && <ReminderField value={reminder} onChange={setReminder} />}
              <View style={styles.titleRow}>
                <View style={styles.fill}>
                  <SectionTitle
                    title={
                      hasNewCandidates
                        ? t('birthdays.import.newCount', { count: newCandidates.length })
                        : t('birthdays.import.allAdded')
                    }
                  />
                </View>
                {hasNewCandidates && (
                  <TextButton
                    label={t(`birthdays.import.${areAllSelected ? 'selectNone' : 'selectAll'}`)}
                    onPress={toggleAll}
                  />
                )}
              </View>
            </View>
          }
          ListFooterComponent={
            skippedCount > 0 ? (
              <AppText variant="secondary" color="secondaryText" style={styles.footer}>
                {t('birthdays.import.skipped', { count: skippedCount })}
              </AppText>
            ) : null
          }
          renderItem={({ item, index }) => (
            <CardItem index={index} itemCount={candidates.length}>
              <ContactRow
                candidate={item}
                isSelected={!deselectedKeys.has(item.key)}
                onToggle={toggleCandidate}
              />
            </CardItem>
          )}
        />
        {/* The screen's own snackbar would cover the button. */}
        <Snackbar />
      </View>
      <View style={[screenStyles.column, styles.actionBar]}>
        {hasNewCandidates ? (
          <Button
            label={t('birthdays.import.submit', { count: selectedCandidates.length })}
            disabled={selectedCandidates.length === 0}
            isBusy={isImporting}
            onPress={importSelected}
          />
        ) : (
          <Button variant="tonal" label={t('common.done')} onPress={navigation.goBack} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  footer: { paddingHorizontal: 14, paddingTop: 6 },
  actionBar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
