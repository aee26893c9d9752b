import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkerSwatch } from '@/components/markers/MarkerSwatch';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, RADII } from '@/constants/theme';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useDateFormatter } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { useDayAnnotations, type DayAnnotations } from '@/hooks/week/use-day-annotations';
import { useSelectionStore } from '@/stores/selection-store';
import { openQuickLook } from '@/stores/view-store';
import type { DateRange } from '@/types/dates';
import { containsDate, isSupportedDate } from '@/utils/dates/date-range';
import { getWeekday, parseIsoDate } from '@/utils/dates/iso-date';
import { GUTTER_WIDTH } from '@/utils/week/week-geometry';

const MARKER_SLOT_COUNT = 3;
const SWATCH_SIZE = 11;

export function DayHeaders({ week }: { readonly week: DateRange }): ReactElement {
  const days = useDayAnnotations(week);
  return (
    <View style={styles.row}>
      {days.map((day) => (
        <DayHeader key={day.date} {...day} />
      ))}
    </View>
  );
}

function DayHeader({ date, markers, hasNote }: DayAnnotations): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, getWeekdayName } = useDateFormatter();
  const { isShort } = useLayoutMode();
  const isToday = useToday() === date;
  const isSelected = useSelectionStore(
    ({ selection }) => selection !== null && containsDate(selection, date),
  );
  // When the markers do not fit, "+n" takes the last slot.
  const swatchCount = markers.length > MARKER_SLOT_COUNT ? MARKER_SLOT_COUNT - 1 : markers.length;
  const labelParts = [
    isToday && t('common.today'),
    formatDate(date, 'weekdayDayMonth'),
    ...markers.map(({ name }) => name),
    hasNote && t('week.hasNote'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={!isSupportedDate(date)}
      onPress={() => openQuickLook(date)}
      style={styles.day}
    >
      <AppText
        variant="caption"
        color={isToday ? 'accent' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {getWeekdayName(getWeekday(date), 'short')}
      </AppText>
      <View>
        <View
          style={[
            styles.circle,
            isShort && styles.shortCircle,
            isToday && { backgroundColor: colors.accentContainer },
            isSelected && { backgroundColor: colors.accent },
          ]}
        >
          <AppText
            variant={isShort ? 'secondary' : 'row'}
            weight="semibold"
            color={isSelected ? 'onAccent' : isToday ? 'accent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {parseIsoDate(date).day}
          </AppText>
        </View>
        {hasNote && <View style={[styles.noteCorner, { borderTopColor: colors.secondaryText }]} />}
      </View>
      <View style={styles.markers}>
        {markers.slice(0, swatchCount).map((marker) => (
          <MarkerSwatch key={marker.id} marker={marker} size={SWATCH_SIZE} />
        ))}
        {markers.length > swatchCount && (
          <AppText
            variant="caption"
            color="secondaryText"
            allowFontScaling={false}
            style={styles.count}
          >
            {t('week.overflow', { count: markers.length - swatchCount })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: GUTTER_WIDTH },
  day: { flex: 1, alignItems: 'center' },
  circle: {
    width: 32,
    height: 32,
    marginTop: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  shortCircle: { width: 24, height: 24 },
  noteCorner: {
    position: 'absolute',
    top: 2,
    right: -3,
    borderTopWidth: 7,
    borderLeftWidth: 7,
    borderLeftColor: 'transparent',
  },
  markers: { height: 15, flexDirection: 'row', alignItems: 'center', gap: 1 },
  count: { fontSize: 10 },
});
