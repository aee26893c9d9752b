import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSection } from '@/components/backup/ExportSection';
import { RestoreSection } from '@/components/backup/RestoreSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader kind="pushed" title={t('more.Backup.title')} />
      <ScrollContent>
        <ExportSection />
        <RestoreSection />
      </ScrollContent>
    </Screen>
  );
}
