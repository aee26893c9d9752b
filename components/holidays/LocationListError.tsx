import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOnline } from '@/hooks/use-is-online';

export function LocationListError({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const cause = useIsOnline() ? 'failed' : 'offline';
  return (
    <ScrollContent>
      <EmptyState
        illustration="cloud-off-outline"
        title={t(`holidays.picker.${cause}Title`)}
        message={t(`holidays.picker.${cause}Message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}
