import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/use-theme';
import type { IsoDate } from '@/types/dates';
import type { ColorToken } from '@/types/theme';
import { parseIsoDate } from '@/utils/dates/iso-date';

interface DayTile {
  readonly date: IsoDate;
  /** Filled: the action beside the tiles marks this day. */
  readonly isToBeMarked: boolean;
  /** Outlined: the day already has the marker. */
  readonly isMarked?: boolean;
  readonly isHoliday?: boolean;
}

interface DayTilesProps {
  readonly days: readonly DayTile[];
  readonly color: string;
}

function getTextColor({ isToBeMarked, isHoliday }: DayTile): ColorToken {
  if (isToBeMarked) return 'onMarker';
  return isHoliday ? 'danger' : 'secondaryText';
}

/** Illustrates dates that the text beside it states. */
export function DayTiles({ days, color }: DayTilesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tiles}>
      {days.map((day) => (
        <View
          key={day.date}
          style={[
            styles.tile,
            { backgroundColor: day.isToBeMarked ? color : colors.control },
            day.isMarked && { borderWidth: 2, borderColor: color },
          ]}
        >
          <AppText
            variant="secondary"
            weight="semibold"
            color={getTextColor(day)}
            allowFontScaling={false}
          >
            {parseIsoDate(day.date).day}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  // Ten tiles, the length of an Easter break, fit in a row on a 360 pt phone.
  tile: {
    width: '9%',
    maxWidth: 36,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
  },
});
