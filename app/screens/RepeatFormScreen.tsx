import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMarkersState } from '@/components/markers/NoMarkersState';
import { RepeatForm } from '@/components/planning/RepeatForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { MAX_WRITE_YEAR_COUNT } from '@/constants/markers';
import { useMarkerTypes } from '@/hooks/markers/use-marker-types';
import { useSelectedMarks } from '@/hooks/markers/use-marks';
import type { RootStackParams } from '@/types/navigation';
import { createRange } from '@/utils/dates/date-range';
import { isWritableRange } from '@/utils/markers/write-range';

export function RepeatFormScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'RepeatForm'>): ReactElement | null {
  const { t } = useTranslation();
  const { range } = route.params;
  const markers = useMarkerTypes();
  const firstDayMarks = useSelectedMarks(createRange(range.start));
  if (!markers || !firstDayMarks) return null;

  const initialMarker =
    markers.find(({ id }) => firstDayMarks.some(({ markerTypeId }) => markerTypeId === id)) ??
    markers[0];
  if (initialMarker && isWritableRange(range)) {
    return <RepeatForm range={range} markers={markers} initialMarker={initialMarker} />;
  }

  return (
    <Screen>
      <ScreenHeader kind="modal" title={t('planning.repeat.title')} />
      {isWritableRange(range) ? (
        <NoMarkersState />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="repeat"
            title={t('planning.repeat.tooLongTitle')}
            message={t('markers.rangeTooLong', { max: MAX_WRITE_YEAR_COUNT })}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
