import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardItem } from '@/components/ui/CardItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { screenStyles } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useContactPrompt } from '@/hooks/birthdays/use-contacts';
import { useReminderPermission } from '@/hooks/birthdays/use-reminder-permission';
import { useToday } from '@/hooks/use-today';
import type { Birthday } from '@/types/birthdays';
import { listUpcomingOccurrences } from '@/utils/birthdays/birthday-occurrences';

import { BirthdayRow } from './BirthdayRow';

/** Above this count the end of the list is off screen, so the import row leads it instead. */
const MAX_SHORT_LIST_LENGTH = 8;

interface BirthdayListProps {
  readonly birthdays: readonly Birthday[];
}

export function BirthdayList({ birthdays }: BirthdayListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const areRemindersAllowed = useReminderPermission()?.granted ?? true;
  const requestContactPermission = useContactPrompt('requestPermission');
  const occurrences = useMemo(() => listUpcomingOccurrences(birthdays, today), [birthdays, today]);

  function openContactImport(): void {
    requestContactPermission(() => navigation.navigate('ContactImport'));
  }

  if (occurrences.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="cake-variant-outline"
          title={t('birthdays.list.emptyTitle')}
          message={t('birthdays.list.emptyMessage')}
        >
          <Button
            icon="plus"
            label={t('birthdays.list.add')}
            onPress={() => navigation.navigate('BirthdayForm', {})}
          />
          <Button
            variant="tonal"
            icon="account-plus-outline"
            label={t('birthdays.import.title')}
            onPress={openContactImport}
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  const isLong = occurrences.length > MAX_SHORT_LIST_LENGTH;
  const importCard = (
    <Card style={isLong ? styles.leadingCard : styles.trailingCard}>
      <ListRow
        title={t('birthdays.import.title')}
        titleColor="accent"
        leading={<IconTile name="account-plus-outline" />}
        onPress={openContactImport}
      />
    </Card>
  );

  return (
    <FlatList
      data={occurrences}
      keyExtractor={({ birthday }) => birthday.id}
      initialNumToRender={14}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={
        <>
          {isLong && importCard}
          <SectionTitle title={t('birthdays.list.upcoming')} />
        </>
      }
      ListFooterComponent={isLong ? null : importCard}
      renderItem={({ item, index }) => (
        <CardItem index={index} itemCount={occurrences.length}>
          <BirthdayRow occurrence={item} areRemindersAllowed={areRemindersAllowed} />
        </CardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  leadingCard: { marginBottom: SPACING.md },
  trailingCard: { marginTop: SPACING.md },
});
