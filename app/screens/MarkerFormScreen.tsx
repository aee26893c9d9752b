import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { MarkerForm } from '@/components/markers/MarkerForm';
import { useMarkerTypes } from '@/hooks/markers/use-marker-types';
import { useMarkCount } from '@/hooks/markers/use-marks';
import { useCarryOversOfMarker } from '@/hooks/planning/use-carry-overs';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import type { RootStackParams } from '@/types/navigation';
import { getCarryOverDayCount } from '@/utils/planning/yearly-limit';

export function MarkerFormScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'MarkerForm'>): ReactElement | null {
  const { markerTypeId, rangeToMark } = route.params;
  const year = useVisibleYear();
  const markers = useMarkerTypes();
  const carryOvers = useCarryOversOfMarker(markerTypeId);
  const markCount = useMarkCount(markerTypeId);
  if (!markers || !carryOvers || markCount === undefined) return null;

  return (
    <MarkerForm
      markers={markers}
      markerTypeId={markerTypeId}
      rangeToMark={rangeToMark}
      year={year}
      carryOverDayCount={getCarryOverDayCount(carryOvers, year)}
      markCount={markCount}
    />
  );
}
