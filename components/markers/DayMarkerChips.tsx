import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useMarkActions } from '@/hooks/markers/use-mark-actions';
import { useMarkerTypes } from '@/hooks/markers/use-marker-types';
import { useSelectedMarks } from '@/hooks/markers/use-marks';
import { useTheme } from '@/hooks/use-theme';
import type { IsoDate } from '@/types/dates';
import type { MarkerType } from '@/types/markers';
import { createRange } from '@/utils/dates/date-range';

import { MarkerSwatch } from './MarkerSwatch';

/** Quick look's markers. */
export function DayMarkerChips({ date }: { readonly date: IsoDate }): ReactElement | null {
  const range = createRange(date);
  const markers = useMarkerTypes();
  const marks = useSelectedMarks(range);
  const { removeMarker, switchHalfDay } = useMarkActions(range);
  if (!markers || !marks?.length) return null;

  return (
    <View style={styles.chips}>
      {markers.map((marker) => {
        const mark = marks.find(({ markerTypeId }) => markerTypeId === marker.id);
        return (
          mark && (
            <DayMarkerChip
              key={marker.id}
              marker={marker}
              isHalfDay={mark.isHalfDay}
              onSwitch={() => switchHalfDay(marker, date)}
              onRemove={() => removeMarker(marker, range)}
            />
          )
        );
      })}
    </View>
  );
}

interface DayMarkerChipProps {
  readonly marker: MarkerType;
  readonly isHalfDay: boolean;
  readonly onSwitch: () => void;
  readonly onRemove: () => void;
}

function DayMarkerChip({
  marker,
  isHalfDay,
  onSwitch,
  onRemove,
}: DayMarkerChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.chip}>
      <View style={[styles.background, { backgroundColor: colors.control }]} />
      <Touchable
        role="switch"
        aria-checked={isHalfDay}
        aria-label={t('planning.halfDay.label', { name: marker.name })}
        onPress={onSwitch}
        style={styles.switch}
      >
        <MarkerSwatch marker={marker} />
        <AppText {...textProps} weight="medium" style={styles.name}>
          {marker.name}
        </AppText>
        <View style={styles.duration}>
          <AppText {...textProps} variant="secondary" weight="medium" color="accent">
            {isHalfDay ? t('planning.halfDay.half') : t('planning.halfDay.full')}
          </AppText>
          <Icon name="unfold-more-horizontal" size={14} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t('markers.remove', { name: marker.name })}
        onPress={onRemove}
        style={styles.remove}
      >
        <Icon name="close" size={17} color="secondaryText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chip: { height: MIN_TOUCH_SIZE, maxWidth: '100%', flexDirection: 'row' },
  background: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADII.round,
  },
  switch: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  name: { flexShrink: 1, fontSize: 14 },
  duration: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  remove: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
