import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDateFormatter } from '@/hooks/use-locale';
import { useSettings, useUpdateSettings, useWeekStart } from '@/hooks/use-settings';
import type { Weekday } from '@/types/dates';
import { listWeekdays } from '@/utils/dates/week';

export function WeekendRow(): ReactElement {
  const { t } = useTranslation();
  const { getWeekdayName } = useDateFormatter();
  const { weekendDays } = useSettings();
  const updateSettings = useUpdateSettings();
  const weekdays = listWeekdays(useWeekStart());
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const dayNames = weekdays
    .filter((weekday) => weekendDays.includes(weekday))
    .map((weekday) => getWeekdayName(weekday, 'short'));

  function setWeekendDay(weekday: Weekday, isWeekend: boolean): void {
    const otherDays = weekendDays.filter((day) => day !== weekday);
    updateSettings({ weekendDays: isWeekend ? [...otherDays, weekday] : otherDays });
  }

  return (
    <>
      <ListRow
        hasChevron
        title={t('settings.weekend')}
        value={dayNames.join(', ') || t('settings.noWeekend')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('settings.weekend')}
          onClose={closeDialog}
          actions={
            <Button label={t('common.done')} onPress={closeDialog} style={dialogStyles.action} />
          }
        >
          <ScrollView style={dialogStyles.rows}>
            {weekdays.map((weekday) => (
              <SwitchRow
                key={weekday}
                title={getWeekdayName(weekday, 'long')}
                value={weekendDays.includes(weekday)}
                onChange={(isWeekend) => setWeekendDay(weekday, isWeekend)}
              />
            ))}
          </ScrollView>
        </Dialog>
      )}
    </>
  );
}
