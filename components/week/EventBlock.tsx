import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, RADII } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import type { DeviceEvent } from '@/types/calendars';
import type { IsoDate } from '@/types/dates';
import type { EventColors } from '@/utils/calendars/event-colors';
import { describeEventTimes } from '@/utils/calendars/event-times';
import { getEventTitle } from '@/utils/calendars/titles';
import type { DayBlock } from '@/utils/week/day-layout';
import { getMinuteOffset } from '@/utils/week/week-geometry';

import { OverflowButton } from './OverflowButton';

const BLOCK_GAP = 2;
const LINE_HEIGHT = 13;
const TEXT_INSET = 3;
/** In a narrower block the title is clipped, since wrapping would leave a letter or two a line. */
const MIN_TEXT_WIDTH = 42;

interface EventBlockProps {
  readonly block: DayBlock;
  readonly date: IsoDate;
  readonly columnLeft: number;
  readonly columnWidth: number;
  readonly colors: EventColors;
  readonly onPress: (event: DeviceEvent) => void;
}

export function EventBlock({
  block,
  date,
  columnLeft,
  columnWidth,
  colors,
  onPress,
}: EventBlockProps): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const laneWidth = columnWidth / block.laneCount;
  const frame = {
    top: getMinuteOffset(block.startMinute) + 1,
    height: getMinuteOffset(block.endMinute - block.startMinute) - BLOCK_GAP,
    left: columnLeft + block.laneIndex * laneWidth,
    width: block.laneSpan * laneWidth - BLOCK_GAP,
  };
  if (block.events.length > 1) {
    return <OverflowButton date={date} count={block.events.length} style={frame} />;
  }

  const [event] = block.events;
  const title = getEventTitle(event, t);
  return (
    <Touchable
      aria-label={[title, ...describeEventTimes(event, dateFormatter, t)].join(', ')}
      onPress={() => onPress(event)}
      style={[styles.block, frame, { backgroundColor: colors.fill, borderLeftColor: colors.edge }]}
    >
      <AppText
        weight="semibold"
        numberOfLines={Math.max(1, Math.floor((frame.height - TEXT_INSET) / LINE_HEIGHT))}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingTop: TEXT_INSET,
    paddingLeft: TEXT_INSET,
    borderLeftWidth: 2,
    borderRadius: RADII.marker,
  },
  title: { minWidth: MIN_TEXT_WIDTH, fontSize: 10.5, lineHeight: LINE_HEIGHT, letterSpacing: -0.2 },
});
