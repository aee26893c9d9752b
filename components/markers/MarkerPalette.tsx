import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearChip } from '@/components/planning/ClearChip';
import { RepeatChip } from '@/components/planning/RepeatChip';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { MAX_WRITE_YEAR_COUNT } from '@/constants/markers';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useMarkActions } from '@/hooks/markers/use-mark-actions';
import { useMarkerTypes } from '@/hooks/markers/use-marker-types';
import { useSelectedMarks } from '@/hooks/markers/use-marks';
import { useServices } from '@/hooks/use-services';
import { useRevealRange } from '@/hooks/use-visible-dates';
import type { DateRange } from '@/types/dates';
import { countDays } from '@/utils/dates/date-range';
import { groupMarksByMarker } from '@/utils/markers/statistics';
import { isWritableRange } from '@/utils/markers/write-range';

import { ChipRow } from './ChipRow';
import { MarkerSwatch } from './MarkerSwatch';
import { NewMarkerChip } from './NewMarkerChip';

interface MarkerPaletteProps {
  readonly range: DateRange;
}

/** The selection bar's 44 pt row of chips while days are selected. */
export function MarkerPalette({ range }: MarkerPaletteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {isWritableRange(range) ? (
        <PaletteChips range={range} />
      ) : (
        <AppText role="alert" color="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('markers.rangeTooLong', { max: MAX_WRITE_YEAR_COUNT })}
        </AppText>
      )}
    </ChipRow>
  );
}

function PaletteChips({ range }: MarkerPaletteProps): ReactElement {
  const { haptics } = useServices();
  const markers = useMarkerTypes() ?? [];
  const marksByMarker = groupMarksByMarker(useSelectedMarks(range) ?? []);
  const { toggleMarker, removeMarker } = useMarkActions(range);
  const revealRange = useRevealRange();
  const dayCount = countDays(range);
  const usedMarkers = markers.filter(({ id }) => marksByMarker.has(id));

  return (
    <>
      {markers.map((marker) => (
        <Chip
          key={marker.id}
          label={marker.name}
          leading={<MarkerSwatch marker={marker} />}
          isChecked={marksByMarker.get(marker.id)?.length === dayCount}
          onPress={() => {
            haptics.playImpact();
            revealRange(range);
            toggleMarker(marker, range);
          }}
        />
      ))}
      {usedMarkers.length > 0 && (
        <ClearChip markers={usedMarkers} onClear={(marker) => removeMarker(marker, range)} />
      )}
      {dayCount === 1 && markers.length > 0 && <RepeatChip range={range} />}
      <NewMarkerChip rangeToMark={range} />
    </>
  );
}
