import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { usePrintOutput } from '@/hooks/print/use-print-output';
import type { PaperSize, PlannerPage } from '@/types/print';

interface PrintActionsProps {
  readonly year: number;
  readonly page: PlannerPage | undefined;
  readonly paperSize: PaperSize;
}

export function PrintActions({ year, page, paperSize }: PrintActionsProps): ReactElement {
  const { t } = useTranslation();
  const { startJob, pendingAction } = usePrintOutput(year, paperSize);
  const isDisabled = !page || pendingAction !== null;
  return (
    <View style={styles.actions}>
      <Button
        icon="printer-outline"
        label={t('print.print')}
        isBusy={pendingAction === 'printDocument'}
        disabled={isDisabled}
        onPress={() => page && startJob({ action: 'printDocument', page })}
      />
      <Button
        variant="tonal"
        icon="export-variant"
        label={t('print.sharePdf')}
        isBusy={pendingAction === 'sharePdf'}
        disabled={isDisabled}
        onPress={() => page && startJob({ action: 'sharePdf', page })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
