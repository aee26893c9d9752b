import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { MarkerType } from '@/types/markers';

import { useMarkerTypes } from './use-marker-types';

/** For a screen about one marker, which closes once no stored marker has that id and qualifies. */
export function useRouteMarker(
  markerTypeId: string,
  isQualified: (marker: MarkerType) => boolean = () => true,
): MarkerType | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const markers = useMarkerTypes();
  const marker = markers?.find(
    (candidate) => candidate.id === markerTypeId && isQualified(candidate),
  );
  const isMissing = markers !== undefined && marker === undefined;

  useEffect(() => {
    if (isMissing && isFocused) navigation.dispatch(StackActions.popTo('MarkerList'));
  }, [isMissing, isFocused, navigation]);
  return marker;
}
