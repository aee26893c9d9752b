import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useContactPrompt } from '@/hooks/birthdays/use-contacts';
import { useDateFormatter } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-today';
import type { Birthday } from '@/types/birthdays';
import type { ContactBirthday } from '@/types/contacts';
import { listImportCandidates } from '@/utils/birthdays/contact-import';

import { ContactChecklist } from './ContactChecklist';

interface ContactResultsProps {
  readonly contacts: readonly ContactBirthday[];
  readonly birthdays: readonly Birthday[];
  readonly isLimited: boolean;
}

export function ContactResults({
  contacts,
  birthdays,
  isLimited,
}: ContactResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useDateFormatter();
  const today = useToday();
  const extendAccess = useContactPrompt('extendLimitedAccess');
  const { candidates, skippedCount } = useMemo(
    () => listImportCandidates(contacts, birthdays, today, locale),
    [contacts, birthdays, today, locale],
  );

  if (candidates.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="account-search-outline"
          title={t('birthdays.import.emptyTitle')}
          message={t(`birthdays.import.${isLimited ? 'limitedEmptyMessage' : 'emptyMessage'}`)}
        >
          {isLimited && (
            <Button
              label={t('birthdays.import.shareMoreContacts')}
              onPress={() => extendAccess()}
            />
          )}
          <Button variant="tonal" label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <ContactChecklist
      candidates={candidates}
      skippedCount={skippedCount}
      notice={
        isLimited && (
          <Banner
            icon="account-lock-outline"
            message={t('birthdays.import.limited')}
            action={{ label: t('birthdays.import.shareMore'), onPress: () => extendAccess() }}
          />
        )
      }
    />
  );
}
