import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDateFormatter } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { HOURS_PER_DAY } from '@/utils/calendars/wall-clock';
import { GUTTER_WIDTH, HOUR_HEIGHT } from '@/utils/week/week-geometry';

/** Midnight is the grid's top edge, and has no line. */
const HOURS = Array.from({ length: HOURS_PER_DAY - 1 }, (_, index) => index + 1);
const LABEL_HEIGHT = 12;

export function HourLines(): ReactElement {
  const { colors } = useTheme();
  const { formatHour } = useDateFormatter();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((hour) => (
        <Fragment key={hour}>
          <AppText
            color="secondaryText"
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, { top: hour * HOUR_HEIGHT - LABEL_HEIGHT / 2 }]}
          >
            {formatHour(hour)}
          </AppText>
          <View
            style={[styles.line, { top: hour * HOUR_HEIGHT, backgroundColor: colors.separator }]}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: GUTTER_WIDTH - 4,
    fontSize: 10,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'right',
  },
  line: { position: 'absolute', left: GUTTER_WIDTH, right: 0, height: StyleSheet.hairlineWidth },
});
