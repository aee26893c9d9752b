import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactImport } from '@/components/birthdays/ContactImport';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ContactImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader kind="modal" title={t('birthdays.import.title')} />
      <ContactImport />
    </Screen>
  );
}
