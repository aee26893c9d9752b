import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';
import { usePermissionAction } from '@/hooks/calendars/use-calendar-permission';
import { useCalendars } from '@/hooks/calendars/use-calendars';
import type { DateRange } from '@/types/dates';

import { EventRetryLine } from './EventRetryLine';

/** The permission banner, or the retry line after a failed query for `range`. */
export function CalendarNotice({ range }: { readonly range: DateRange }): ReactElement {
  const { t } = useTranslation();
  const { permission } = useCalendars();
  const permissionAction = usePermissionAction();
  if (permission?.granted !== false) return <EventRetryLine range={range} />;

  return (
    <View style={styles.banner}>
      <Banner
        icon="calendar-remove-outline"
        message={t('calendars.accessOff')}
        action={permissionAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
