import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayEventList } from '@/components/calendars/DayEventList';
import { EventRetryLine } from '@/components/calendars/EventRetryLine';
import { DayMarkerChips } from '@/components/markers/DayMarkerChips';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Snackbar } from '@/components/ui/Snackbar';
import { RADII, SPACING } from '@/constants/theme';
import { useNote } from '@/hooks/notes/use-notes';
import { useTheme } from '@/hooks/use-theme';
import { useDayContents, useIsDayEmpty } from '@/hooks/year/use-day-contents';
import { closeQuickLook, showWeek } from '@/stores/view-store';
import type { IsoDate } from '@/types/dates';
import type { ColorToken } from '@/types/theme';
import { describeBirthday } from '@/utils/birthdays/describe-birthday';
import { createRange } from '@/utils/dates/date-range';

import { QuickLookHeader } from './QuickLookHeader';

interface OccasionRowProps {
  readonly icon: IconName;
  readonly color: ColorToken;
  readonly text: string;
}

function OccasionRow({ icon, color, text }: OccasionRowProps): ReactElement {
  return (
    <View style={styles.occasion}>
      <View style={styles.occasionIcon}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <AppText variant="row" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

export function QuickLookContent({ date }: { readonly date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const note = useNote(date);
  const { holidays, birthdays, hasNote } = useDayContents(date);
  const isEmpty = useIsDayEmpty(date);

  function openWeek(): void {
    closeQuickLook();
    showWeek(date);
    navigation.navigate('Tabs', { screen: 'Week' });
  }

  return (
    <>
      <QuickLookHeader date={date} />
      <EventRetryLine range={createRange(date)} />
      <View style={styles.fill}>
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          <DayMarkerChips date={date} />
          {holidays.map(({ name }) => (
            <OccasionRow key={name} icon="flag-variant-outline" color="danger" text={name} />
          ))}
          {birthdays.map((occurrence) => (
            <OccasionRow
              key={occurrence.birthday.id}
              icon="cake-variant-outline"
              color="birthday"
              text={describeBirthday(occurrence, t)}
            />
          ))}
          <DayEventList date={date} />
          {note && (
            <View style={[styles.note, { backgroundColor: colors.control }]}>
              <AppText selectable>{note.text}</AppText>
            </View>
          )}
          {isEmpty && (
            <View style={styles.empty}>
              <IconTile name="weather-sunny" size={56} />
              <AppText color="secondaryText">{t('quickLook.empty')}</AppText>
            </View>
          )}
        </BottomSheetScrollView>
        <Snackbar />
      </View>
      <View style={styles.actions}>
        <Button
          variant="tonal"
          label={t(hasNote ? 'quickLook.editNote' : 'quickLook.addNote')}
          onPress={() => navigation.navigate('DayNote', { date })}
          style={styles.fill}
        />
        <Button
          variant="tonal"
          label={t('quickLook.openWeek')}
          onPress={openWeek}
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.xl },
  occasion: { minHeight: 42, flexDirection: 'row', alignItems: 'center' },
  occasionIcon: { width: 86, paddingLeft: SPACING.sm },
  note: { marginTop: SPACING.sm, padding: 14, borderRadius: RADII.card },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm + 2,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
});
