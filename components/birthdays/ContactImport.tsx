import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useBirthdays } from '@/hooks/birthdays/use-birthdays';
import { useContactBirthdays, useContactPrompt } from '@/hooks/birthdays/use-contacts';
import { useServices } from '@/hooks/use-services';

import { ContactResults } from './ContactResults';

export function ContactImport(): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const birthdays = useBirthdays();
  const state = useContactBirthdays();
  const requestPermission = useContactPrompt('requestPermission');

  if (state.status === 'loading' || !birthdays) return <LoadingState />;
  if (state.status === 'ready') {
    return (
      <ContactResults contacts={state.contacts} birthdays={birthdays} isLimited={state.isLimited} />
    );
  }

  return (
    <ScrollContent>
      {state.status === 'failed' ? (
        <EmptyState
          illustration="account-alert-outline"
          title={t('birthdays.import.failedTitle')}
          message={t('birthdays.import.failedMessage')}
        >
          <Button label={t('common.retry')} onPress={state.retry} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration="account-lock-outline"
          title={t('birthdays.import.deniedTitle')}
          message={t('birthdays.import.deniedMessage')}
        >
          {state.canAskAgain ? (
            <Button label={t('birthdays.import.allow')} onPress={() => requestPermission()} />
          ) : (
            <Button label={t('birthdays.import.openSettings')} onPress={systemUi.openSettings} />
          )}
        </EmptyState>
      )}
    </ScrollContent>
  );
}
