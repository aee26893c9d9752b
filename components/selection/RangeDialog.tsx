import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DateButton } from '@/components/ui/DateButton';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { DialogActions } from '@/components/ui/DialogActions';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/use-today';
import { useRevealRange } from '@/hooks/use-visible-dates';
import { selectRange, useSelectionStore } from '@/stores/selection-store';
import { countDays, createRange } from '@/utils/dates/date-range';

interface RangeDialogProps {
  readonly onClose: () => void;
}

/** Selects a range without dragging, which is also how one crosses New Year. */
export function RangeDialog({ onClose }: RangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const revealRange = useRevealRange();
  const today = useToday();
  const selection = useSelectionStore((state) => state.selection);
  const [range, setRange] = useState(selection ?? createRange(today));

  function confirmRange(): void {
    onClose();
    selectRange(range);
    revealRange(range);
  }

  return (
    <Dialog
      title={t('year.chooseDates')}
      onClose={onClose}
      actions={<DialogActions onCancel={onClose} onDone={confirmRange} />}
    >
      <ScrollView style={dialogStyles.rows}>
        <ListRow
          title={t('year.rangeStart')}
          trailing={
            <DateButton
              title={t('year.rangeStart')}
              value={range.start}
              onChange={(start) => setRange({ start, end: start > range.end ? start : range.end })}
            />
          }
        />
        <ListRow
          title={t('year.rangeEnd')}
          subtitle={t('common.dayCount', { count: countDays(range) })}
          trailing={
            <DateButton
              title={t('year.rangeEnd')}
              value={range.end}
              minimumDate={range.start}
              onChange={(end) => setRange({ ...range, end })}
            />
          }
        />
      </ScrollView>
    </Dialog>
  );
}
