import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateBadge } from '@/components/ui/DateBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useToggleHolidayHidden } from '@/hooks/holidays/use-holidays';
import { useLocale } from '@/hooks/use-locale';
import type { HolidayItem } from '@/types/holidays';
import { getWeekday, parseIsoDate } from '@/utils/dates/iso-date';
import { getCountryName } from '@/utils/holidays/countries';

interface HolidayRowProps {
  readonly item: HolidayItem;
  /** Names the countries or regions that have the holiday. */
  readonly showsLocations: boolean;
}

export function HolidayRow({ item, showsLocations }: HolidayRowProps): ReactElement {
  const { t } = useTranslation();
  const { language, dateFormatter } = useLocale();
  const navigation = useNavigation();
  const toggleHidden = useToggleHolidayHidden();
  const { month, day } = parseIsoDate(item.date);
  const weekday = dateFormatter.getWeekdayName(getWeekday(item.date), 'long');

  if (item.kind === 'custom') {
    const origin = t(item.repeatsYearly ? 'holidays.customYearly' : 'holidays.custom');
    return (
      <ListRow
        hasChevron
        title={item.name}
        subtitle={`${weekday} · ${origin}`}
        leading={<DateBadge month={month} day={day} color="danger" />}
        onPress={() => navigation.navigate('CustomHolidayForm', { customHolidayId: item.id })}
      />
    );
  }

  const locations = item.countries
    .map(({ countryCode, regionName }) => regionName ?? getCountryName(countryCode, language))
    .join(', ');
  const details = [weekday, showsLocations && locations, item.isHidden && t('holidays.hidden')];
  return (
    <ListRow
      title={item.name}
      titleColor={item.isHidden ? 'secondaryText' : 'text'}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <DateBadge month={month} day={day} color={item.isHidden ? 'secondaryText' : 'danger'} />
      }
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={item.isHidden ? 'eye-off-outline' : 'eye-outline'}
            color="secondaryText"
            label={t(item.isHidden ? 'holidays.show' : 'holidays.hide', {
              name: item.name,
              date: dateFormatter.formatDate(item.date, 'dayMonth'),
            })}
            onPress={() => toggleHidden(item)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Centers the icon under the chevrons of the other rows.
  toggle: { marginRight: -SPACING.md },
});
